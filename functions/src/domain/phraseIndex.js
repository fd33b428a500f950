import { getWordStems } from './wordStems.js';

/** Returns the entries of a comma-separated list that may span several lines. */
export function splitList(list) {
  return list.split(',').map((entry) => entry.trim().replace(/\s+/g, ' '));
}

/** Indexes `[phrase, value]` pairs by word stems. A later pair replaces one with the same stems. */
export function createPhraseIndex(entries) {
  const stemmedEntries = entries.map(([phrase, value]) => [getWordStems(phrase), value]);
  return {
    valuesByPhrase: new Map(stemmedEntries.map(([stems, value]) => [stems.join(' '), value])),
    maxWordCount: Math.max(...stemmedEntries.map(([stems]) => stems.length)),
  };
}

function readSegment({ valuesByPhrase, maxWordCount }, stems, startIndex) {
  const candidateStems = stems.slice(startIndex, startIndex + maxWordCount);
  for (let wordCount = candidateStems.length; wordCount > 0; wordCount -= 1) {
    const phrase = candidateStems.slice(0, wordCount).join(' ');
    if (valuesByPhrase.has(phrase)) return { phrase, wordCount, value: valuesByPhrase.get(phrase) };
  }
  return { phrase: stems[startIndex], wordCount: 1, value: null };
}

/**
 * Splits `stems` from left to right into `{ phrase, value }` segments, taking the longest indexed
 * phrase at each position. A word that starts no phrase is a segment whose `value` is null.
 */
export function segmentStems(phraseIndex, stems) {
  const segments = [];
  let startIndex = 0;
  while (startIndex < stems.length) {
    const segment = readSegment(phraseIndex, stems, startIndex);
    segments.push(segment);
    startIndex += segment.wordCount;
  }
  return segments;
}

/** Returns the values of the indexed phrases that occur in `text`, in order. */
export function findPhraseValues(phraseIndex, text) {
  return segmentStems(phraseIndex, getWordStems(text))
    .map((segment) => segment.value)
    .filter((value) => value !== null);
}
