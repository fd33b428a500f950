import {
  FOOTWEAR_BRANDS,
  MULTI_CATEGORY_BRANDS,
  PRODUCT_MODELS,
  SINGLE_CATEGORY_BRANDS,
} from './brandVocabulary.js';
import { createPhraseIndex, findPhraseValues, splitList } from './phraseIndex.js';
import {
  BOOK_TITLES,
  FOOTWEAR_NAMES,
  PRODUCT_NAMES,
  SKATE_NAMES,
  TITLE_ONLY_PRODUCT_NAMES,
} from './productVocabulary.js';

/** Ends the part of a title that names the item: "Stroller with rain cover" is a stroller. */
const CLAUSE_SEPARATOR_PATTERN =
  /[,;(+]|\s[-–—]\s|\bw\/|\b(?:with|for|plus|includes|including|about|by|fits)\b/i;

/** Makes the product after it a toy, as in "doll stroller". */
const TOY_MODIFIERS = new Set(['toy', 'doll', 'baby doll', 'dollhouse', 'doll house']);

const FOOTWEAR = new Set([...splitList(FOOTWEAR_NAMES), ...splitList(SKATE_NAMES)]);
const FOOTWEAR_BRAND_NAMES = new Set(splitList(FOOTWEAR_BRANDS));

/** Brands that mean shoes only in the plural, which word stems do not preserve. */
const PLURAL_FOOTWEAR_BRAND_PATTERN = /\b(?:nikes|jordans)\b/i;

function createEntries(names, properties) {
  return splitList(names).map((name) => [name, { name, ...properties }]);
}

function createCategoryEntries(namesByCategory, properties) {
  return Object.entries(namesByCategory).flatMap(([category, names]) =>
    createEntries(names, { category, ...properties }),
  );
}

const VOCABULARY_INDEX = createPhraseIndex([
  ...createCategoryEntries(PRODUCT_NAMES, { kind: 'product' }),
  ...createCategoryEntries(TITLE_ONLY_PRODUCT_NAMES, { kind: 'product', isTitleOnly: true }),
  ...createCategoryEntries(SINGLE_CATEGORY_BRANDS, { kind: 'brand' }),
  ...createEntries(MULTI_CATEGORY_BRANDS, { kind: 'brand', category: null }),
  ...createEntries(BOOK_TITLES, { kind: 'bookTitle', category: 'books' }).map(([title, entry]) => [
    title.replace(/^The /, ''),
    entry,
  ]),
  ...PRODUCT_MODELS.flatMap(({ modelNames, ...properties }) =>
    createEntries(modelNames, { kind: 'model', ...properties }),
  ),
]);

/**
 * Returns the vocabulary entries in `text`, in order, as `{ name, kind, category }`. `kind` is
 * "product" (optionally `isTitleOnly`), "model" (with `productName`), "brand" or "bookTitle".
 */
export function findVocabularyEntries(text) {
  return findPhraseValues(VOCABULARY_INDEX, text);
}

function isGarment({ kind, category, name }) {
  return kind === 'product' && category === 'clothes' && !FOOTWEAR.has(name);
}

export function hasGarmentWord(text) {
  return findVocabularyEntries(text).some(isGarment);
}

/** A footwear brand counts only without another product: a "Skechers hoodie" is not footwear. */
export function hasFootwearWord(text) {
  const entries = findVocabularyEntries(text);
  if (entries.some((entry) => FOOTWEAR.has(entry.name))) return true;
  const hasOtherProduct = entries.some(
    (entry) => isGarment(entry) || (entry.kind === 'product' && !entry.isTitleOnly),
  );
  const hasFootwearBrand =
    PLURAL_FOOTWEAR_BRAND_PATTERN.test(text) ||
    entries.some((entry) => FOOTWEAR_BRAND_NAMES.has(entry.name));
  return hasFootwearBrand && !hasOtherProduct;
}

function findClauseCategory(clause) {
  const products = findVocabularyEntries(clause).filter((entry) => entry.kind !== 'brand');
  // A common word describes a specific product ("pajamas dinosaur print") unless it names an
  // accessory of that product ("car seat cover").
  const specificProducts = products.filter(
    (product) => !product.isTitleOnly || product.category === 'other',
  );
  // The last noun of an English compound is its head: a "stroller toy" is a toy.
  const headProduct = specificProducts.at(-1) ?? products.at(-1);
  if (!headProduct) return null;
  if (headProduct.category === 'books') return 'books';
  if (headProduct.category === 'other') {
    // "Crib and mattress" is a crib.
    const [, precedingText = ''] = clause.match(/^(.*) (?:and|&) /i) ?? [];
    return findClauseCategory(precedingText) ?? 'other';
  }
  const modifier = products[products.indexOf(headProduct) - 1];
  return TOY_MODIFIERS.has(modifier?.name) ? 'toys' : headProduct.category;
}

/** Returns the category of the item that a title or query names, or null without evidence. */
export function findCategory(text) {
  const productCategory = text
    .split(CLAUSE_SEPARATOR_PATTERN)
    .map(findClauseCategory)
    .find(Boolean);
  if (productCategory) return productCategory;
  return findVocabularyEntries(text).find((entry) => entry.category)?.category ?? null;
}
