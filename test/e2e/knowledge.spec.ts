import { createNineQuestRecords, TENTH_QUEST_ARTICLE } from '../support/articles';
import {
  completeQuest,
  expect,
  getVisible,
  openWithRecords,
  readStoredData,
  tapTestId,
  test,
} from './support/fixtures';

async function openSleepArticle(page) {
  await openWithRecords(page);
  await tapTestId(page, 'tab-knowledge');
  await tapTestId(page, 'topic-sleep');
  await tapTestId(page, 'article-cant-sleep');
}

test('the tenth quest unlocks an article that appears in the toast and on the map', async ({
  page,
}) => {
  const topicNode = getVisible(page, 'topic-mental-health');
  await openWithRecords(page, createNineQuestRecords());
  await tapTestId(page, 'tab-knowledge');
  await expect(topicNode).toHaveText(/1 of 13 open.*Next at 10 quests$/);
  await tapTestId(page, 'tab-today');
  await completeQuest(page);

  await expect(getVisible(page, 'toast')).toContainText(TENTH_QUEST_ARTICLE.title);
  await tapTestId(page, 'tab-knowledge');
  await expect(topicNode).toHaveText(/2 of 13 open.*New$/);
});

test('a read article stays read after a reload', async ({ page }) => {
  await openSleepArticle(page);
  await tapTestId(page, 'mark-read');
  await expect
    .poll(() => readStoredData(page, 'articleStates'))
    .toMatchObject([{ articleId: 'cant-sleep' }]);
  await page.reload();
  await tapTestId(page, 'tab-knowledge');

  await expect(getVisible(page, 'topic-sleep')).toContainText('1 read');
});

test('the next unread article opens at its top', async ({ page }) => {
  await openSleepArticle(page);
  await tapTestId(page, 'article-why-we-procrastinate');

  await expect(page.getByRole('heading', { name: /^Why you procrastinate/ })).toBeInViewport();
});

test('the search field keeps the focus while the results change', async ({ page }) => {
  await openWithRecords(page);
  await tapTestId(page, 'tab-knowledge');
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(getVisible(page, 'article-search')).toBeFocused();
  await page.keyboard.type('organization');

  await expect(getVisible(page, 'article-search')).toHaveValue('organization');
  await expect(getVisible(page, 'article-getting-organised')).toBeInViewport();
});

test('every map node fits a 320 dp screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openWithRecords(page);
  await tapTestId(page, 'tab-knowledge');
  const topicNodes = getVisible(page, /^topic-/);
  await expect(topicNodes).toHaveCount(10);

  for (const topicNode of await topicNodes.all()) {
    await topicNode.scrollIntoViewIfNeeded();
    await expect(topicNode).toBeInViewport({ ratio: 1 });
  }
});
