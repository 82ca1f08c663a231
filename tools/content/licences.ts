import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Licence } from '../../src/types/licence';
import { PROJECT_ROOT } from '../projectRoot';
import { listRuntimePackages, type InstalledPackage } from './runtimePackages';

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

/** For a package that declares `spdxId` but ships no licence file. */
function createStandardText(spdxId: string, copyrightHolder: string): string {
  return `Copyright (c) ${copyrightHolder}\n\n${readProjectFile(`content/licences/${spdxId}.txt`)}`;
}

function readPackageLicence({ directory, name, license, author }: InstalledPackage): Licence {
  if (license === undefined) {
    throw new Error(`Package "${name}" has no "license" field in its package.json`);
  }
  const fileName = readdirSync(directory)
    .sort()
    .find(candidate => /^licen[cs]e/i.test(candidate));
  const authorName = typeof author === 'object' ? author.name : author;
  const text = fileName
    ? readFileSync(path.join(directory, fileName), 'utf8')
    : createStandardText(license, authorName ?? `the authors of ${name}`);
  return { name, spdxId: license, text };
}

function readFontLicences(): Licence[] {
  return [
    {
      name: 'Pretendard Std',
      spdxId: 'OFL-1.1',
      text: readProjectFile('assets/fonts/LICENSE.txt'),
    },
    {
      name: 'Material Design Icons',
      spdxId: 'Apache-2.0',
      text: createStandardText('Apache-2.0', 'Pictogrammers'),
    },
  ];
}

/** Removes ruled lines and joins hard-wrapped ones, which would wrap raggedly on a phone. */
function reflowText(text: string): string {
  return text
    .replace(/^[ \t]*[-=*]{3,}[ \t\r]*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '')
    .join('\n\n');
}

/** Reads the licences of the bundled fonts and the installed runtime dependencies. */
export function readLicences(): Licence[] {
  const packageLicences = listRuntimePackages(PROJECT_ROOT).map(readPackageLicence);
  return [...readFontLicences(), ...packageLicences].map(licence => ({
    ...licence,
    text: reflowText(licence.text),
  }));
}
