import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromiumExecutable(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
      .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Playwright launch options for the installed Chromium. */
export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromiumExecutable(),
    args: ['--autoplay-policy=no-user-gesture-required', '--disable-quic'],
  };
}
