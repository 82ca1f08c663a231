import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Guide } from '../../src/types/guide';
import { getClipFileName, GUIDES } from './clips';
import { decodeAudio, encodeAudio, measureLoudness } from './ffmpeg';
import {
  AUDIO_DIRECTORY,
  computeHash,
  readManifest,
  writeManifest,
  type Recording,
} from './manifest';
import { assembleTimeline, trimClip } from './timeline';

const TARGET_LUFS = -19;
const LOUDNESS_TOLERANCE = 1.5;
const MAX_TRUE_PEAK_DB = -2;

function renderGuide(guide: Guide, clipDirectory: string, temporaryPath: string): Recording {
  const { cues, durationSeconds, audioFile } = guide;
  const timeline = assembleTimeline(cues, durationSeconds, text =>
    trimClip(decodeAudio(path.join(clipDirectory, getClipFileName(text)))),
  );

  encodeAudio(timeline, 0, temporaryPath);
  const gainDb = TARGET_LUFS - measureLoudness(temporaryPath).loudnessLufs;
  encodeAudio(timeline, gainDb, temporaryPath);

  const { loudnessLufs, truePeakDb } = measureLoudness(temporaryPath);
  if (Math.abs(loudnessLufs - TARGET_LUFS) > LOUDNESS_TOLERANCE || truePeakDb > MAX_TRUE_PEAK_DB) {
    throw new Error(
      `${audioFile} measures ${loudnessLufs} LUFS at a true peak of ${truePeakDb} dB: expected ${TARGET_LUFS} ± ${LOUDNESS_TOLERANCE} LUFS and at most ${MAX_TRUE_PEAK_DB} dB`,
    );
  }
  copyFileSync(temporaryPath, path.join(AUDIO_DIRECTORY, audioFile));
  return { scriptHash: computeHash(cues), durationSeconds, loudnessLufs, truePeakDb };
}

const [clipDirectory, techniqueId] = process.argv.slice(2);
const guides = GUIDES.filter(guide => !techniqueId || guide.technique.id === techniqueId);
if (!clipDirectory || guides.length === 0) {
  throw new Error('Usage: tsx tools/narration/render.ts <clip directory> [technique id]');
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'narration-'));
try {
  for (const guide of guides) {
    const temporaryPath = path.join(temporaryDirectory, guide.audioFile);
    const recording = renderGuide(guide, clipDirectory, temporaryPath);
    writeManifest({ ...readManifest(), [guide.audioFile]: recording });
    console.log(guide.audioFile, recording);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
