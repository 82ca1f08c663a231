import fc from 'fast-check';
import { QUEST_TEMPLATES_BY_ID } from '../../src/content/quests';
import {
  selectDoneQuestCounts,
  selectFirstActiveDate,
  selectQuestsBetween,
} from '../../src/store/quests/historySelectors';
import { getDateAtOffset, questArbitrary } from '../support/activityArbitraries';
import { createDoneQuestRecords, createQuestRecord, TODAY } from '../support/records';

const historyArbitrary = fc.array(questArbitrary, { minLength: 90, maxLength: 160, size: 'max' });
const editsArbitrary = fc.array(fc.tuple(fc.nat(300), questArbitrary), { minLength: 20 });

/** Runs `check` after each edit of a random history. An index past the end appends the row. */
function assertAfterEachEdit(check) {
  const property = fc.property(historyArbitrary, editsArbitrary, (history, edits) => {
    let dailyQuests = history;
    for (const [index, quest] of edits) {
      dailyQuests = dailyQuests.toSpliced(index, 1, quest);
      check({ dailyQuests });
    }
  });
  fc.assert(property, { seed: 8, numRuns: 25 });
}

function listDoneQuests({ dailyQuests }) {
  return dailyQuests.filter(quest => quest.status === 'done');
}

test('the quests between two dates equal a scan of all rows', () => {
  const dates = [10, 11, 12].map(getDateAtOffset);
  assertAfterEachEdit(state => {
    expect(selectQuestsBetween(state, dates[0], dates[2])).toEqual(
      state.dailyQuests.filter(quest => dates.includes(quest.date)),
    );
  });
});

test('the done counts equal a scan of all rows', () => {
  assertAfterEachEdit(state => {
    const doneQuests = listDoneQuests(state);
    const mentalQuests = doneQuests.filter(
      quest => QUEST_TEMPLATES_BY_ID.get(quest.templateId)?.category === 'mental',
    );
    expect(selectDoneQuestCounts(state)).toMatchObject({
      total: doneQuests.length,
      byCategory: { mental: mentalQuests.length },
    });
  });
});

test('the first active date equals a scan of all rows', () => {
  assertAfterEachEdit(state => {
    const activeDates = listDoneQuests(state).map(quest => quest.date);
    expect(selectFirstActiveDate(state)).toBe(activeDates.sort()[0] ?? null);
  });
});

test('appending a row does not read the fields of older rows again', () => {
  const readField = jest.fn(Reflect.get);
  const [firstQuest, ...otherQuests] = createDoneQuestRecords(500);
  const history = [new Proxy(firstQuest, { get: readField }), ...otherQuests];
  function runSelectors(dailyQuests) {
    selectQuestsBetween({ dailyQuests }, TODAY, TODAY);
    selectDoneQuestCounts({ dailyQuests });
    selectFirstActiveDate({ dailyQuests });
  }
  runSelectors(history);
  readField.mockClear();

  runSelectors([...history, createQuestRecord()]);

  expect(readField).not.toHaveBeenCalled();
});
