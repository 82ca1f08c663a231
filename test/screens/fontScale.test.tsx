import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressTestId, renderApp } from '../support/app';
import { WITHOUT_RECORDINGS } from '../support/playback';
import { playTechnique } from '../support/playerScreen';
import { createQuestRecord, TODAY } from '../support/records';

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

async function openProgress(activeDates) {
  const dailyQuests = activeDates.map(date => createQuestRecord({ date, status: 'done' }));
  await renderApp({ records: { dailyQuests } });
  await pressTestId('tab-progress');
}

test.each([
  [1, '20'],
  [2, 'Today20'],
])('at font scale %i the last bar of the week contains "%s"', async (fontScale, expectedText) => {
  setFontScale(fontScale);
  await openProgress([TODAY]);

  expect(screen.getAllByTestId('chart-bar').at(-1)).toHaveTextContent(expectedText);
});

describe('at font scale 2', () => {
  beforeEach(() => setFontScale(2));

  test('the calendar lists ranges of consecutive active days', async () => {
    await openProgress(['2026-10-02', '2026-10-04', '2026-10-05', '2026-10-06']);

    expect(screen.getByText('Fri 2')).toBeOnTheScreen();
    expect(screen.getByText('Sun 4 – Tue 6')).toBeOnTheScreen();
  });

  test('a title on the Knowledge map has no font scale limit', async () => {
    await renderApp();
    await pressTestId('tab-knowledge');

    const title = within(screen.getByTestId('topic-sleep')).getByText('Sleep');
    expect(title).not.toHaveProp('maxFontSizeMultiplier');
  });

  test('the Player hides its mode note during playback', async () => {
    await playTechnique('stop', WITHOUT_RECORDINGS);

    expect(screen.getByTestId('caption')).toBeOnTheScreen();
    expect(screen.queryByText(/read-along guide/)).toBeNull();
  });
});
