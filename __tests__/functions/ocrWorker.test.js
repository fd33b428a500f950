import { createWorker } from 'tesseract.js';

import { SAMPLE_PHOTO_BYTES } from '../../dev/emulators/scenarios.mjs';
import { recognizeText } from '../../functions/src/suggestions/recognizeText.js';

jest.mock('tesseract.js');

test('a worker that failed to start is replaced at the next photo', async () => {
  createWorker
    .mockRejectedValueOnce(new Error('out of memory'))
    .mockResolvedValueOnce({ recognize: async () => ({ data: { blocks: [] } }) });

  await expect(recognizeText(SAMPLE_PHOTO_BYTES)).rejects.toThrow('out of memory');

  expect(await recognizeText(SAMPLE_PHOTO_BYTES)).toEqual([]);
});
