import { SECOND_MS } from '../domain/durations.js';

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

/** Returns a mail sender whose `send({ to, subject, text, html })` delivers through `smtpUrl`. */
export function createSmtpMailSender({ smtpUrl, fromAddress }) {
  return {
    async send(message) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...message, from: fromAddress });
    },
  };
}
