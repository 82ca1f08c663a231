import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { dependencies } from '../../package.json';
import { PROJECT_ROOT } from '../../tools/projectRoot';
import { PLATFORMS } from '../../tools/releaseBundle';
import { runReactNativeScript } from '../../tools/runReactNativeScript';
import { createTemporaryDirectory } from './temporaryDirectory';

interface LinkedLibrary {
  name: string;
  platforms: Record<string, object | null>;
}

const NODE_MODULES = path.join(PROJECT_ROOT, 'node_modules');

const nativeLibraryNames = Object.keys(dependencies)
  .filter(name => existsSync(path.join(NODE_MODULES, name, 'android/src')))
  .sort();

function readCodegenName(libraryName: string): string | undefined {
  const manifestPath = path.join(NODE_MODULES, libraryName, 'package.json');
  return JSON.parse(readFileSync(manifestPath, 'utf8')).codegenConfig?.name;
}

describe('autolinking', () => {
  let linkedLibraries: LinkedLibrary[];
  before(() => {
    const config = JSON.parse(runReactNativeScript('cli.js', ['config']));
    linkedLibraries = Object.values(config.dependencies);
  });

  for (const platform of PLATFORMS) {
    it(`links exactly the native dependencies on ${platform}`, () => {
      const linkedNames = linkedLibraries
        .filter(library => library.platforms[platform])
        .map(library => library.name);

      assert.deepEqual(linkedNames.sort(), nativeLibraryNames);
    });
  }
});

describe('codegen', () => {
  const codegenNames = nativeLibraryNames.flatMap(name => readCodegenName(name) ?? []);

  for (const platform of PLATFORMS) {
    const outputDirectory = createTemporaryDirectory();

    it(`generates ${platform} sources for every library with a spec`, () => {
      runReactNativeScript('scripts/generate-codegen-artifacts.js', [
        `--path=${PROJECT_ROOT}`,
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
        // Without this flag, React Native's own specs are written into node_modules.
        '--forceOutputPath',
      ]);

      const generatedPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
      const missingNames = codegenNames.filter(
        name => !generatedPaths.some(generatedPath => generatedPath.includes(name)),
      );
      assert.ok(codegenNames.length > 0);
      assert.deepEqual(missingNames, []);
    });
  }
});
