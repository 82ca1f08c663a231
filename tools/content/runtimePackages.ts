import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface InstalledPackage {
  directory: string;
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

/** Libraries declare these as dependencies for their build tools and types. None ships in the app. */
const BUILD_TIME_PATTERNS = [
  /^@types\//,
  /^(@babel\/(?!runtime$)|babel-)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(hermes-compiler|metro-source-map|convert-source-map|react-devtools-core)$/,
  /^(argparse|commander|find-up|picocolors|plist|tinyglobby|type-fest|ws|yargs)$/,
];

function readPackage(directory: string): InstalledPackage {
  return { ...JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')), directory };
}

/** Follows Node's lookup order. `require.resolve` fails if `exports` omits package.json. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) {
    return directory;
  }
  const parentDirectory = path.dirname(fromDirectory);
  if (parentDirectory === fromDirectory) {
    throw new Error(`Dependency "${name}" is not installed: run "npm ci"`);
  }
  return findPackageDirectory(name, parentDirectory);
}

/** Returns the direct and transitive runtime dependencies, one per name, sorted by name. */
export function listRuntimePackages(projectDirectory: string): InstalledPackage[] {
  const packagesByName = new Map<string, InstalledPackage>();
  const queue = [readPackage(projectDirectory)];
  for (const { directory, dependencies = {} } of queue) {
    for (const name of Object.keys(dependencies)) {
      if (!packagesByName.has(name) && !BUILD_TIME_PATTERNS.some(pattern => pattern.test(name))) {
        const dependency = readPackage(findPackageDirectory(name, directory));
        packagesByName.set(name, dependency);
        queue.push(dependency);
      }
    }
  }
  return [...packagesByName.values()].sort((first, second) => (first.name < second.name ? -1 : 1));
}
