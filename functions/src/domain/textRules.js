import { findVariantMatch } from './textVariants.js';

/** Characters on each side of a match that conditions read. The bound keeps a scan linear. */
const CONTEXT_LENGTH = 60;

/** Returns the regex source that matches any of the comma-separated `alternatives`. */
export function matchAny(alternatives) {
  return `(?:${alternatives.trim().split(/,\s+/).join('|')})`;
}

/** Template tag that builds a case-insensitive RegExp from raw source and source fragments. */
export function buildPattern(strings, ...fragments) {
  return new RegExp(String.raw(strings, ...fragments), 'i');
}

/** Returns the text next to the range from `startIndex` to `endIndex` (exclusive). */
export function getMatchContext(text, startIndex, endIndex) {
  return {
    precedingText: text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex),
    followingText: text.slice(endIndex, endIndex + CONTEXT_LENGTH),
  };
}

function meetsConditions(rule, matchedText, { precedingText, followingText }) {
  const nearbyText = precedingText + matchedText + followingText;
  return (
    (rule.precededBy?.test(precedingText) ?? true) &&
    (rule.followedBy?.test(followingText) ?? true) &&
    (rule.near?.test(nearbyText) ?? true) &&
    !rule.notPrecededBy?.test(precedingText) &&
    !rule.notFollowedBy?.test(followingText) &&
    !rule.notNear?.test(nearbyText)
  );
}

function applyRules(foldedText, rules) {
  for (const rule of rules) {
    for (const match of foldedText.matchAll(new RegExp(rule.pattern, 'gi'))) {
      const [matchedText] = match;
      const context = getMatchContext(foldedText, match.index, match.index + matchedText.length);
      if (meetsConditions(rule, matchedText, context)) return { matchedText, ...rule.result };
    }
  }
  return null;
}

/**
 * Returns `{ matchedText, ...rule.result }` for the first of `rules` that matches `text`, or null.
 *
 * A rule has a case-insensitive `pattern`, whose quantifiers must all be bounded, and optional
 * RegExp conditions on the adjacent text: `precededBy` and `notPrecededBy` (anchored with `$`),
 * `followedBy` and `notFollowedBy` (anchored with `^`), `near` and `notNear`.
 */
export function findRuleMatch(text, rules) {
  return findVariantMatch(text, (variant) => applyRules(variant, rules));
}
