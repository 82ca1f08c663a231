import { assembleTimeline, SAMPLE_RATE, trimClip } from '../../tools/narration/timeline';

const CUES = [
  { startSeconds: 0, text: 'Breathe in.' },
  { startSeconds: 3, text: 'And out.' },
];

function createClip(seconds) {
  return new Float32Array(seconds * SAMPLE_RATE).fill(0.5);
}

test('a timeline lasts exactly the stated duration', () => {
  expect(assembleTimeline(CUES, 8, () => createClip(1))).toHaveLength(8 * SAMPLE_RATE);
});

test('a clip starts at the sample of its cue', () => {
  const timeline = assembleTimeline(CUES, 8, () => createClip(1));

  expect([...timeline.slice(3 * SAMPLE_RATE - 1, 3 * SAMPLE_RATE + 1)]).toEqual([0, 0.5]);
});

test('a clip that overlaps the next cue is rejected', () => {
  expect(() => assembleTimeline(CUES, 8, () => createClip(3.5))).toThrow(
    'Clip "Breathe in." lasts 3.50 s',
  );
});

test('a silent clip is rejected', () => {
  const silentClip = trimClip(new Float32Array(SAMPLE_RATE));

  expect(() => assembleTimeline(CUES, 8, () => silentClip)).toThrow('lasts 0.00 s');
});

test('trimming removes the silence at both ends of a clip', () => {
  const paddedClip = new Float32Array(3 * SAMPLE_RATE);
  paddedClip.set(createClip(1), SAMPLE_RATE);

  expect(trimClip(paddedClip)).toHaveLength(SAMPLE_RATE);
});
