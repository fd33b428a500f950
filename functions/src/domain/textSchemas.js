import { z } from 'zod';

import { TEXT_LIMITS } from './limits.js';
import { normalizeUserText } from './textNormalization.js';

/** Input longer than this multiple of its limit is refused without being normalized. */
const MAX_RAW_LENGTH_FACTOR = 4;

const FIELD_OPTIONS = {
  title: { requiredMessage: 'Please add a title.' },
  description: { isMultiline: true },
  ageRange: { requiredMessage: 'Please choose a size or age.' },
  requestNote: { isMultiline: true, requiredMessage: 'Please add a friendly note.' },
  firstName: { requiredMessage: 'Please add your first name.' },
  neighborhoodName: { requiredMessage: 'Please choose your neighborhood.' },
  message: { isMultiline: true },
  pickupAddress: { requiredMessage: 'Please add the pickup address.' },
  pickupNote: { isMultiline: true },
  reportComment: { isMultiline: true },
};

function applyChecks(text, checks, refinementContext) {
  for (const { findMatch, formatMessage } of checks) {
    const match = findMatch(text);
    if (match) {
      refinementContext.addIssue({ code: 'custom', message: formatMessage(match) });
      return;
    }
  }
}

/**
 * Returns a schema that normalizes text and enforces `TEXT_LIMITS[limitName]`. When the minimum is
 * 0, null and undefined parse to ''.
 *
 * Each of `checks` is `{ findMatch(text), formatMessage(match) }` and runs only on text within the
 * limits.
 */
export function createTextSchema(limitName, { checks = [] } = {}) {
  const { min, max } = TEXT_LIMITS[limitName];
  const { isMultiline = false, requiredMessage = 'Please fill this in.' } =
    FIELD_OPTIONS[limitName] ?? {};
  const tooShortMessage = `A little more, please: at least ${min} characters.`;
  const tooLongMessage = `That’s a bit long. Please keep it to ${max} characters.`;

  const rawSchema = z.string(requiredMessage).max(max * MAX_RAW_LENGTH_FACTOR, tooLongMessage);
  const lengthSchema = z
    .string()
    .min(min, { error: ({ input }) => (input === '' ? requiredMessage : tooShortMessage) })
    .max(max, tooLongMessage);

  return (min === 0 ? rawSchema.nullish() : rawSchema)
    .transform((text) => normalizeUserText(text ?? '', { isMultiline }))
    .pipe(lengthSchema)
    .pipe(z.string().superRefine((text, context) => applyChecks(text, checks, context)));
}
