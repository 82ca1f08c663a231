import { addDays } from 'date-fns/addDays';
import { selectArticleCounts, selectArticleStatus } from '../../src/store/articles/selectors';
import { markArticleRead } from '../../src/store/articles/thunks';
import { activateApp } from '../../src/store/lifecycle';
import { selectPendingQuests } from '../../src/store/quests/selectors';
import { completeQuest, undoQuest } from '../../src/store/quests/thunks';
import {
  createArticleRecord,
  createNineQuestRecords,
  TENTH_QUEST_ARTICLE,
} from '../support/articles';
import { createDoneQuestRecords, createQuestRecord, NOW } from '../support/records';
import { launchStore, restartStore } from '../support/store';

function completePendingQuests(store) {
  for (const { quest } of selectPendingQuests(store.getState())) {
    store.dispatch(completeQuest(quest.id, ''));
  }
}

describe('Mark read', () => {
  test('a start article has no state row before it is read', async () => {
    const { store } = await launchStore();
    completePendingQuests(store);

    expect(store.getState().articleStates.map(row => row.articleId)).not.toContain('cant-sleep');
  });

  test('creates the state row of a start article', async () => {
    const { store } = await launchStore();
    store.dispatch(markArticleRead('cant-sleep'));

    expect(store.getState().articleStates).toEqual([
      { articleId: 'cant-sleep', unlockedAt: NOW.toISOString(), readAt: NOW.toISOString() },
    ]);
  });

  test('keeps the unlock time', async () => {
    const row = createArticleRecord('worry-time', { unlockedAt: '2026-10-01T08:00:00.000Z' });
    const { store } = await launchStore({ records: { articleStates: [row] } });
    store.dispatch(markArticleRead('worry-time'));

    expect(store.getState().articleStates).toEqual([{ ...row, readAt: NOW.toISOString() }]);
  });

  test('changes nothing on a second tap', async () => {
    const { store } = await launchStore();
    store.dispatch(markArticleRead('cant-sleep'));
    const expectedState = store.getState();
    store.dispatch(markArticleRead('cant-sleep'));

    expect(store.getState()).toBe(expectedState);
  });

  test('does not open a locked article', async () => {
    const { store } = await launchStore();
    store.dispatch(markArticleRead('worry-time'));

    expect(selectArticleStatus(store.getState(), 'worry-time')).toBe('locked');
  });

  test('announces the achievement for the first article', async () => {
    const { store } = await launchStore();
    store.dispatch(markArticleRead('cant-sleep'));

    expect(store.getState().feedback.toast.details).toEqual(['Achievement: Page one']);
  });

  test('survives a restart', async () => {
    const app = await launchStore();
    app.store.dispatch(markArticleRead('cant-sleep'));
    const { store } = await restartStore(app);

    expect(selectArticleStatus(store.getState(), 'cant-sleep')).toBe('read');
  });
});

describe('unlocking', () => {
  test('an article stays open after an undo and a restart', async () => {
    const app = await launchStore({ records: createNineQuestRecords() });
    completePendingQuests(app.store);
    app.store.dispatch(undoQuest(createQuestRecord().id));
    const state = (await restartStore(app)).store.getState();

    expect(selectPendingQuests(state)).toHaveLength(1);
    expect(selectArticleStatus(state, TENTH_QUEST_ARTICLE.id)).toBe('unread');
  });

  test('an article whose requirement is met is open although its state row is lost', async () => {
    const { store } = await launchStore({ records: { dailyQuests: createDoneQuestRecords(10) } });

    expect(selectArticleStatus(store.getState(), TENTH_QUEST_ARTICLE.id)).toBe('unread');
  });
});

describe('a user who does four quests a day', () => {
  /** Returns the number of state rows that each day added, and the final state. */
  async function simulateDays(dayCount) {
    const { store } = await launchStore();
    const dailyUnlockCounts = [];
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
      const previousRowCount = store.getState().articleStates.length;
      jest.setSystemTime(addDays(NOW, dayIndex));
      store.dispatch(activateApp());
      completePendingQuests(store);
      dailyUnlockCounts.push(store.getState().articleStates.length - previousRowCount);
    }
    return { dailyUnlockCounts, state: store.getState() };
  }

  test('gets a new article on each of the first 60 days', async () => {
    const { dailyUnlockCounts } = await simulateDays(60);

    expect(dailyUnlockCounts.filter(count => count > 0)).toHaveLength(60);
  });

  test('has all 130 articles by day 180', async () => {
    const { state } = await simulateDays(180);

    expect(selectArticleCounts(state).open).toBe(130);
    expect(state.articleStates).toHaveLength(120);
  });
});
