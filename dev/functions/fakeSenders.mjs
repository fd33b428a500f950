/** Returns a push sender that passes each `{ token, platform, title, body, data }` to `onSend`. */
export function createFakePushSender(onSend) {
  return {
    async send(push) {
      onSend(push);
      return { isTokenValid: true };
    },
  };
}

/** Returns a mail sender that passes each `{ to, subject, text, html }` to `onSend`. */
export function createFakeMailSender(onSend) {
  return {
    async send(email) {
      onSend(email);
    },
  };
}
