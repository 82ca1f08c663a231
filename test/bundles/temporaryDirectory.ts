import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

/** Returns a new directory that is deleted after the enclosing suite or file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'fourleaf-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}
