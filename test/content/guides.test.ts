import { readdirSync } from 'node:fs';
import { AUDIO_SOURCES } from '../../src/content/generated/audioSources';
import { getGuide } from '../../src/content/guides';
import { TECHNIQUES } from '../../src/content/techniques';
import { GUIDES } from '../../tools/narration/clips';
import { AUDIO_DIRECTORY, computeHash, readManifest } from '../../tools/narration/manifest';

const MAX_GAP_SECONDS = 45;
const WORDS_PER_SECOND = 2.2;

function listCueIntervals() {
  return GUIDES.flatMap(({ cues, durationSeconds, audioFile }) =>
    cues.map(({ text, startSeconds }, index) => ({
      audioFile,
      text,
      seconds: (cues[index + 1]?.startSeconds ?? durationSeconds) - startSeconds,
    })),
  );
}

function listPhaseStarts({ pattern, rounds }) {
  const phases = Array.from({ length: rounds }, () => pattern).flat();
  return phases.map((_, index) =>
    phases.slice(0, index).reduce((sum, phase) => sum + phase.seconds, 0),
  );
}

test.each(['breathing', 'relaxation', 'cognitive', 'mindfulness', 'time'])(
  'the %s group has five techniques',
  group => {
    expect(TECHNIQUES.filter(technique => technique.group === group)).toHaveLength(5);
  },
);

test('there is a script for each technique and for both longer meditations', () => {
  expect(GUIDES).toHaveLength(27);
});

test('no guide goes more than 45 seconds without a cue', () => {
  expect(listCueIntervals().filter(({ seconds }) => seconds > MAX_GAP_SECONDS)).toEqual([]);
});

test('each cue can be spoken before the next one starts', () => {
  const overlongCues = listCueIntervals().filter(
    ({ text, seconds }) => text.split(' ').length / WORDS_PER_SECOND > seconds,
  );

  expect(overlongCues).toEqual([]);
});

test.each(GUIDES.filter(guide => guide.technique.pattern))(
  '$technique.id has a cue at the start of each paced phase',
  ({ technique, cues }) => {
    const cueStarts = cues.map(cue => cue.startSeconds);

    expect(cueStarts).toEqual(expect.arrayContaining(listPhaseStarts(technique)));
  },
);

test('panic breathing never asks for a deep breath or dismisses the symptoms', () => {
  const script = getGuide('panic-breathing', 4).cues.map(cue => cue.text);

  expect(script.join(' ')).not.toMatch(/deep breath|(only|just) (a )?panic/i);
});

test('the app imports exactly the recordings in assets/audio', () => {
  const fileNames = readdirSync(AUDIO_DIRECTORY).filter(fileName => fileName.endsWith('.m4a'));

  expect(Object.keys(AUDIO_SOURCES).sort()).toEqual(fileNames.sort());
});

test('no recording was rendered from an older script', () => {
  const manifest = readManifest();
  const staleGuides = GUIDES.filter(({ audioFile }) => audioFile in AUDIO_SOURCES).filter(
    ({ audioFile, cues, durationSeconds }) =>
      manifest[audioFile].scriptHash !== computeHash(cues) ||
      manifest[audioFile].durationSeconds !== durationSeconds,
  );

  expect(staleGuides.map(guide => guide.audioFile)).toEqual([]);
});
