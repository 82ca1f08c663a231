import { addMinutes } from 'date-fns/addMinutes';
import { ARTICLES } from '../../../src/content/articles';
import { pickRandomItem } from '../../../src/rules/random';
import { markArticleRead } from '../../../src/store/articles/thunks';
import { createId } from '../../../src/store/createId';
import { entryDeleted } from '../../../src/store/diary/slice';
import { getInitialValues, saveEntry, updateDraft } from '../../../src/store/diary/thunks';
import { settingsChanged } from '../../../src/store/events';
import { runTimerCommand, startTimer } from '../../../src/store/pomodoro/thunks';
import {
  completeQuest,
  saveQuestNote,
  swapQuest,
  undoQuest,
} from '../../../src/store/quests/thunks';
import { recordSession } from '../../../src/store/sessions/thunks';
import { addTask, deleteTask, moveTask, renameTask } from '../../../src/store/tasks/thunks';
import { FOCUS_OPTIONS } from '../../../src/types/profile';
import { KANBAN_COLUMNS, QUADRANTS } from '../../../src/types/task';
import { getVisibleQuests, openAtTime } from '../../support/quests';
import { createSessionReport } from '../../support/sessions';

const LANE_IDS = [...QUADRANTS, ...KANBAN_COLUMNS];
const DAY_MINUTES = 24 * 60;
const CLOCK_STEP_MINUTES = [
  ...[30, 30, 300, -90],
  ...[1, 1, 1, 1, 1, 1, 4, -3, 20, -20].map(dayCount => dayCount * DAY_MINUTES),
];

/** Returns the user actions available in `app`, each choosing its arguments with `random`. */
export function createUserActions(app, random) {
  const { dispatch, getState } = app.store;
  const pickItem = items => pickRandomItem(items, random);
  const pickId = rows => (rows.length > 0 ? pickItem(rows).id : createId());
  const pickQuestId = () => pickId(getVisibleQuests(app));
  const pickEntryId = () => pickId(getState().diaryEntries);
  const pickTaskId = () => pickId(getState().taskItems);
  const createText = () => `"${createId()}" 🌱`;

  // Long fields take the diary past the chunk length.
  function createDraft(entryId) {
    const text = createText().repeat(80);
    const fields = { situation: text, thought: text, evidenceFor: text };
    return { ...dispatch(getInitialValues(entryId)), ...fields };
  }

  function finishGuide() {
    const fields = { id: createId(), durationSeconds: pickItem([300, 600]) };
    dispatch(recordSession(createSessionReport(fields)));
  }

  function pressToastUndo() {
    const action = getState().feedback.toast?.action;
    if (action?.type === 'dispatch') {
      dispatch(action.event);
    }
  }

  return [
    () => openAtTime(app, addMinutes(new Date(), pickItem(CLOCK_STEP_MINUTES))),
    () => dispatch(completeQuest(pickQuestId(), '')),
    () => dispatch(completeQuest(pickQuestId(), createText())),
    () => dispatch(undoQuest(pickQuestId())),
    () => dispatch(swapQuest(pickQuestId())),
    () => dispatch(saveQuestNote(pickQuestId(), createText())),
    () => dispatch(settingsChanged({ dailyQuestCount: pickItem([3, 4]) })),
    () => dispatch(settingsChanged({ focus: pickItem(FOCUS_OPTIONS) })),
    finishGuide,
    () => dispatch(markArticleRead(pickId(ARTICLES))),
    () => dispatch(updateDraft(createDraft())),
    () => dispatch(saveEntry(createDraft())),
    () => dispatch(saveEntry(createDraft(createId()))),
    () => dispatch(saveEntry(createDraft(pickEntryId()))),
    () => dispatch(entryDeleted({ id: pickEntryId() })),
    () => dispatch(addTask(createId(), createText(), pickItem(LANE_IDS))),
    () => dispatch(renameTask(pickTaskId(), createText())),
    () => dispatch(moveTask(pickTaskId(), pickItem(LANE_IDS))),
    () => dispatch(deleteTask(pickTaskId())),
    pressToastUndo,
    () => dispatch(startTimer()),
    () => dispatch(runTimerCommand({ type: pickItem(['pause', 'reset', 'restartCycle']) })),
  ];
}
