// Usage: node scripts/checkBundles.mjs [exportDirectory]
// Fails if a bundle from `expo export --source-maps` exceeds the size budget, or contains a module
// of the dev directory.

import { MAX_BUNDLE_BYTES, readBundles } from './exportedBundles.mjs';

/** Expo writes each source path with a leading slash, relative to the repository root. */
const ENTRY_SOURCE_PATH = '/index.js';
const DEV_SOURCE_PREFIX = '/dev/';

function findBundleError({ byteCount, sourcePaths }) {
  if (!sourcePaths.includes(ENTRY_SOURCE_PATH)) {
    return `source map does not list ${ENTRY_SOURCE_PATH}`;
  }
  const devPaths = sourcePaths.filter((sourcePath) => sourcePath.startsWith(DEV_SOURCE_PREFIX));
  if (devPaths.length > 0) return `bundle contains ${devPaths.join(', ')}`;
  if (byteCount > MAX_BUNDLE_BYTES) {
    return `bundle is ${byteCount} bytes, above the budget of ${MAX_BUNDLE_BYTES}`;
  }
  return null;
}

const [exportDirectory = 'dist'] = process.argv.slice(2);
for (const { platform, ...bundle } of readBundles(exportDirectory)) {
  const errorMessage = findBundleError(bundle);
  if (errorMessage) {
    console.error(`${platform}: ${errorMessage}`);
    process.exitCode = 1;
  } else {
    console.log(`${platform}: ${bundle.byteCount} of ${MAX_BUNDLE_BYTES} bytes, nothing from dev/`);
  }
}
