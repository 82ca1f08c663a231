import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { celebrationStarted, toastShown } from '../../src/store/feedback/slice';
import { advanceTime, renderApp } from '../support/app';

const SHORT_TOAST = { tone: 'success', message: '+20 XP · Quest done' };
const LONG_TOAST = {
  ...SHORT_TOAST,
  details: ['New article: How long does a habit really take?', 'Achievement: Breaking ground'],
};
const UNDO_TOAST = {
  tone: 'info',
  message: 'Deleted the card',
  action: { type: 'dispatch', label: 'Undo', event: { type: 'test/undo' } },
};

let store;

beforeEach(async () => {
  ({ store } = await renderApp());
  AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
});

async function showToast(toast) {
  await act(async () => store.dispatch(toastShown({ ...toast })));
}

function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

async function expectDismissalBetween(minimumMs, maximumMs) {
  await advanceTime(minimumMs);
  expect(screen.getByTestId('toast')).toBeOnTheScreen();
  await advanceTime(maximumMs - minimumMs);
  expect(screen.queryByTestId('toast')).toBeNull();
}

describe('the timeout', () => {
  test.each([
    ['a short toast', 3000, SHORT_TOAST],
    ['a long toast', 9000, LONG_TOAST],
    ['a short toast with Undo', 9500, UNDO_TOAST],
  ])('of %s exceeds %i ms', async (_name, minimumMs, toast) => {
    await showToast(toast);

    await expectDismissalBetween(minimumMs, minimumMs + 1000);
  });

  test('restarts when a toast replaces another', async () => {
    await showToast(SHORT_TOAST);
    await advanceTime(3000);
    await showToast(SHORT_TOAST);

    await expectDismissalBetween(3000, 4000);
  });

  test('is tripled with a screen reader', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    await showToast(SHORT_TOAST);

    await expectDismissalBetween(10_000, 11_000);
  });

  test('is disabled for Undo with a screen reader', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    await showToast(UNDO_TOAST);
    await advanceTime(60_000);

    expect(screen.getByTestId('toast')).toBeOnTheScreen();
  });

  test('follows the accessibility timeout setting on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    AccessibilityInfo.getRecommendedTimeoutMillis.mockResolvedValueOnce(30_000);
    await showToast(UNDO_TOAST);
    platform.restore();

    await expectDismissalBetween(29_000, 30_000);
  });
});

describe('the announcement', () => {
  test('names the action', async () => {
    await showToast(UNDO_TOAST);
    await advanceTime(1000);

    expect(getAnnouncements()).toEqual(['Deleted the card. Undo button at the top of the screen']);
  });

  test('is repeated for a second toast with the same text', async () => {
    await showToast(UNDO_TOAST);
    await advanceTime(1000);
    await showToast(UNDO_TOAST);
    await advanceTime(1000);

    expect(getAnnouncements()).toHaveLength(2);
  });

  test('covers a new level and its reward once', async () => {
    await showToast(SHORT_TOAST);
    await act(async () => store.dispatch(celebrationStarted(2)));
    await advanceTime(2700);
    await advanceTime(700);

    expect(getAnnouncements()).toEqual([
      'You reached level 2. New stage: Seedling. +20 XP · Quest done',
    ]);
  });
});
