import { screen, within } from '@testing-library/react-native';
import { pressButton, pressElement, pressTestId, renderApp, typeText } from '../support/app';
import {
  createNineQuestRecords,
  createReadRecords,
  TENTH_QUEST_ARTICLE,
} from '../support/articles';

async function openKnowledge(records = {}) {
  await renderApp({ records });
  await pressTestId('tab-knowledge');
}

function pressRadio(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

async function openList(records = {}) {
  await openKnowledge(records);
  await pressRadio('List');
}

function listArticleTestIds() {
  return screen.queryAllByTestId(/^article-(?!search)/).map(element => element.props.testID);
}

describe('the tenth quest', () => {
  beforeEach(async () => {
    await renderApp({ records: createNineQuestRecords() });
    await pressTestId('quest-card');
    await pressTestId('mark-done');
  });

  test('names its article in the toast', () => {
    const toast = within(screen.getByTestId('toast'));

    expect(toast.getByText(`New article: ${TENTH_QUEST_ARTICLE.title}`)).toBeOnTheScreen();
  });

  test('has a toast that opens the article', async () => {
    await pressButton(/New article/);

    expect(screen.getByRole('heading', { name: TENTH_QUEST_ARTICLE.title })).toBeOnTheScreen();
  });

  test('shows its article as open and new on the map', async () => {
    await pressTestId('tab-knowledge');

    expect(screen.getByTestId('topic-mental-health')).toHaveTextContent(/2 of 13 open.*New$/);
  });
});

describe('map', () => {
  test('starts with ten topics of one open article each', async () => {
    await openKnowledge();

    expect(screen.getAllByRole('button', { name: /, 1 of 13 open, 0 read/ })).toHaveLength(10);
  });

  test('a node speaks its counts and its next requirement', async () => {
    await openKnowledge(createNineQuestRecords());

    expect(screen.getByTestId('topic-sleep')).toHaveAccessibleName(
      'Sleep, 2 of 13 open, 1 read. Next at 11 physical quests',
    );
  });

  test('a locked article shows its requirement and the progress towards it', async () => {
    await openKnowledge(createNineQuestRecords());
    await pressTestId('topic-mental-health');

    expect(screen.getByTestId(`article-${TENTH_QUEST_ARTICLE.id}`)).toHaveTextContent(
      /Opens at 10 quests9 of 10/,
    );
  });

  test('a locked article does not open', async () => {
    await openKnowledge();
    await pressTestId('topic-mental-health');
    await pressTestId(`article-${TENTH_QUEST_ARTICLE.id}`);

    expect(screen.queryByTestId('mark-read')).not.toBeOnTheScreen();
  });
});

describe('list', () => {
  test('the search button opens it with the field focused', async () => {
    await openKnowledge();
    await pressButton('Search');

    expect(screen.getByTestId('article-search')).toHaveProp('autoFocus', true);
  });

  test('a search shows only the matches, best first', async () => {
    await openList();
    await typeText('article-search', 'procrastinaton');

    expect(listArticleTestIds()).toEqual([
      'article-why-we-procrastinate',
      'article-putting-off-bedtime',
    ]);
  });

  test('a query of spaces leaves it unchanged', async () => {
    await openList();
    await typeText('article-search', '   ');

    expect(listArticleTestIds()[0]).toBe('article-where-to-start');
  });

  test('a search without matches offers a way back to all articles', async () => {
    await openList();
    await typeText('article-search', 'qwerty');
    await pressButton('Browse articles');

    expect(screen.getByTestId('article-where-to-start')).toBeOnTheScreen();
  });

  test('the topic and unread filters combine', async () => {
    await openList(createNineQuestRecords());
    await pressRadio('Sleep');
    await pressElement(screen.getByRole('checkbox', { name: 'Unread' }));

    expect(listArticleTestIds()).toEqual(['article-cant-sleep']);
  });

  test('the unread filter says when nothing is left', async () => {
    await openList({ articleStates: createReadRecords(['start-tiny']) });
    await pressElement(screen.getByRole('checkbox', { name: 'Unread' }));
    await pressRadio('Habits');

    expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
  });

  test('a filter that hides every match can be cleared without losing the query', async () => {
    await openList();
    await pressRadio('Sleep');
    await typeText('article-search', 'pomodoro');
    await pressButton('Clear filters');

    expect(listArticleTestIds()).toEqual(['article-working-in-pomodoros']);
  });
});
