import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { OUTBOX_DIRECTORY } from '../emulators/outbox.cjs';

export const SAMPLE_LABEL_PATH = path.join(OUTBOX_DIRECTORY, 'sample-label.jpg');

const LABEL_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="900" height="900">
    <rect width="900" height="900" fill="#9DBCE8"/>
    <rect x="150" y="170" width="600" height="560" rx="24" fill="#FFFFFF"/>
    <g font-family="sans-serif" font-size="64" text-anchor="middle" fill="#1F1845">
      <text x="450" y="310" font-size="84" font-weight="bold">OshKosh</text>
      <text x="450" y="425">Overalls</text>
      <text x="450" y="540">SIZE 3T</text>
      <text x="450" y="645" font-size="44">100% cotton</text>
    </g>
  </svg>`;

/** Writes a picture of a clothing tag to `SAMPLE_LABEL_PATH`, as input for photo suggestions. */
export async function writeSampleLabel() {
  await mkdir(OUTBOX_DIRECTORY, { recursive: true });
  await sharp(Buffer.from(LABEL_SVG)).jpeg().toFile(SAMPLE_LABEL_PATH);
}
