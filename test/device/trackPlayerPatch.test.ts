import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const SOURCE_DIRECTORY = join(
  dirname(require.resolve('react-native-track-player/package.json')),
  'android/src/main/java/com/doublesymmetry/trackplayer',
);
const moduleSource = readFileSync(join(SOURCE_DIRECTORY, 'module/MusicModule.kt'), 'utf8');
const serviceSource = readFileSync(join(SOURCE_DIRECTORY, 'service/MusicService.kt'), 'utf8');

function countMatches(source, pattern) {
  return [...source.matchAll(pattern)].length;
}

describe('the installed track-player, after patch-package', () => {
  test('converts a track bundle only if it is not null', () => {
    expect(countMatches(moduleSource, /fromBundle\(\s*musicService\.tracks/g)).toBe(0);
    expect(countMatches(moduleSource, /originalItem\?\.let \{\s+Arguments\.fromBundle/g)).toBe(2);
  });

  test('launches React methods in a scope that returns no Job', () => {
    expect(moduleSource.match(/private val scope = (\w+)/)[1]).toBe('VoidMainScope');
    expect(countMatches(moduleSource, /fun launch\(block: .* -> Unit\) \{/g)).toBe(1);
  });

  test('emits events without the legacy ReactNativeHost', () => {
    expect(countMatches(serviceSource, /reactNativeHost/g)).toBe(0);
    expect(countMatches(serviceSource, /\breactContext\s+\?\.getJSModule/g)).toBe(2);
  });

  test('does not ask Android to restart its service', () => {
    expect(serviceSource.match(/return START_\w+/g)).toEqual(['return START_NOT_STICKY']);
  });

  test('catches a refused startForeground for the placeholder notification', () => {
    const guardedCall = /try \{\s+startForeground\(EMPTY_NOTIFICATION_ID, \w+\)\s+\} catch/g;

    expect(countMatches(serviceSource, guardedCall)).toBe(1);
  });

  test('exits the process only when the task of the launcher activity is removed', () => {
    const guard = /rootIntent\.component != launcherComponent\) return\s+when \(appKilled/g;

    expect(countMatches(serviceSource, guard)).toBe(1);
  });
});
