const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const HORIZONTAL_SPACE = /[^\S\n]+/g;
// Controls, soft hyphen, zero-width spaces, bidirectional marks and blank filler characters.
const INVISIBLE_CHARACTERS =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0\ufffc]/g;
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
// Emoji sequences, Persian and Indic scripts need joiners, but never after a Latin character.
const STRAY_JOINERS = /(^|[\s!-\u036f])[\u200c\u200d]+/g;
// `String.normalize` sorts a run of combining marks in quadratic time, so runs are cut to 8.
const LONG_MARK_RUNS = /([\p{M}\uff9e\uff9f]{8})[\p{M}\uff9e\uff9f]+/gu;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;
const FULL_WIDTH_ALPHANUMERICS = /[０-９Ａ-Ｚａ-ｚ]/g;
const FULL_WIDTH_FORMS = /[！-～]/g;
const CJK_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const DECORATIONS = /[\p{Default_Ignorable_Code_Point}™®©]/gu;
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

function convertToHalfWidth(character) {
  return character.normalize('NFKC');
}

function normalizePunctuation(text) {
  return text
    .replace(FULL_WIDTH_FORMS, convertToHalfWidth)
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"');
}

/**
 * Returns `text` as it is stored: trimmed, in NFC, with single spaces, straight quotes and no
 * invisible characters. Line breaks become spaces unless `isMultiline`. Text with CJK characters
 * keeps its punctuation, which is full-width by convention.
 */
export function normalizeUserText(text, { isMultiline = false } = {}) {
  const punctuatedText = CJK_CHARACTER.test(text) ? text : normalizePunctuation(text);
  const normalizedText = punctuatedText
    .replace(SURROGATES, '$1')
    .replace(LINE_BREAKS, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(FULL_WIDTH_ALPHANUMERICS, convertToHalfWidth)
    .replace(STRAY_JOINERS, '$1')
    .replace(isMultiline ? HORIZONTAL_SPACE : /\s+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .replace(LONG_MARK_RUNS, '$1')
    .trim()
    .normalize('NFC');

  return VISIBLE_CHARACTER.test(normalizedText) ? normalizedText : '';
}

/**
 * Returns `text` as the checks read it: also without diacritics, styled letters, trademark signs
 * and typographic dashes. Case is kept, so that a match can be quoted to its author.
 */
export function foldText(text) {
  const decomposedText = text
    .replace(DECORATIONS, '')
    .replace(/[`´ʼ′]/g, "'")
    .replace(LONG_MARK_RUNS, '$1')
    .normalize('NFKD')
    .replace(LATIN_DIACRITICS, '')
    .replace(DASHES, '-');
  return normalizePunctuation(normalizeUserText(decomposedText, { isMultiline: true }));
}
