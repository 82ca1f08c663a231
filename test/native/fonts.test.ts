import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fonts } from '../../src/theme/typography';
import { listFiles, readText, resolvePath } from './support/projectFiles';
import { listBuildPhaseFiles, readPlist } from './support/xcodeProject';

const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const fontPaths = Object.values(fonts)
  .map(family => `assets/fonts/${family}.otf`)
  .sort();

describe('the theme fonts', () => {
  // Android finds a font by file name and iOS by PostScript name.
  it.each(fontPaths)('%s has its file name as its PostScript name', fontPath => {
    const font = create(readFileSync(resolvePath(fontPath))) as Font;

    expect(font.postscriptName).toBe(path.parse(fontPath).name);
  });

  it('are copied by Gradle', () => {
    const [, sourceDirectory] = readText('android/app/build.gradle').match(/from\("(.+)"\)/) ?? [];

    expect(listFiles(`android/app/${sourceDirectory}`, '.otf').sort()).toEqual(fontPaths);
  });

  it('are copied by Xcode', () => {
    expect(listBuildPhaseFiles('Resources')).toEqual(expect.arrayContaining(fontPaths));
  });

  it('are registered in Info.plist with the icon font', () => {
    const expectedPaths = [...listFiles(ICON_FONT_DIRECTORY, '.ttf'), ...fontPaths];

    expect(readPlist('Info.plist').UIAppFonts).toEqual(
      expectedPaths.map(fontPath => path.basename(fontPath)),
    );
  });
});
