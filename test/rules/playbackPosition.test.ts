import {
  getElapsedMs,
  getFramePosition,
  reconcilePosition,
  unwrapPosition,
} from '../../src/rules/playbackPosition';

test.each([
  ['a forward clock step', 100, 3_600_000, 100],
  ['a backward clock step', 100, -3_600_000, 100],
  ['a device sleep', 4000, 90_000, 90_000],
  ['a backward clock step with timers suspended', 30_000, -3_600_000, 30_000],
])('elapsed time is correct across %s', (_name, monotonicMs, wallClockMs, expected) => {
  expect(getElapsedMs({ monotonicMs: 0, wallClockMs: 0 }, { monotonicMs, wallClockMs })).toBe(
    expected,
  );
});

test('a slightly late progress report does not move the position back', () => {
  expect(reconcilePosition(4020, 3980)).toBe(4020);
});

test('a jump back from the lock screen moves the position', () => {
  expect(reconcilePosition(20_000, 5000)).toBe(5000);
});

test.each([
  [239_900, 100, 240_100],
  [240_100, 239_950, 239_950],
])(
  'near the end of a loop, at %d ms a report of %d ms means %d ms',
  (positionMs, reportedMs, expected) => {
    expect(unwrapPosition(positionMs, reportedMs, 240_000)).toBe(expected);
  },
);

describe('the position of a frame', () => {
  const anchor = { positionSeconds: 5, timestampMs: 0, isAdvancing: true };

  test('advances between anchors', () => {
    expect(getFramePosition(anchor, 100, 5, 16)).toBeGreaterThan(5);
  });

  test('freezes when anchors stop arriving', () => {
    expect(getFramePosition(anchor, 60_000, 6, 16)).toBe(6);
  });

  test('jumps to the anchor after a seek', () => {
    expect(getFramePosition(anchor, 0, 20, 16)).toBe(5);
  });
});
