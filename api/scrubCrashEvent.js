import { findContactInfo } from '@porchling/functions/domain/contactCheck';

const REDACTED_MESSAGE = '[message with contact details]';

const REDACTION_RULES = [
  // Libraries quote the value that they reject, which may be typed text. The quoted property name
  // of a TypeError is source code, and is kept.
  { pattern: /"[\s\S]*"|(?<!\w|property )'[\s\S]*'/gi, placeholder: '[text]' },
  { pattern: /(?<!\S)\S*:\/\/\S*/g, placeholder: '[url]' },
  { pattern: /(?<!\S)\S+(?:@|%40)\S+/g, placeholder: '[email]' },
  { pattern: /-?(?<![\d.])\d{1,3}\.\d+(?!\.?\d)/g, placeholder: '[coordinate]' },
  { pattern: /\b\d{4}[ -]?\d{4}\b/g, placeholder: '[code]' },
];

function redactMessage(message) {
  if (!message) return message;
  const redactedMessage = REDACTION_RULES.reduce(
    (text, { pattern, placeholder }) => text.replace(pattern, placeholder),
    message,
  );
  // The end of an address (unit, city, ZIP code) cannot be located, so the whole message is dropped.
  return findContactInfo(redactedMessage) ? REDACTED_MESSAGE : redactedMessage;
}

/** Returns a copy of the Sentry `event` with no free-form field and with its messages redacted. */
export function scrubCrashEvent(event) {
  const { breadcrumbs, extra, logentry, request, user, message, exception, ...otherFields } = event;
  return {
    ...otherFields,
    message: redactMessage(message),
    exception: exception && {
      values: exception.values.map((entry) => ({ ...entry, value: redactMessage(entry.value) })),
    },
  };
}
