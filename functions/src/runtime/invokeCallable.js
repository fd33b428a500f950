import { HttpsError } from 'firebase-functions/https';

/** Returns `payload` parsed by `schema`, or throws `invalid-argument` with a message per field. */
function parsePayload(schema, payload) {
  const result = schema.safeParse(payload ?? {});
  if (result.success) return result.data;

  const fieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[issue.path[0] ?? 'payload'] ??= issue.message;
  }
  throw new HttpsError(
    'invalid-argument',
    `payload has invalid fields: ${Object.keys(fieldErrors).join(', ')}`,
    { errorCode: 'invalid-payload', fieldErrors },
  );
}

/**
 * Authenticates, validates and runs one call.
 *
 * `context` is `{ db, auth, settings, mailSender, pushSender, now, userId, clientAddress }`.
 * `now` is a Date, and `userId` is null for a guest.
 */
export async function invokeCallable({ schema, handler, allowsGuests = false }, context, payload) {
  if (!allowsGuests && !context.userId) {
    throw new HttpsError('unauthenticated', `${handler.name} requires a signed-in user`, {
      errorCode: 'sign-in-required',
    });
  }
  return (await handler(context, parsePayload(schema, payload))) ?? {};
}
