import path from 'node:path';
import { displayName, name as componentName } from '../../app.json';
import { version } from '../../package.json';
import { darkColors, lightColors } from '../../src/theme/colors';
import {
  findAttributes,
  IOS_ASSET_CATALOG,
  isMissing,
  listFiles,
  readText,
  readXml,
} from './support/projectFiles';
import {
  listBuildPhaseFiles,
  listBuildSettingValues,
  listObjectIds,
  PROJECT_PATH,
  readPlist,
} from './support/xcodeProject';

const SCHEME_PATH = 'ios/Fourleaf.xcodeproj/xcshareddata/xcschemes/Fourleaf.xcscheme';

/** Returns the hex colours of a colour set, keyed by appearance. */
function readColorSet(name: string) {
  const { colors } = JSON.parse(readText(`${IOS_ASSET_CATALOG}/${name}.colorset/Contents.json`));
  return Object.fromEntries(
    colors.map(({ appearances, color }) => {
      const { red, green, blue } = color.components;
      return [appearances?.[0].value ?? 'light', `#${red}${green}${blue}`.replaceAll('0x', '')];
    }),
  );
}

describe('the Xcode project', () => {
  it('defines every object that it references', () => {
    const referencedIds = readText(PROJECT_PATH).match(/\b[0-9A-F]{24}\b/g);

    expect(new Set(referencedIds)).toEqual(new Set(listObjectIds()));
  });

  it('compiles exactly the Swift files on disk', () => {
    expect(listBuildPhaseFiles('Sources').sort()).toEqual(
      listFiles('ios/Fourleaf', '.swift').sort(),
    );
  });

  it('copies only resources that exist', () => {
    expect(listBuildPhaseFiles('Resources').filter(isMissing)).toEqual([]);
  });

  it('has a scheme that names only existing targets', () => {
    const references = findAttributes(readXml(SCHEME_PATH), 'BuildableReference');
    const targetIds = references.map(reference => reference.BlueprintIdentifier);

    expect(new Set(targetIds)).toEqual(new Set(listObjectIds(['PBXNativeTarget'])));
  });

  it('has the version in package.json', () => {
    expect(listBuildSettingValues('MARKETING_VERSION')).toEqual([version]);
  });

  it('starts the component that app.json names', () => {
    expect(readText('ios/Fourleaf/AppDelegate.swift')).toContain(
      `withModuleName: "${componentName}"`,
    );
  });
});

describe('Info.plist', () => {
  const info = readPlist('Info.plist');

  it('uses the display name in app.json', () => {
    expect(info.CFBundleDisplayName).toBe(displayName);
  });

  it('names a scene delegate that exists', () => {
    const { UISceneConfigurations: configurations } = info.UIApplicationSceneManifest;
    const [configuration] = configurations.UIWindowSceneSessionRoleApplication;
    const [, className] = configuration.UISceneDelegateClassName.split('.');

    expect(readText(`ios/Fourleaf/${className}.swift`)).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  it('names a launch screen whose image and colour exist', () => {
    const storyboard = readXml(`ios/Fourleaf/${info.UILaunchStoryboardName}.storyboard`);
    const [{ image: imageName }] = findAttributes(storyboard, 'imageView');
    const [{ name: colorName }] = findAttributes(storyboard, 'namedColor');

    expect(isMissing(`${IOS_ASSET_CATALOG}/${imageName}.imageset`)).toBe(false);
    expect(isMissing(`${IOS_ASSET_CATALOG}/${colorName}.colorset`)).toBe(false);
  });

  it('declares audio as the only background mode', () => {
    expect(info.UIBackgroundModes).toEqual(['audio']);
  });
});

describe('the asset catalog', () => {
  it('lists exactly the images on disk', () => {
    const listedPaths = listFiles(IOS_ASSET_CATALOG, 'Contents.json').flatMap(contentsPath => {
      const { images = [] } = JSON.parse(readText(contentsPath));
      return images.map(({ filename }) => path.join(path.dirname(contentsPath), filename));
    });

    expect(listedPaths.sort()).toEqual(listFiles(IOS_ASSET_CATALOG, '.png').sort());
  });

  it.each([
    ['Page', 'page'],
    ['Control', 'control'],
  ] as const)('uses the theme colours for %s', (name, role) => {
    expect(readColorSet(name)).toEqual({ light: lightColors[role], dark: darkColors[role] });
  });
});
