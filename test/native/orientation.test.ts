import { ANDROID_MAIN, findAttributes, readXml } from './support/projectFiles';
import { readPlist } from './support/xcodeProject';

describe('a phone stays in portrait', () => {
  it('on Android', () => {
    expect(
      findAttributes(readXml(`${ANDROID_MAIN}/AndroidManifest.xml`), 'activity'),
    ).toMatchObject([{ 'android:screenOrientation': 'portrait' }]);
  });

  it('on iOS', () => {
    expect(readPlist('Info.plist').UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });
});
