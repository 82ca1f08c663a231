import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { Script } from 'node:vm';
import { AUDIO_DIRECTORY } from '../../tools/narration/manifest';
import {
  buildReleaseBundle,
  HAS_HERMES_COMPILER,
  PLATFORMS,
  type ReleaseBundle,
} from '../../tools/releaseBundle';
import { defineAppTests } from './runtime/defineAppTests';
import { createTemporaryDirectory } from './temporaryDirectory';

const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|test|tools)\/|node_modules\/(react-native-web|react-dom|idb-keyval)\//;

const audioFileNames = readdirSync(AUDIO_DIRECTORY).filter(fileName => fileName.endsWith('.m4a'));
const outputDirectory = createTemporaryDirectory();

function hasAudioFile(bundle: ReleaseBundle, fileName: string): boolean {
  const expectedBytes = readFileSync(path.join(AUDIO_DIRECTORY, fileName));
  // Android renames assets, so they are matched by content.
  return readdirSync(bundle.assetsDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name))
    .filter(assetPath => statSync(assetPath).size === expectedBytes.length)
    .some(assetPath => readFileSync(assetPath).equals(expectedBytes));
}

for (const platform of PLATFORMS) {
  describe(`the ${platform} release bundle`, () => {
    let bundle: ReleaseBundle;
    let script: Script;
    before(() => {
      bundle = buildReleaseBundle(platform, outputDirectory);
      script = new Script(readFileSync(bundle.scriptPath, 'utf8'), { filename: bundle.scriptPath });
    });

    it(
      'compiles to at most 7 MB of Hermes bytecode',
      { skip: !HAS_HERMES_COMPILER && 'hermes-compiler has no executable for this host' },
      context => {
        assert.ok(bundle.bytecodePath);
        const byteCount = statSync(bundle.bytecodePath).size;

        context.diagnostic(`${platform} bytecode: ${byteCount} bytes`);
        assert.ok(byteCount <= MAX_BYTECODE_BYTES, `The bytecode is ${byteCount} bytes.`);
      },
    );

    it('contains the app and its device services', () => {
      assert.ok(bundle.modulePaths.includes('App.tsx'));
      assert.ok(bundle.modulePaths.includes('src/services/device/index.ts'));
    });

    it('contains no development, test or browser module', () => {
      const unexpectedPaths = bundle.modulePaths.filter(modulePath =>
        DEVELOPMENT_MODULE_PATTERN.test(modulePath),
      );

      assert.deepEqual(unexpectedPaths, []);
    });

    it(
      'contains every recording in assets/audio',
      { skip: audioFileNames.length === 0 && 'assets/audio has no recordings' },
      () => {
        const missingFileNames = audioFileNames.filter(fileName => !hasAudioFile(bundle, fileName));

        assert.deepEqual(missingFileNames, []);
      },
    );

    describe('on a fake native side', () => defineAppTests(() => script));
  });
}
