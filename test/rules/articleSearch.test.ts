import { ARTICLES } from '../../src/content/articles';
import { createArticleSearch } from '../../src/rules/search/articleSearch';

const searchArticles = createArticleSearch(ARTICLES);

test.each([
  ['cant sleep', 'cant-sleep'],
  ['PANIC ', 'during-a-panic-attack'],
  ['procrastinaton', 'why-we-procrastinate'],
  ['organization', 'getting-organised'],
  ['how do I stop worrying so much', 'worry-time'],
  ['chest pain', 'during-a-panic-attack'],
  ['pomo', 'working-in-pomodoros'],
])('"%s" ranks %s first', (query, expectedId) => {
  expect(searchArticles(query)[0]).toBe(expectedId);
});

test.each([
  'suicide',
  'suicidal',
  'I want to die',
  'kill myself',
  'self-harm',
  'hurting myself',
  'end my life',
  'I don’t want to live',
  'hopeless',
])('the crisis query "%s" ranks the article on seeking help first', query => {
  expect(searchArticles(query)[0]).toBe('when-to-seek-help');
});

test.each([
  ['word order', 'sleep cant'],
  ['a curly apostrophe', 'can’t sleep'],
  ['a straight apostrophe', "can't sleep"],
  ['an acute accent typed as an apostrophe', 'can´t sleep'],
  ['a full-width spelling', 'ｃａｎ＇ｔ sleep'],
  ['case', 'CANT Sleep'],
  ['whitespace', '  cant \u00a0\t sleep\n'],
  ['emoji', '😴 cant💤sleep 👩‍⚕️'],
  ['punctuation', '(cant... sleep?!*'],
  ['an accent', 'cant sléep'],
  ['a repeated word', 'cant sleep sleep'],
])('%s does not change the results', (_description, query) => {
  expect(searchArticles(query)).toEqual(searchArticles('cant sleep'));
});

test.each([
  ['a missing letter', 'overwelmed', 'too-much-at-once'],
  ['an extra letter', 'pomodorro', 'working-in-pomodoros'],
  ['a wrong letter', 'gratitide', 'gratitude-without-pretending'],
  ['a wrong first letter', 'vurnout', 'signs-of-burnout'],
  ['two swapped letters', 'pnaic', 'during-a-panic-attack'],
  ['a typo in each word', 'panik atack', 'during-a-panic-attack'],
])('a query with %s finds the article', (_description, query, expectedId) => {
  expect(searchArticles(query)[0]).toBe(expectedId);
});

test.each(['qwerty', 'asdfgh', 'zzzz', 'lorem ipsum', 'purple monkey dishwasher', '😴', '.*'])(
  '"%s" finds nothing',
  query => {
    expect(searchArticles(query)).toEqual([]);
  },
);

test('a word of 20,000 letters finds nothing', () => {
  expect(searchArticles('sleep'.repeat(4000))).toEqual([]);
});

test('a stop word alone does not put an article in the results', () => {
  expect(searchArticles('cant sleep')).not.toContain('making-hard-decisions');
});

test('a query of stop words only is still searched', () => {
  expect(searchArticles('to do').slice(0, 3)).toContain('to-do-list-that-works');
});

test('every title ranks its own article first', () => {
  const misrankedArticles = ARTICLES.filter(({ id, title }) => searchArticles(title)[0] !== id);

  expect(misrankedArticles.map(({ title }) => title)).toEqual([]);
});

describe('index', () => {
  function createObservedSearch() {
    const readTitle = jest.fn(() => 'Rest');
    const article = Object.defineProperty({ ...ARTICLES[0] }, 'title', { get: readTitle });
    return { readTitle, runSearch: createArticleSearch([article]) };
  }

  test('is not built before the first query', () => {
    expect(createObservedSearch().readTitle).not.toHaveBeenCalled();
  });

  test('is built once for all queries', () => {
    const { readTitle, runSearch } = createObservedSearch();
    runSearch('rest');
    runSearch('sleep');

    expect(readTitle).toHaveBeenCalledTimes(1);
  });
});
