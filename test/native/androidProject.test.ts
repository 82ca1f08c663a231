import path from 'node:path';
import { displayName, name as componentName } from '../../app.json';
import { darkColors, lightColors } from '../../src/theme/colors';
import {
  ANDROID_MAIN,
  ANDROID_RESOURCES,
  findAttributes,
  findElements,
  isMissing,
  listFiles,
  readAndroidValues,
  readText,
  readXml,
} from './support/projectFiles';

const KOTLIN_DIRECTORY = `${ANDROID_MAIN}/java/app/fourleaf`;
const APPCOMPAT_PREFIX = '/abc_';

function listDefinedResources(): string[] {
  return listFiles(ANDROID_RESOURCES).flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    return type === 'values'
      ? findElements(readXml(filePath), '*').map(
          element => `@${element.tagName}/${element.getAttribute('name')}`,
        )
      : `@${type}/${path.parse(filePath).name}`;
  });
}

describe('the Android project', () => {
  it('defines every resource that its XML files reference', () => {
    const references = listFiles('android/app/src', '.xml')
      .flatMap(
        filePath =>
          readXml(filePath)
            .toString()
            .match(/@\w+\/[\w.]+/g) ?? [],
      )
      .filter(reference => !reference.includes(APPCOMPAT_PREFIX));

    expect(references).toContain('@mipmap/ic_launcher');
    expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
  });

  it('defines every resource that its Kotlin files reference', () => {
    const references = listFiles(KOTLIN_DIRECTORY).flatMap(
      filePath => readText(filePath).match(/\bR\.\w+\.\w+/g) ?? [],
    );
    const fieldNames = listDefinedResources().map(resource =>
      resource.replaceAll('.', '_').replace('@', 'R.').replace('/', '.'),
    );

    expect(references).toContain('R.string.panic_url');
    expect(fieldNames).toEqual(expect.arrayContaining(references));
  });

  it.each(['application', 'activity'])('defines the %s class that the manifest names', tagName => {
    const [attributes] = findAttributes(readXml(`${ANDROID_MAIN}/AndroidManifest.xml`), tagName);
    const className = attributes['android:name'].slice(1);

    expect(readText(`${KOTLIN_DIRECTORY}/${className}.kt`)).toContain(`class ${className} `);
  });

  it('starts the component that app.json names', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${componentName}"`,
    );
  });

  it('uses the display name in app.json', () => {
    expect(readAndroidValues('values/strings.xml', 'string').app_name).toBe(displayName);
  });

  it.each([
    ['values', lightColors],
    ['values-night', darkColors],
  ])('uses the theme colours in %s', (directory, { page, control }) => {
    expect(readAndroidValues(`${directory}/colors.xml`, 'color')).toEqual({ page, control });
  });

  it('declares the Maven repository that contains the Notifee core', () => {
    const [, repositoryPath] = readText('android/build.gradle').match(/"\$rootDir\/(.+)"/) ?? [];

    expect(isMissing(`android/${repositoryPath}/app/notifee/core/maven-metadata.xml`)).toBe(false);
  });

  it('raises the database size limit with the property that async-storage reads', () => {
    const propertyName = 'AsyncStorage_db_size_in_MB';
    const libraryDirectory = 'node_modules/@react-native-async-storage/async-storage';

    expect(readText(`${libraryDirectory}/android/config.gradle`)).toContain(propertyName);
    expect(readText('android/gradle.properties').split('\n')).toContain(`${propertyName}=100`);
  });
});
