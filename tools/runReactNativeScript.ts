import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { PROJECT_ROOT } from './projectRoot';

/**
 * Runs `scriptPath`, relative to the react-native package, and returns its stdout. Throws on a
 * non-zero exit code.
 */
export function runReactNativeScript(scriptPath: string, args: string[]): string {
  const absolutePath = path.join(PROJECT_ROOT, 'node_modules/react-native', scriptPath);
  return execFileSync(process.execPath, [absolutePath, ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
