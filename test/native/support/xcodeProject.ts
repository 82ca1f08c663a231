import path from 'node:path';
import { parse, type PlistObject } from 'plist';
import xcode from 'xcode';
import { readText, resolvePath } from './projectFiles';

export const PROJECT_PATH = 'ios/Fourleaf.xcodeproj/project.pbxproj';

const sections = xcode.project(resolvePath(PROJECT_PATH)).parseSync().hash.project.objects;

export function readPlist(fileName: string): PlistObject {
  return parse(readText(`ios/Fourleaf/${fileName}`)) as PlistObject;
}

/** Lists the ids of the project's objects, of every type unless `types` is given. */
export function listObjectIds(types = Object.keys(sections)): string[] {
  return types.flatMap(type => Object.keys(sections[type])).filter(id => !id.endsWith('_comment'));
}

function listObjects(type: string) {
  return listObjectIds([type]).map(id => sections[type][id]);
}

/** Lists the files of a build phase, relative to the project root. */
export function listBuildPhaseFiles(phaseName: 'Sources' | 'Resources'): string[] {
  return listObjects(`PBX${phaseName}BuildPhase`)
    .flatMap(phase => phase.files)
    .map(({ value }) => sections.PBXFileReference[sections.PBXBuildFile[value].fileRef])
    .map(fileReference => path.join('ios', fileReference.path.replaceAll('"', '')));
}

/** Lists the distinct values of a build setting across all configurations. */
export function listBuildSettingValues(settingName: string): string[] {
  const values = listObjects('XCBuildConfiguration')
    .flatMap(configuration => configuration.buildSettings[settingName] ?? [])
    .map(value => String(value).replaceAll('"', ''));
  return [...new Set(values)];
}
