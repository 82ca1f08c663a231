import {
  ANDROID_MAIN,
  ANDROID_RESOURCES,
  findAttributes,
  findElements,
  readXml,
} from './support/projectFiles';
import { listBuildPhaseFiles, readPlist } from './support/xcodeProject';

describe('privacy on Android', () => {
  const [application] = findAttributes(
    readXml(`${ANDROID_MAIN}/AndroidManifest.xml`),
    'application',
  );

  it('removes the INTERNET permission from release builds', () => {
    const releaseManifest = readXml('android/app/src/release/AndroidManifest.xml');

    expect(findAttributes(releaseManifest, 'uses-permission')).toContainEqual({
      'android:name': 'android.permission.INTERNET',
      'tools:node': 'remove',
    });
  });

  it('disables backup', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', tagName => {
    const rulesResource = application['android:dataExtractionRules'].replace('@', '');
    const [rules] = findElements(readXml(`${ANDROID_RESOURCES}/${rulesResource}.xml`), tagName);

    expect(findAttributes(rules, 'exclude')).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ domain, path: '.' })),
    );
  });
});

describe('privacy on iOS', () => {
  const info = readPlist('Info.plist');

  it('declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  it('bundles the privacy manifest', () => {
    expect(listBuildPhaseFiles('Resources')).toContain('ios/Fourleaf/PrivacyInfo.xcprivacy');
  });

  it('has no permission usage description', () => {
    expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it('excludes stored records from backup', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });
});
