import { ANONYMOUS_NAME } from '@porchling/functions/domain/anonymousName';

const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

/** Joins the truthy `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns `text`, which may be null, with no-break spaces. */
export function preventLineBreaks(text) {
  return text?.replaceAll(' ', '\u00a0');
}

/** Returns "1 item" or "2 items". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Returns "2nd" for 2 and "11th" for 11. Hermes has no `Intl.PluralRules`. */
export function formatOrdinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!isTeen && ORDINAL_SUFFIXES[number % 10]) || 'th'}`;
}

/** Returns `firstName`, or the anonymous name when it is null because the account was deleted. */
export function formatFirstName(firstName) {
  return firstName ?? ANONYMOUS_NAME;
}

/** Like `formatFirstName`, for a name that does not start a sentence. */
export function formatInlineFirstName(firstName) {
  return firstName ?? ANONYMOUS_NAME.toLowerCase();
}
