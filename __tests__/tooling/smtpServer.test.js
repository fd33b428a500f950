import { SERVER_SETTINGS } from '../../dev/emulators/emulatorSettings.mjs';
import { startSmtpServer } from '../../dev/emulators/smtpServer.mjs';
import { createSmtpMailSender } from '../../functions/src/accounts/smtpMailSender.js';
import { renderSignInEmail } from '../../functions/src/web/signInEmail.js';

/** Sends `message` with the production sender and returns what a local server received. */
async function deliverEmail(message) {
  const receivedEmails = [];
  const server = await startSmtpServer({ port: 0, onEmail: (email) => receivedEmails.push(email) });
  try {
    const mailSender = createSmtpMailSender({
      smtpUrl: `smtp://127.0.0.1:${server.port}`,
      fromAddress: 'hello@porchling.example',
    });
    await mailSender.send(message);
    return receivedEmails;
  } finally {
    await server.stopServer();
  }
}

test('the SMTP server extracts the code of a sign-in email to an address with digits', async () => {
  const email = '87654321@example.com';
  const content = renderSignInEmail({ settings: SERVER_SETTINGS, email, code: '01234567' });

  const receivedEmails = await deliverEmail({ to: email, ...content });

  expect(receivedEmails).toMatchObject([{ to: email, subject: content.subject, code: '01234567' }]);
});

test('the SMTP server reports a null code for an email without a sign-in link', async () => {
  const receivedEmails = await deliverEmail({ to: 'ana@example.com', subject: 'Hi', text: 'Hi' });

  expect(receivedEmails).toMatchObject([{ code: null }]);
});
