import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from './emulatorSettings.mjs';

const LINK_CODE_PATTERN = /[?&]code=(\d+)/;

async function parseEmail(messageStream) {
  const { to, subject, text, html } = await simpleParser(messageStream);
  return { to: to.text, subject, text, html, code: LINK_CODE_PATTERN.exec(text)?.[1] ?? null };
}

/**
 * Listens on loopback `port` and passes each `{ to, subject, text, html, code }` to `onEmail`.
 * `code` comes from the sign-in link, and is null without one. Returns `{ port, stopServer }`.
 */
export async function startSmtpServer({ port, onEmail }) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(messageStream, _session, callback) {
      parseEmail(messageStream)
        .then(onEmail)
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server error: ${error.message}`));

  const listener = smtpServer.listen(port, LOOPBACK_HOST);
  await once(listener, 'listening');
  return {
    port: listener.address().port,
    stopServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
