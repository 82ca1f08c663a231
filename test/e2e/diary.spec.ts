import {
  expect,
  getVisible,
  openWithRecords,
  readStoredData,
  tapTestId,
  test,
} from './support/fixtures';

async function openNewEntry(page) {
  await tapTestId(page, 'tab-techniques');
  await tapTestId(page, 'open-diary');
  await tapTestId(page, 'diary-new');
}

test.beforeEach(async ({ page }) => {
  await openWithRecords(page);
  await openNewEntry(page);
});

test('an entry from 80 to 40 is listed, and deleting it empties the list', async ({ page }) => {
  await getVisible(page, 'diary-thought').fill('# hi <b>');
  await getVisible(page, 'diary-intensityBefore').fill('80');
  await getVisible(page, 'diary-intensityAfter').fill('40');
  await tapTestId(page, 'diary-save');
  await expect(getVisible(page, 'diary-row')).toHaveText(/# hi <b>.*80 → 40/);

  await tapTestId(page, 'diary-row');
  await tapTestId(page, 'diary-delete');
  await tapTestId(page, 'confirm');
  await expect(page.getByText('No entries yet')).toBeVisible();
  await expect(getVisible(page, 'diary-row')).toHaveCount(0);
});

test('a draft returns after a reload', async ({ page }) => {
  await getVisible(page, 'diary-situation').pressSequentially('Late train');
  await expect
    .poll(() => readStoredData(page, 'diaryDrafts'))
    .toMatchObject([{ situation: 'Late train' }]);
  await page.reload();
  await openNewEntry(page);

  await expect(getVisible(page, 'diary-situation')).toHaveValue('Late train');
});

test('a tap at the start of the slider sets the intensity to 0', async ({ page }) => {
  await getVisible(page, 'diary-intensityBefore-slider').click({ position: { x: 2, y: 10 } });

  await expect(getVisible(page, 'diary-intensityBefore')).toHaveValue('0');
});
