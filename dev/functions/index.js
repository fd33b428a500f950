const { createSmtpMailSender } = require('../../functions/src/accounts/smtpMailSender.js');
const { createFunctions } = require('../../functions/src/createFunctions.js');
const { connectAdminServices } = require('../emulators/adminServices.mjs');
const { LOOPBACK_HOST, PORTS, SERVER_SETTINGS } = require('../emulators/emulatorSettings.mjs');
const { appendToOutbox } = require('../emulators/outbox.cjs');
const { createFakePushSender } = require('./fakeSenders.mjs');

module.exports = createFunctions({
  createAdapters: () => ({
    ...connectAdminServices(),
    settings: SERVER_SETTINGS,
    mailSender: createSmtpMailSender({
      smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
      fromAddress: 'Porchling <hello@porchling.example>',
    }),
    pushSender: createFakePushSender((push) => appendToOutbox('pushes', push)),
  }),
});
