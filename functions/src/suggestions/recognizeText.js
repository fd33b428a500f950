import englishData from '@tesseract.js-data/eng';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';

const OCR_SIZE_PX = 1600;

let workerPromise;

function createOcrWorker() {
  return createWorker(
    englishData.code,
    OEM.LSTM_ONLY,
    {
      // A local `langPath` and no cache: the worker neither downloads nor writes a file.
      langPath: englishData.langPath,
      gzip: englishData.gzip,
      cacheMethod: 'none',
    },
    { debug_file: '/dev/null' },
  );
}

/**
 * Returns the text lines of a photo in reading order, each an array of `{ text, confidence }`
 * words with a confidence from 0 to 100. The first call starts a worker that later calls reuse.
 */
export async function recognizeText(imageBytes) {
  const ocrImage = await sharp(imageBytes)
    .resize(OCR_SIZE_PX, OCR_SIZE_PX, { fit: 'inside' })
    .toColorspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();

  workerPromise ??= createOcrWorker();
  const worker = await workerPromise;
  const { data } = await worker.recognize(
    ocrImage,
    { tessedit_pageseg_mode: PSM.SPARSE_TEXT },
    { text: false, blocks: true },
  );
  return data.blocks
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map((line) => line.words.map(({ text, confidence }) => ({ text, confidence })));
}

/** Ends the worker thread, which otherwise keeps the process alive. */
export async function terminateOcrWorker() {
  const worker = await workerPromise;
  workerPromise = undefined;
  await worker?.terminate();
}
