// Usage: node scripts/checkBundles.mjs [exportDirectory]
// Fails if a bundle from `expo export --source-maps` exceeds the size budget, or contains a module
// of the dev directory.

import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;

/** Expo writes each source path with a leading slash, relative to the repository root. */
const ENTRY_SOURCE_PATH = '/index.js';
const DEV_SOURCE_PREFIX = '/dev/';

function readBundle(exportDirectory, platform) {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json')));
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  return {
    byteCount: statSync(bundlePath).size,
    sourcePaths: JSON.parse(readFileSync(`${bundlePath}.map`)).sources,
  };
}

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
for (const platform of PLATFORMS) {
  const bundle = readBundle(exportDirectory, platform);
  const errorMessage = findBundleError(bundle);
  if (errorMessage) {
    console.error(`${platform}: ${errorMessage}`);
    process.exitCode = 1;
  } else {
    console.log(`${platform}: ${bundle.byteCount} of ${MAX_BUNDLE_BYTES} bytes, nothing from dev/`);
  }
}
