import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from './projectRoot';
import { runReactNativeScript } from './runReactNativeScript';

export const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

export interface ReleaseBundle {
  scriptPath: string;
  /** Null if `HAS_HERMES_COMPILER` is false. */
  bytecodePath: string | null;
  assetsDirectory: string;
  /** The source file of each bundled module, relative to the project root. */
  modulePaths: string[];
}

const HERMESC_PATH_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
const hermescPath = HERMESC_PATH_BY_HOST[`${process.platform}-${process.arch}`];

/** False on hosts for which hermes-compiler has no executable, such as Linux on Arm. */
export const HAS_HERMES_COMPILER = hermescPath !== undefined;

function compileBytecode(scriptPath: string): string {
  const bytecodePath = `${scriptPath}.hbc`;
  execFileSync(require.resolve(`hermes-compiler/hermesc/${hermescPath}`), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    scriptPath,
  ]);
  return bytecodePath;
}

function readModulePaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'));
}

/** Bundles index.js and compiles it with the flags of React Native's Gradle release build. */
export function buildReleaseBundle(platform: Platform, outputDirectory: string): ReleaseBundle {
  const scriptPath = path.resolve(outputDirectory, `index.${platform}.bundle`);
  const sourceMapPath = `${scriptPath}.map`;
  const assetsDirectory = path.resolve(outputDirectory, `${platform}-assets`);

  mkdirSync(assetsDirectory, { recursive: true });
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetsDirectory}`,
  ]);

  return {
    scriptPath,
    bytecodePath: HAS_HERMES_COMPILER ? compileBytecode(scriptPath) : null,
    assetsDirectory,
    modulePaths: readModulePaths(sourceMapPath),
  };
}
