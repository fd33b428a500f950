import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Timestamp } from 'firebase-admin/firestore';

import { visitOwnPhotos } from '../media/photoDocuments.js';
import { readAccountData } from './readAccountData.js';

const OWNER_ONLY_MODE = 0o700;

function replaceTimestamp(_key, value) {
  return value instanceof Timestamp ? value.toDate().toISOString() : value;
}

/**
 * Creates `outputDirectory`, which must not exist, with the data of `authUser` in `account.json` and
 * the photo of each URL `/media/{id}` in `media/{id}.jpg`. `account.json` is written last, so a
 * directory without it is incomplete.
 */
export async function exportAccount({ db, now }, { authUser, outputDirectory }) {
  const context = { db, now, userId: authUser.uid };
  const accountData = await readAccountData(context, authUser);

  const mediaDirectory = path.join(outputDirectory, 'media');
  await mkdir(outputDirectory, { mode: OWNER_ONLY_MODE });
  await mkdir(mediaDirectory);
  await visitOwnPhotos(context, ({ photoId, bytes }) =>
    writeFile(path.join(mediaDirectory, `${photoId}.jpg`), bytes),
  );
  const json = JSON.stringify(accountData, replaceTimestamp, 2);
  await writeFile(path.join(outputDirectory, 'account.json'), `${json}\n`);
}
