const WORD_ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    mtn: 'mountain',
    hts: 'heights',
    spgs: 'springs',
    bch: 'beach',
    twp: 'township',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
  }),
);

/** Splits `text` into lowercase ASCII words, without accents, punctuation or a leading "the". */
export function splitPlaceWords(text) {
  const words =
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}'`‘’ʻ]/gu, '')
      .replaceAll('&', ' and ')
      .match(/[a-z0-9]+/g) ?? [];
  return words.length > 1 && words[0] === 'the' ? words.slice(1) : words;
}

/** Returns the search key of `words`. It has no spaces, so "La Grange" equals "LaGrange". */
export function buildPlaceKey(words) {
  return words.map((word) => WORD_ABBREVIATIONS.get(word) ?? word).join('');
}
