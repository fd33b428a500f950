import { findSizeMentions } from '../domain/ageRange.js';
import { TEXT_LIMITS } from '../domain/limits.js';
import { findCategory, findVocabularyEntries, hasFootwearWord } from '../domain/productMatching.js';
import { getSizeCategory } from '../domain/titleSuggestions.js';

/** OCR reads fabric and edges as short words, so those need a higher confidence. */
const MAX_SHORT_WORD_LENGTH = 4;
const MIN_SHORT_WORD_CONFIDENCE = 75;
const MIN_LONG_WORD_CONFIDENCE = 40;

/** A warning names products and ages that the item is not: "This bag is not a toy". */
const WARNING_PATTERN = /\b(?:not|never|warning|caution|hazard|danger|away|suffocation|under \d)/i;

/** Words that confirm that a short size such as "3T" is printed on a label. */
const LABEL_WORD_PATTERN =
  /\b(?:size|ages?|months|years|newborn|youth|cotton|polyester|machine wash|tumble|made in)\b/i;

/** A label with a size and one of these words is a clothing tag, whatever its brand. */
const FABRIC_PATTERN = /\b(?:cotton|spandex|machine wash|tumble)\b/i;

/** A size needs a unit or a size word. A bare number is more often noise, a price or a date. */
const EXPLICIT_SIZE_PATTERN =
  /\d ?[a-z+]|\b(?:size|ages?|youth|nb|newborn|preemie)\b|^x?[sml] ?\(\d/i;

/** Completes a title when only the brand is legible. */
const GENERIC_PRODUCT_NAMES = {
  clothes: 'clothes',
  toys: 'toy',
  books: 'book',
  stroller: 'stroller',
  car_seat: 'car seat',
  bike: 'bike',
};

function isConfidentWord({ text, confidence }) {
  const isShort = text.replace(/\W/g, '').length <= MAX_SHORT_WORD_LENGTH;
  return confidence >= (isShort ? MIN_SHORT_WORD_CONFIDENCE : MIN_LONG_WORD_CONFIDENCE);
}

function joinWords(words) {
  return words.map((word) => word.text).join(' ');
}

function findLongestEntry(entries, kind) {
  return entries
    .filter((entry) => entry.kind === kind)
    .sort((first, second) => second.name.length - first.name.length)[0];
}

function buildTitle(entries, category) {
  const categoryEntries = entries.filter((entry) => [null, category].includes(entry.category));
  const [bookTitle, brand, model, product] = ['bookTitle', 'brand', 'model', 'product'].map(
    (kind) => findLongestEntry(categoryEntries, kind),
  );
  if (bookTitle) return bookTitle.name;

  const genericName =
    brand && hasFootwearWord(brand.name) ? 'shoes' : GENERIC_PRODUCT_NAMES[category];
  const productName = product?.name ?? model?.productName ?? genericName;
  if (!productName) return null;
  const fullName = [brand?.name, model?.name, productName].filter(Boolean).join(' ');
  const title = fullName.length <= TEXT_LIMITS.title.max ? fullName : productName;
  return title[0].toUpperCase() + title.slice(1);
}

/** Returns the size on the label, or null if it has none or, like a size chart, several. */
function findLabelSize(lines, { category, labelText }) {
  const mentions = lines
    // Dropping one uncertain word would change the size: "12 - 18 months" is not "18 months".
    .filter((words) => words.every((word) => isConfidentWord(word) || /^\D{3,}$/.test(word.text)))
    .map(joinWords)
    .filter((line) => EXPLICIT_SIZE_PATTERN.test(line))
    .flatMap((line) => findSizeMentions(line, { category, contextText: labelText }).mentions);
  const labels = new Set(mentions.map((mention) => mention.label));
  return labels.size === 1 ? mentions[0] : null;
}

/**
 * Returns `{ title, category, ageRange }` for the lines of `recognizeText`; a field without
 * evidence is null. A title holds only vocabulary names, so no other text of the photo (noise, a
 * child's name, an address) reaches a listing.
 */
export function suggestFromLabel(ocrLines) {
  const lines = ocrLines.filter((words) => !WARNING_PATTERN.test(joinWords(words)));
  const labelText = joinWords(lines.flat().filter(isConfidentWord));
  const entries = findVocabularyEntries(labelText).filter((entry) => !entry.isTitleOnly);
  const category = findCategory(entries.map((entry) => entry.name).join(' '));

  const isLabel = entries.length > 0 || LABEL_WORD_PATTERN.test(labelText);
  const size = isLabel ? findLabelSize(lines, { category, labelText }) : null;
  const sizeCategory = size && FABRIC_PATTERN.test(labelText) ? 'clothes' : getSizeCategory(size);
  return {
    title: buildTitle(entries, category),
    category: category ?? sizeCategory,
    ageRange: size?.label ?? null,
  };
}
