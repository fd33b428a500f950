import { findContactInfo } from './contactCheck.js';
import { foldText } from './textNormalization.js';
import { listTextVariants } from './textVariants.js';

const PICKUP_SPOT_PLACEHOLDER = '[pickup spot removed]';
/** A noncharacter that stands for the placeholder, whose words a later phrase could match. */
const PICKUP_SPOT_MARKER = '\ufdd0';
const NUMBER_PLACEHOLDER = '[number removed]';
const CONTACT_PLACEHOLDERS = {
  address: '[address removed]',
  email: '[email removed]',
  phone: '[phone number removed]',
};

const WORD_CHARACTERS = String.raw`\p{L}\p{N}`;
const WORDS = new RegExp(`[${WORD_CHARACTERS}]+`, 'gu');
const CLAUSE_SEPARATORS = /[,.;!?\n]/;
// A house number, ZIP or gate code is private even without the words around it.
const LONG_NUMBERS = /\d{3,}/g;

function splitWords(text) {
  return text.match(WORDS) ?? [];
}

/** Replaces each occurrence of the words of `phrase`, whatever their case and punctuation. */
function redactPhrase(text, phrase) {
  const words = splitWords(phrase);
  if (words.length === 0) return text;
  const source = words.join(`[^${WORD_CHARACTERS}]{0,3}`);
  return text.replace(
    new RegExp(`(^|[^a-z0-9])${source}(?![a-z0-9])`, 'giu'),
    `$1${PICKUP_SPOT_MARKER}`,
  );
}

function redactContactInfo(text) {
  const match = findContactInfo(text);
  if (!match) return text;
  const { kind, matchedText } = match;
  const matchedVariant = listTextVariants(text).find((variant) => variant.includes(matchedText));
  return redactContactInfo(matchedVariant.replaceAll(matchedText, CONTACT_PLACEHOLDERS[kind]));
}

/** Returns the parts of `text` that identify it: clauses of several words, and long numbers. */
function splitFragments(text) {
  const clauses = text.split(CLAUSE_SEPARATORS).filter((clause) => splitWords(clause).length > 1);
  return [...clauses, ...(text.match(LONG_NUMBERS) ?? [])];
}

/**
 * Returns `text` without the pickup spot and note of `thread`, which may be null. Every street
 * address, email and phone number is replaced too, because the spot may already be erased from the
 * thread, and so is every long number if it is. Text with nothing to replace is returned unchanged.
 */
export function redactPrivateDetails(text, thread) {
  const foldedText = foldText(text);
  const pickupTexts = [thread?.pickupSpot, thread?.pickupNote].filter(Boolean).map(foldText);
  // Fragments come last: without its house number, the rest of an address would not be detected.
  const partlyRedactedText = redactContactInfo(pickupTexts.reduce(redactPhrase, foldedText));
  const redactedText =
    thread?.pickupSpot === null
      ? partlyRedactedText.replace(LONG_NUMBERS, NUMBER_PLACEHOLDER)
      : pickupTexts.flatMap(splitFragments).reduce(redactPhrase, partlyRedactedText);
  if (redactedText === foldedText) return text;
  return redactedText.replaceAll(PICKUP_SPOT_MARKER, PICKUP_SPOT_PLACEHOLDER);
}
