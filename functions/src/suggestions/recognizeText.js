import { devNull } from 'node:os';

import englishData from '@tesseract.js-data/eng';
import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';

import { computeLegibilityScore, estimateSkewDegrees } from './ocrLineMetrics.js';

const OCR_SIZE_PX = 1600;
const MIN_SKEW_DEGREES = 4;

/** Finely patterned fabric looks like thousands of letters and can take half a minute to read. */
const OCR_TIMEOUT_MS = 7000;

let workerPromise;

function createOcrWorker() {
  const { code, langPath, gzip } = englishData;
  return createWorker(
    code,
    OEM.LSTM_ONLY,
    // With a local `langPath` and no cache, the worker neither downloads nor writes a file.
    // Without `errorHandler`, a failed job is an uncaught exception as well as a rejection.
    { langPath, gzip, cacheMethod: 'none', errorHandler: logger.error },
    { debug_file: devNull },
  );
}

/** Returns the shared worker. After a failed start, the next call starts another. */
function getOcrWorker() {
  workerPromise ??= createOcrWorker().catch((error) => {
    workerPromise = undefined;
    throw error;
  });
  return workerPromise;
}

/** Ends the worker thread, which otherwise keeps the process alive. */
export async function terminateOcrWorker() {
  const worker = await workerPromise;
  workerPromise = undefined;
  await worker?.terminate();
}

/** Returns Tesseract's lines for the photo rotated clockwise, or no lines after `timeoutMs`. */
async function recognizeLines(imageBytes, { rotationDegrees, timeoutMs }) {
  const ocrImage = await sharp(imageBytes)
    .rotate(rotationDegrees, { background: 'gray' })
    .resize(OCR_SIZE_PX, OCR_SIZE_PX, { fit: 'inside' })
    .toColorspace('b-w')
    .png({ compressionLevel: 1 })
    .toBuffer();

  const worker = await getOcrWorker();
  const options = { tessedit_pageseg_mode: PSM.SPARSE_TEXT };
  const recognition = worker.recognize(ocrImage, options, { text: false, blocks: true });
  const result = await pTimeout(recognition, { milliseconds: timeoutMs, fallback: () => null });
  if (!result) {
    logger.warn(`OCR exceeded timeoutMs=${timeoutMs}; terminating the worker`);
    await terminateOcrWorker();
    return [];
  }
  return result.data.blocks.flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
}

/**
 * Returns the text lines of a photo in reading order, each an array of `{ text, confidence }`
 * words with a confidence from 0 to 100. Skewed text is straightened and read a second time.
 * `timeoutMs` applies to each pass. The first call starts a worker that later calls reuse.
 */
export async function recognizeText(imageBytes, timeoutMs = OCR_TIMEOUT_MS) {
  let lines = await recognizeLines(imageBytes, { rotationDegrees: 0, timeoutMs });

  const skewDegrees = estimateSkewDegrees(lines);
  if (Math.abs(skewDegrees) >= MIN_SKEW_DEGREES) {
    const deskewedLines = await recognizeLines(imageBytes, {
      rotationDegrees: -skewDegrees,
      timeoutMs,
    });
    if (computeLegibilityScore(deskewedLines) >= computeLegibilityScore(lines)) {
      lines = deskewedLines;
    }
  }
  return lines.map((line) => line.words.map(({ text, confidence }) => ({ text, confidence })));
}
