/** Noise rarely produces four letters in a row at this confidence, and skewed text still does. */
const LEGIBLE_WORD_PATTERN = /[a-z]{4}/i;
const MIN_LEGIBLE_CONFIDENCE = 25;

function isLegible({ text, confidence }) {
  return confidence >= MIN_LEGIBLE_CONFIDENCE && LEGIBLE_WORD_PATTERN.test(text);
}

/** Uses the symbol boxes, because in sparse mode `line.baseline` is nearly level at any skew. */
function getLineAngleDegrees(line) {
  const boxes = line.words.flatMap((word) => word.symbols).map((symbol) => symbol.bbox);
  const [firstBox, lastBox] = [boxes[0], boxes.at(-1)];
  return (Math.atan2(lastBox.y1 - firstBox.y1, lastBox.x1 - firstBox.x1) * 180) / Math.PI;
}

/** Returns the median clockwise angle of Tesseract's legible `lines`, or 0 if there are none. */
export function estimateSkewDegrees(lines) {
  const angles = lines
    .filter(isLegible)
    .map(getLineAngleDegrees)
    .sort((first, second) => first - second);
  return angles[Math.floor(angles.length / 2)] ?? 0;
}

/** Returns the number of characters in legible words, weighted by confidence. */
export function computeLegibilityScore(lines) {
  return lines
    .flatMap((line) => line.words)
    .filter(isLegible)
    .reduce((score, word) => score + word.text.length * word.confidence, 0);
}
