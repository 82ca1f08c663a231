import { createTaskRecord } from '../support/records';
import {
  expect,
  getVisible,
  openWithRecords,
  readStoredData,
  tapTestId,
  test,
} from './support/fixtures';
import { startTouch } from './support/touch';

const CARD = createTaskRecord({ title: 'Call Sam' });
const MATRIX_TASK = { ...CARD, board: 'matrix', quadrant: 1, column: null };

async function navigateToBoard(page, boardName) {
  await tapTestId(page, 'tab-techniques');
  await tapTestId(page, `open-${boardName}`);
}

async function openBoard(page, boardName, taskItems = []) {
  await openWithRecords(page, { taskItems });
  await navigateToBoard(page, boardName);
}

function getCards(page, laneId) {
  return getVisible(page, `column-${laneId}`).getByTestId('task-card');
}

function getHighlight(page, laneId) {
  return getVisible(page, `column-${laneId}`).getByTestId('drop-highlight');
}

async function liftCard(page) {
  const touch = await startTouch(getVisible(page, 'task-card'));
  await getVisible(page, 'drag-preview').waitFor();
  return touch;
}

async function expectCardInDoneAfterReload(page) {
  await expect.poll(() => readStoredData(page, 'taskItems')).toMatchObject([{ column: 'done' }]);
  await page.reload();
  await navigateToBoard(page, 'kanban');
  await expect(getCards(page, 'done')).toContainText(['Call Sam']);
}

async function expectTaskNotMoved(page) {
  await expect(page.getByTestId('drag-preview')).toHaveCount(0);
  await expect(getCards(page, 1)).toHaveText(['Call Sam']);
}

test('a card added and moved to Done is there after a reload', async ({ page }) => {
  await openBoard(page, 'kanban');
  await tapTestId(page, 'task-add');
  await getVisible(page, 'task-title').fill('Call Sam');
  await tapTestId(page, 'task-save');
  await tapTestId(page, 'task-card');
  await tapTestId(page, 'move-done');

  await expectCardInDoneAfterReload(page);
});

test('the board scrolls to a card moved to an off-screen column', async ({ page }) => {
  await openBoard(page, 'kanban', [CARD]);
  await tapTestId(page, 'task-card');
  await tapTestId(page, 'move-done');

  await expect(getCards(page, 'done')).toBeInViewport({ ratio: 1 });
});

test('a card held at the edge and dropped on Done is there after a reload', async ({ page }) => {
  await openBoard(page, 'kanban', [CARD]);
  const touch = await liftCard(page);
  await touch.moveTo({ x: 380 });
  await expect(getVisible(page, 'column-done')).toBeInViewport({ ratio: 0.95 });
  await touch.release();

  await expectCardInDoneAfterReload(page);
});

test('a dragged task lands in the highlighted quadrant', async ({ page }) => {
  await openBoard(page, 'matrix', [MATRIX_TASK]);
  const touch = await liftCard(page);
  await touch.moveTo({ x: 290 });
  await touch.moveTo({ y: 650 });
  await expect(getHighlight(page, 4)).toHaveCSS('opacity', '1');
  await expect(getHighlight(page, 2)).toHaveCSS('opacity', '0');
  await touch.release();

  await expect(getCards(page, 4)).toHaveText(['Call Sam']);
});

test('a cancelled drag changes nothing', async ({ page }) => {
  await openBoard(page, 'matrix', [MATRIX_TASK]);
  const touch = await liftCard(page);
  await touch.moveTo({ x: 290 });
  await touch.cancel();

  await expectTaskNotMoved(page);
});

test('a drop outside the board changes nothing', async ({ page }) => {
  await openBoard(page, 'matrix', [MATRIX_TASK]);
  const touch = await liftCard(page);
  await touch.moveTo({ x: 290 });
  await touch.moveTo({ y: 20 });
  await touch.release();

  await expectTaskNotMoved(page);
});

test('a swipe scrolls a column without lifting a card', async ({ page }) => {
  const cards = Array.from({ length: 30 }, (_, index) => ({ ...CARD, id: `task-${index}` }));
  await openBoard(page, 'kanban', cards);
  await getCards(page, 'todo').nth(20).waitFor();
  const touch = await startTouch(getCards(page, 'todo').nth(7));
  await touch.moveTo({ y: 250 });

  await expect(getCards(page, 'todo').first()).not.toBeInViewport();
  await expect(page.getByTestId('drag-preview')).toHaveCount(0);
});

test('a task can be dragged straight down', async ({ page }) => {
  await openBoard(page, 'matrix', [MATRIX_TASK]);
  const touch = await liftCard(page);
  await touch.moveTo({ y: 650 });
  await touch.release();

  await expect(getCards(page, 3)).toHaveText(['Call Sam']);
});

test('a sideways swipe on a card scrolls to the next column', async ({ page }) => {
  await openBoard(page, 'kanban', [CARD]);
  const touch = await startTouch(getCards(page, 'todo'));
  await touch.moveTo({ x: 5 });

  await expect(getVisible(page, 'column-doing')).toBeInViewport({ ratio: 0.4 });
});
