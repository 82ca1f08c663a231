import { ARTICLES, getArticle } from '../../src/content/articles';
import { sortByAvailability } from '../../src/rules/articleFilters';
import {
  findNextUnread,
  listArticleEntries,
  summarizeTopic,
} from '../../src/rules/articleProgress';
import { formatRequirement } from '../../src/rules/unlocks';
import { createArticleRecord, createReadRecords } from '../support/articles';
import { TODAY } from '../support/records';

/** `questCount` done quests, spread evenly over the categories. */
function listEntries(questCount, articleStates = []) {
  const share = Math.floor(questCount / 4);
  const byCategory = { physical: share, mental: share, emotional: share, spiritual: share };
  return listArticleEntries(ARTICLES, articleStates, { total: questCount, byCategory }, TODAY);
}

describe('topic summary', () => {
  test('counts read, unread and locked articles', () => {
    const entries = listEntries(13, createReadRecords(['worry-time']));

    expect(summarizeTopic(entries, 'anxiety').counts).toEqual({
      read: 1,
      unread: 2,
      locked: 10,
      open: 3,
      total: 13,
    });
  });

  test.each([
    ['anxiety', 0, '1 quest'],
    ['anxiety', 1, '13 quests'],
    ['sleep', 11, '3 physical quests'],
    ['sleep', 12, '11 physical quests'],
  ])('the next requirement of %s after %i quests is %s', (topic, questCount, expectedText) => {
    const { nextUnlockRule } = summarizeTopic(listEntries(questCount), topic);

    expect(formatRequirement(nextUnlockRule)).toBe(expectedText);
  });

  test('has no next requirement once every article is open', () => {
    expect(summarizeTopic(listEntries(704), 'mental-health').nextUnlockRule).toBeNull();
  });

  test.each([
    ['2026-10-12T00:00:00+02:00', true],
    ['2026-10-11T23:59:00+02:00', false],
  ])('on 14 October, an unread article unlocked at %s is new: %s', (unlockedAt, expected) => {
    const entries = listEntries(13, [createArticleRecord('worry-time', { unlockedAt })]);

    expect(summarizeTopic(entries, 'anxiety').hasNewArticle).toBe(expected);
  });

  test('a read article is not new', () => {
    const entries = listEntries(13, createReadRecords(['worry-time']));

    expect(summarizeTopic(entries, 'anxiety').hasNewArticle).toBe(false);
  });

  test('a start article is not new', () => {
    expect(summarizeTopic(listEntries(0), 'anxiety').hasNewArticle).toBe(false);
  });
});

describe('next unread article', () => {
  function findNextId(entries, currentId) {
    return findNextUnread(entries, getArticle(currentId))?.article.id;
  }

  test('is the following one in the same topic', () => {
    expect(findNextId(listEntries(13), 'anxiety-in-the-body')).toBe('worry-time');
  });

  test('is an earlier one in the same topic if the following ones are locked', () => {
    expect(findNextId(listEntries(13), 'worry-time')).toBe('during-a-panic-attack');
  });

  test('comes from the next topic if this one has no other', () => {
    expect(findNextId(listEntries(0), 'during-a-panic-attack')).toBe('cant-sleep');
  });

  test('is never the current article', () => {
    const otherIds = ARTICLES.map(({ id }) => id).filter(id => id !== 'cant-sleep');

    expect(findNextId(listEntries(704, createReadRecords(otherIds)), 'cant-sleep')).toBeUndefined();
  });
});

describe('list order', () => {
  test('a new article comes first', () => {
    const entries = sortByAvailability(listEntries(13, [createArticleRecord('worry-time')]));

    expect(entries[0].article.id).toBe('worry-time');
  });

  test('locked articles follow the open ones, nearest requirement first', () => {
    const entries = sortByAvailability(listEntries(0)).slice(9, 14);

    expect(entries.map(({ article }) => article.unlockRule.count)).toEqual([0, 1, 2, 3, 4]);
  });
});
