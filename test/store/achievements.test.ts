import { selectAchievementStatuses } from '../../src/store/achievements/selectors';
import { completeQuest, undoQuest } from '../../src/store/quests/thunks';
import { recordSession } from '../../src/store/sessions/thunks';
import { createProfileRecord, createQuestRecord, NOW, YESTERDAY } from '../support/records';
import { createSessionReport } from '../support/sessions';
import { launchStore, restartStore } from '../support/store';

const QUEST = createQuestRecord();

async function launchAndCompleteQuest(profileFields = {}) {
  const app = await launchStore({
    records: { profile: createProfileRecord(profileFields), dailyQuests: [QUEST] },
  });
  app.store.dispatch(completeQuest(QUEST.id, ''));
  return app;
}

function listEarnedIds(store) {
  return selectAchievementStatuses(store.getState())
    .filter(status => status.earnedAt !== null)
    .map(status => status.id);
}

test('one completion can earn quest, streak and level achievements', async () => {
  const { store } = await launchAndCompleteQuest({
    totalXp: 95,
    currentStreak: 2,
    bestStreak: 2,
    lastActiveDate: YESTERDAY,
  });

  expect(listEarnedIds(store)).toEqual(['quests-1', 'streak-3', 'level-2']);
});

test('an achievement stays earned after an undo', async () => {
  const { store } = await launchAndCompleteQuest();
  store.dispatch(undoQuest(QUEST.id));

  expect(listEarnedIds(store)).toEqual(['quests-1']);
});

test('an achievement is earned once across an undo, a restart and a second completion', async () => {
  const app = await launchAndCompleteQuest();
  app.store.dispatch(undoQuest(QUEST.id));
  const { store } = await restartStore(app);
  jest.setSystemTime(new Date('2026-10-14T15:00:00+02:00'));
  store.dispatch(completeQuest(QUEST.id, ''));

  expect(store.getState().achievementsEarned).toEqual([
    { achievementId: 'quests-1', earnedAt: NOW.toISOString() },
  ]);
});

test.each([
  [239, []],
  [240, ['sessions-1']],
])('hearing %i of 300 seconds earns %j', async (secondsListened, expectedIds) => {
  const { store } = await launchStore();
  store.dispatch(recordSession(createSessionReport({ secondsListened })));

  expect(listEarnedIds(store)).toEqual(expectedIds);
});
