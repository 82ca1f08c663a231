/** @jest-environment node */
import { getArticleBody } from '../../src/content/articleBodies';
import { ARTICLES } from '../../src/content/articles';
import { TECHNIQUES_BY_ID } from '../../src/content/techniques';
import { splitWords } from '../../src/rules/search/words';
import { TOPICS } from '../../src/types/content';
import { countWords } from '../../tools/content/articles';

/** Shorter fragments, such as "No." or "Of course.", may recur. */
const MIN_SENTENCE_WORD_COUNT = 4;

const START_ARTICLES = ARTICLES.filter(({ unlockRule }) => unlockRule.type === 'start');

/** Returns the ids of the articles for which `predicate(article, body)` holds. */
function findArticleIds(predicate) {
  return ARTICLES.filter(article => predicate(article, getArticleBody(article.id))).map(
    ({ id }) => id,
  );
}

/** Returns the values that `listValues(article, body)` yields for more than one article. */
function findSharedValues(listValues) {
  const values = ARTICLES.flatMap(article => [
    ...new Set(listValues(article, getArticleBody(article.id))),
  ]).sort();
  return values.filter((value, index) => value === values[index - 1]);
}

function listSentences(body) {
  return body
    .replace(/^#.*$|^\d+\. /gm, '')
    .split(/[.?!][*”’)]*\s|\n/)
    .map(sentence => splitWords(sentence).join(' '))
    .filter(sentence => countWords(sentence) >= MIN_SENTENCE_WORD_COUNT);
}

function listRange(first, last, step) {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

describe('catalogue', () => {
  test('there are 130 articles with distinct ids', () => {
    expect(new Set(ARTICLES.map(({ id }) => id)).size).toBe(130);
  });

  test.each(TOPICS)('%s has 13 articles', topic => {
    expect(findArticleIds(article => article.topic === topic)).toHaveLength(13);
  });

  test.each(['title', 'summary'])('no two articles have the same %s', fieldName => {
    expect(findSharedValues(article => [article[fieldName].toLowerCase()])).toEqual([]);
  });

  test('every article has at least five keywords', () => {
    expect(findArticleIds(({ keywords }) => keywords.length < 5)).toEqual([]);
  });

  test('every related technique exists', () => {
    expect(
      findArticleIds(
        ({ techniqueId }) => techniqueId !== null && !TECHNIQUES_BY_ID.has(techniqueId),
      ),
    ).toEqual([]);
  });
});

describe('text', () => {
  test('every article has 450 to 900 words', () => {
    expect(findArticleIds((_, body) => countWords(body) < 450 || countWords(body) > 900)).toEqual(
      [],
    );
  });

  test('every reading time is 3 to 5 minutes', () => {
    expect(findArticleIds(({ readMinutes }) => ![3, 4, 5].includes(readMinutes))).toEqual([]);
  });

  test('no sentence is shared between articles', () => {
    expect(findSharedValues((_, body) => listSentences(body))).toEqual([]);
  });

  test('no two articles have the same sequence of headings', () => {
    const sharedOutlines = findSharedValues((_, body) => {
      const headings = body.match(/^## .*$/gm);
      return headings ? [headings.join('\n')] : [];
    });

    expect(sharedOutlines).toEqual([]);
  });

  test.each([
    ['a link, an image or a web address', /\]\(|\]:|https?:|www\./],
    ['HTML, code or a table', /<\/?[a-z]|`|^\|/m],
    ['a heading that is not level 2', /^(#|#{3,}) /m],
    ['a straight quote', /['"]/],
  ])('no article contains %s', (_description, pattern) => {
    expect(findArticleIds((_, body) => pattern.test(body))).toEqual([]);
  });
});

describe('unlock schedule', () => {
  test('exactly ten articles are open at the start, one per topic', () => {
    expect(START_ARTICLES.map(({ topic }) => topic)).toEqual(TOPICS);
  });

  test('the start articles cover panic, poor sleep and when to seek help', () => {
    expect(START_ARTICLES.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['during-a-panic-attack', 'cant-sleep', 'when-to-seek-help']),
    );
  });

  test('72 articles open by total quests', () => {
    const counts = ARTICLES.filter(({ unlockRule }) => unlockRule.type === 'quests')
      .map(({ unlockRule }) => unlockRule.count)
      .sort((first, second) => first - second);

    expect(counts).toEqual([
      ...[1, 2, 4, 6, 8, 10, 13, 16, 20, 24, 28],
      ...listRange(32, 240, 8),
      ...listRange(252, 480, 12),
      ...listRange(496, 704, 16),
    ]);
  });

  test.each([
    ['sleep', 'physical', 0],
    ['productivity', 'mental', 2],
    ['emotional-intelligence', 'emotional', 4],
    ['mindfulness', 'spiritual', 6],
  ])('12 %s articles open by %s quests', (topic, category, offset) => {
    const rules = ARTICLES.filter(article => article.topic === topic)
      .map(({ unlockRule }) => unlockRule)
      .filter(({ type }) => type !== 'start');
    const baseCounts = [3, 11, 19, 27, 35, 43, 51, 59, 79, 103, 131, 163];

    expect(rules).toEqual(
      baseCounts.map(count => ({ type: 'category', category, count: count + offset })),
    );
  });
});
