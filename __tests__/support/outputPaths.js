import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/**
 * Keeps a temporary directory for one test file, and returns `createOutputPath()`, which returns an
 * unused path in it.
 */
export function registerOutputPaths() {
  let parentDirectory;
  beforeAll(async () => {
    parentDirectory = await mkdtemp(path.join(tmpdir(), 'porchling-'));
  });
  afterAll(() => rm(parentDirectory, { recursive: true }));

  return () => path.join(parentDirectory, randomUUID());
}
