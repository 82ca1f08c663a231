import { DOMParser, onWarningStopParsing, type Document, type Element } from '@xmldom/xmldom';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../../../tools/projectRoot';

export const ANDROID_MAIN = 'android/app/src/main';
export const ANDROID_RESOURCES = `${ANDROID_MAIN}/res`;
export const IOS_ASSET_CATALOG = 'ios/Fourleaf/Images.xcassets';

export function resolvePath(relativePath: string): string {
  return path.join(PROJECT_ROOT, relativePath);
}

export function isMissing(relativePath: string): boolean {
  return !existsSync(resolvePath(relativePath));
}

export function readText(relativePath: string): string {
  return readFileSync(resolvePath(relativePath), 'utf8');
}

/** Lists the files below `directory`, relative to the project root. */
export function listFiles(directory: string, suffix = ''): string[] {
  return readdirSync(resolvePath(directory), { recursive: true, encoding: 'utf8' })
    .map(entry => path.join(directory, entry))
    .filter(filePath => filePath.endsWith(suffix) && statSync(resolvePath(filePath)).isFile());
}

/** Throws if the file is not well-formed XML. */
export function readXml(relativePath: string): Document {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(relativePath), 'text/xml');
}

export function findElements(parent: Document | Element, tagName: string): Element[] {
  return Array.from(parent.getElementsByTagName(tagName));
}

/** Returns the attributes of each `tagName` element below `parent`. */
export function findAttributes(parent: Document | Element, tagName: string) {
  return findElements(parent, tagName).map(element =>
    Object.fromEntries(Array.from(element.attributes, ({ name, value }) => [name, value])),
  );
}

/** Returns the text of each `tagName` resource in an Android values file, keyed by name. */
export function readAndroidValues(resourcePath: string, tagName: string) {
  const elements = findElements(readXml(`${ANDROID_RESOURCES}/${resourcePath}`), tagName);
  return Object.fromEntries(
    elements.map(element => [element.getAttribute('name'), element.textContent]),
  );
}
