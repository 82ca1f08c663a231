import { getGuide } from '../../src/content/guides';
import { getTechnique, TECHNIQUES } from '../../src/content/techniques';
import { getAnnouncement, getCurrentCue } from '../../src/rules/captions';

const guide = {
  technique: getTechnique('four-seven-eight'),
  cues: [
    { startSeconds: 0, text: 'First.' },
    { startSeconds: 80, text: 'Second.' },
  ],
};

test('a caption stays until the next cue starts', () => {
  expect(getCurrentCue(guide.cues, 79).text).toBe('First.');
  expect(getCurrentCue(guide.cues, 80).text).toBe('Second.');
});

test.each([
  ['missing', 0, 'Inhale. First.'],
  ['missing', 4, 'Hold'],
  ['failed', 80, 'Second.'],
  ['started', 0, 'Inhale'],
  ['started', 80, null],
])('with audio %s the announcement at %d s is %p', (audioStatus, seconds, expected) => {
  expect(getAnnouncement(guide, seconds, audioStatus)).toBe(expected);
});

test('every guide uses the audio file that its technique names', () => {
  const fileNames = TECHNIQUES.map(({ id, minutes }) => getGuide(id, minutes).audioFile);

  expect(fileNames).toEqual(TECHNIQUES.map(({ audioFile }) => audioFile));
});
