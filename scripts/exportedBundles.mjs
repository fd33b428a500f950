import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'];
export const MAX_BUNDLE_BYTES = 7_000_000;

/** Returns `{ platform, byteCount, sourcePaths }` for each bundle of `expo export --source-maps`. */
export function readBundles(exportDirectory) {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(exportDirectory, 'metadata.json')));
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
    return {
      platform,
      byteCount: statSync(bundlePath).size,
      sourcePaths: JSON.parse(readFileSync(`${bundlePath}.map`)).sources,
    };
  });
}
