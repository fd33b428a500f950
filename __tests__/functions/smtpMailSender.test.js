import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../../dev/emulators/emulatorSettings.mjs';
import { createSmtpMailSender } from '../../functions/src/accounts/smtpMailSender.js';

/** Sends one message to a loopback SMTP server that runs `handlers`. */
async function sendToLocalServer(handlers) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...handlers,
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  const mailSender = createSmtpMailSender({
    smtpUrl: `smtp://${LOOPBACK_HOST}:${listener.address().port}`,
    fromAddress: 'Porchling <hello@porchling.example>',
  });
  try {
    await mailSender.send({ to: 'maya@example.com', subject: 'Code', text: '01234567' });
  } finally {
    await new Promise((resolve) => smtpServer.close(resolve));
  }
}

test('send delivers the message from the configured address', async () => {
  let rawMessage;

  await sendToLocalServer({
    async onData(stream, _session, callback) {
      rawMessage = await readText(stream);
      callback();
    },
  });

  expect(rawMessage.split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Porchling <hello@porchling.example>',
      'To: maya@example.com',
      '01234567',
    ]),
  );
});

test('send rejects when the server refuses the recipient', async () => {
  const delivery = sendToLocalServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('unknown mailbox')),
  });

  await expect(delivery).rejects.toMatchObject({ responseCode: 550 });
});
