import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getArticle } from '../../src/content/articles';
import { MarkdownBody } from '../../src/screens/ArticleScreen/sections/MarkdownBody';
import { fonts } from '../../src/theme/typography';
import { pressButton, pressTestId, renderApp } from '../support/app';
import { createArticleRecord } from '../support/articles';

const CRISIS_TEXT = /^In a crisis.*emergency number/;

async function openArticle(articleId, records = {}) {
  await renderApp({ records });
  await pressTestId('tab-knowledge');
  await pressTestId(`topic-${getArticle(articleId).topic}`);
  await pressTestId(`article-${articleId}`);
}

test('an article shows its reading time', async () => {
  await openArticle('cant-sleep');

  expect(screen.getByText(`${getArticle('cant-sleep').readMinutes} min read`)).toBeOnTheScreen();
});

test.each(['during-a-panic-attack', 'when-to-seek-help'])(
  '%s has the crisis line',
  async articleId => {
    await openArticle(articleId);

    expect(screen.getByText(CRISIS_TEXT)).toBeOnTheScreen();
  },
);

test('a list item and its marker are one accessibility element', async () => {
  await openArticle('during-a-panic-attack');

  expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/^1\.Steady yourself/);
});

test('an article on habits has no crisis line', async () => {
  await openArticle('start-tiny');

  expect(screen.getByTestId('mark-read')).toBeOnTheScreen();
  expect(screen.queryByText(CRISIS_TEXT)).not.toBeOnTheScreen();
});

test('Mark read is replaced by a confirmation', async () => {
  await openArticle('cant-sleep');
  await pressTestId('mark-read');

  expect(screen.getByText('You’ve read this')).toBeOnTheScreen();
  expect(screen.queryByTestId('mark-read')).not.toBeOnTheScreen();
});

test('reading a new article updates its node on the map', async () => {
  await openArticle('anxiety-in-the-body', {
    articleStates: [createArticleRecord('anxiety-in-the-body')],
  });
  await pressTestId('mark-read');
  await pressTestId('back');
  await pressTestId('back');

  expect(screen.getByTestId('topic-anxiety')).toHaveAccessibleName(
    /^Anxiety, 2 of 13 open, 1 read/,
  );
});

test('the next unread article replaces the current one in the stack', async () => {
  await openArticle('during-a-panic-attack');
  await pressTestId('article-cant-sleep');
  expect(screen.getByRole('heading', { name: getArticle('cant-sleep').title })).toBeOnTheScreen();
  await pressTestId('back');

  expect(screen.getByRole('heading', { name: 'Anxiety' })).toBeOnTheScreen();
});

test('the related technique opens in the Player', async () => {
  await openArticle('during-a-panic-attack');
  await pressButton(/^Breathing for panic/);

  expect(screen.getByRole('heading', { name: 'Breathing for panic' })).toBeOnTheScreen();
});

describe('Markdown', () => {
  function renderMarkdown(markdown) {
    render(<MarkdownBody markdown={markdown} />);
  }

  test('a heading has the heading role', () => {
    renderMarkdown('## First steps\n\nText.');

    expect(screen.getByRole('heading')).toHaveTextContent('First steps');
  });

  test('a numbered list counts from its first number', () => {
    renderMarkdown('3. Sit\n4. Breathe');

    expect(screen.root).toHaveTextContent('3.Sit4.Breathe');
  });

  test('strong text uses the bold font family', () => {
    renderMarkdown('Go **slowly**.');

    expect(screen.getByText('slowly')).toHaveStyle({ fontFamily: fonts.bold });
  });

  test('no element sets fontWeight or fontStyle', () => {
    renderMarkdown('## Title\n\n**Strong** and *stressed*\n\n> Quote\n\n- Item');

    expect(JSON.stringify(screen.toJSON())).not.toMatch(/fontWeight|fontStyle/);
  });

  test('an image is omitted', () => {
    renderMarkdown('Before ![A leaf](leaf.png)');

    expect(JSON.stringify(screen.toJSON())).not.toMatch(/Image|leaf/);
  });

  test('pressing the text of a link opens nothing', () => {
    renderMarkdown('[A page](page.html)');
    fireEvent.press(screen.getByText('A page'));

    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});
