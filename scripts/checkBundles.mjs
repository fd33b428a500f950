// Usage: node scripts/checkBundles.mjs [exportDirectory]
// Fails if a bundle from `expo export --source-maps` contains a module of the dev directory.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];

/** Expo writes each source path with a leading slash, relative to the repository root. */
const ENTRY_SOURCE_PATH = '/index.js';
const DEV_SOURCE_PREFIX = '/dev/';

function readSourcePaths(bundleDirectory) {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

function findBundleError(sourcePaths) {
  if (!sourcePaths.includes(ENTRY_SOURCE_PATH)) {
    return `no source map lists ${ENTRY_SOURCE_PATH}; export with --source-maps`;
  }
  const devPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith(DEV_SOURCE_PREFIX));
  return devPaths.length > 0 ? `bundle contains ${devPaths.join(', ')}` : null;
}

const [exportDirectory = 'dist'] = process.argv.slice(2);
for (const platform of PLATFORMS) {
  const sourcePaths = readSourcePaths(path.join(exportDirectory, '_expo/static/js', platform));
  const errorMessage = findBundleError(sourcePaths);
  if (errorMessage) {
    console.error(`${platform}: ${errorMessage}`);
    process.exitCode = 1;
  } else {
    console.log(`${platform}: ${sourcePaths.length} modules, none from dev/`);
  }
}
