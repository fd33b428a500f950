import { findContactInfo } from './contactCheck.js';
import { findObscenity } from './obscenityCheck.js';
import { createTextSchema } from './textSchemas.js';

const CONTACT_LABELS = { address: 'addresses', email: 'emails', phone: 'phone numbers' };

const PUBLIC_TEXT_CHECKS = [
  {
    findMatch: findContactInfo,
    formatMessage: ({ kind, matchedText }) =>
      `Share ${CONTACT_LABELS[kind]} only in your private chat. Please remove “${matchedText}”.`,
  },
  {
    findMatch: findObscenity,
    formatMessage: ({ matchedText }) => `Let’s keep it friendly. Please remove “${matchedText}”.`,
  },
];

/** Like `createTextSchema`, for publicly visible text: no contact details or obscenities. */
export function createPublicTextSchema(limitName, { checks = [] } = {}) {
  return createTextSchema(limitName, { checks: [...checks, ...PUBLIC_TEXT_CHECKS] });
}
