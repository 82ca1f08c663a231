import { createHaptics } from '../../src/services/device/haptics';

function triggerEffects(effects, { supportsPatterns = true } = {}) {
  const library = {
    isSupported: () => supportsPatterns,
    trigger: jest.fn(),
    triggerPattern: jest.fn(),
  };
  const haptics = createHaptics(library);
  effects.forEach(effect => haptics.trigger(effect));
  return library;
}

test('inhale is two pulses and exhale is one', () => {
  const { triggerPattern } = triggerEffects(['inhale', 'exhale']);

  expect(triggerPattern.mock.calls.map(([pulses]) => pulses.length)).toEqual([2, 1]);
});

test('breathing cues use at most half intensity', () => {
  const { triggerPattern } = triggerEffects(['inhale', 'exhale']);
  const pulses = triggerPattern.mock.calls.flatMap(([pattern]) => pattern);

  expect(pulses.map(({ intensity }) => intensity <= 0.5)).toEqual([true, true, true]);
});

test('breathing cues play while the Android ringer is silent', () => {
  const { triggerPattern } = triggerEffects(['inhale']);

  expect(triggerPattern.mock.lastCall[1]).toEqual({ ignoreAndroidSystemSettings: true });
});

test('inhale and exhale also differ on a phone that plays no patterns', () => {
  const { trigger } = triggerEffects(['inhale', 'exhale'], { supportsPatterns: false });

  expect(new Set(trigger.mock.calls.flat()).size).toBe(2);
});

test('other effects use the system feedback types', () => {
  const { trigger } = triggerEffects(['tap', 'success', 'warning', 'dragStart']);

  expect(trigger.mock.calls.flat()).toEqual([
    'impactLight',
    'notificationSuccess',
    'notificationWarning',
    'impactMedium',
  ]);
});
