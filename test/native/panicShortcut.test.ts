import { PANIC_URL } from '../../src/services/links';
import { ANDROID_MAIN, findAttributes, readAndroidValues, readXml } from './support/projectFiles';
import { readPlist } from './support/xcodeProject';

const [scheme, host] = PANIC_URL.split('://');

describe('the Panic help URL', () => {
  it('is the URL of the Android shortcut', () => {
    expect(readAndroidValues('values/strings.xml', 'string')).toMatchObject({
      panic_shortcut_label: 'Panic help',
      panic_url: PANIC_URL,
    });
  });

  it('is the URL of the iOS shortcut', () => {
    expect(readPlist('Info.plist').UIApplicationShortcutItems).toMatchObject([
      {
        UIApplicationShortcutItemTitle: 'Panic help',
        UIApplicationShortcutItemUserInfo: { url: PANIC_URL },
      },
    ]);
  });

  it('is registered with Android', () => {
    expect(findAttributes(readXml(`${ANDROID_MAIN}/AndroidManifest.xml`), 'data')).toEqual([
      { 'android:scheme': scheme, 'android:host': host },
    ]);
  });

  it('is registered with iOS', () => {
    expect(readPlist('Info.plist').CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: [scheme] },
    ]);
  });
});
