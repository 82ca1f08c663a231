import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { GuideCue } from '../../src/types/content';

function parseCue(line: string, filePath: string): GuideCue {
  const [, minutes, seconds, text] = /^(\d+):([0-5]\d)\s+(.+)$/.exec(line) ?? [];
  if (text === undefined) {
    throw new Error(`Invalid cue in ${filePath}: expected "m:ss text", received "${line}"`);
  }
  return { startSeconds: Number(minutes) * 60 + Number(seconds), text };
}

function readCues(filePath: string): GuideCue[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .map(line => parseCue(line, filePath));
}

/** Reads `<guidesDirectory>/<guide id>.txt` into a map from guide id to cues. */
export function readGuides(guidesDirectory: string): Record<string, GuideCue[]> {
  const fileNames = readdirSync(guidesDirectory).filter(fileName => fileName.endsWith('.txt'));
  return Object.fromEntries(
    fileNames
      .sort()
      .map(fileName => [
        path.basename(fileName, '.txt'),
        readCues(path.join(guidesDirectory, fileName)),
      ]),
  );
}
