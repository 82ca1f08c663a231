import { spawnSync } from 'node:child_process';
import { SAMPLE_RATE } from './timeline';

const RAW_FORMAT = ['-f', 'f32le', '-ac', '1', '-ar', String(SAMPLE_RATE)];
/** Limits sample peaks to -3.7 dB, which leaves headroom for the encoder's overshoot. */
const PEAK_LIMITER = 'alimiter=limit=0.65:level=false:latency=true';

function runFfmpeg(args: string[], input?: Float32Array) {
  const result = spawnSync('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args], {
    input,
    maxBuffer: Infinity,
  });
  if (result.status !== 0) {
    throw new Error(`ffmpeg ${args.join(' ')} failed: ${result.error ?? result.stderr}`);
  }
  return result;
}

/** Decodes an audio file to mono samples at `SAMPLE_RATE`. */
export function decodeAudio(filePath: string): Float32Array {
  const { stdout } = runFfmpeg(['-i', filePath, ...RAW_FORMAT, '-']);
  return new Float32Array(new Uint8Array(stdout).buffer);
}

/** Encodes `samples`, amplified by `gainDb`, as mono AAC-LC at 48 kbit/s. */
export function encodeAudio(samples: Float32Array, gainDb: number, filePath: string): void {
  // The default coder can add peaks 3 dB above the limiter's.
  const codecArgs = ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '48k', '-movflags', '+faststart'];
  const filterArgs = ['-af', `volume=${gainDb}dB,${PEAK_LIMITER}`];
  runFfmpeg([...RAW_FORMAT, '-i', '-', ...filterArgs, ...codecArgs, filePath], samples);
}

export function measureLoudness(filePath: string) {
  const filter = 'ebur128=peak=true:framelog=verbose';
  const report = runFfmpeg(['-i', filePath, '-af', filter, '-f', 'null', '-']).stderr.toString();
  return {
    loudnessLufs: Number(/I:\s+(\S+) LUFS/.exec(report)?.[1]),
    truePeakDb: Number(/Peak:\s+(\S+) dBFS/.exec(report)?.[1]),
  };
}
