import { captureException, init } from '@sentry/react-native';

import { createSentryCrashReporter } from '../../../api/sentryCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://publickey@sentry.example/1';

function getSentryOptions() {
  createSentryCrashReporter({ dsn: DSN });
  return init.mock.lastCall[0];
}

function getSentMessage(value) {
  const event = getSentryOptions().beforeSend({ exception: { values: [{ value }] } });
  return event.exception.values[0].value;
}

test('Sentry starts with the DSN and records no breadcrumbs or default personal data', () => {
  expect(getSentryOptions()).toMatchObject({ dsn: DSN, maxBreadcrumbs: 0, sendDefaultPii: false });
});

test('captureException passes only the error to Sentry', () => {
  const error = new Error('render failed');

  createSentryCrashReporter({ dsn: DSN }).captureException(error, { tags: { note: 'Hello' } });

  expect(captureException.mock.lastCall).toEqual([error]);
});

test.each([
  ['no user for maya.lee+kids@example.com', 'no user for [email]'],
  ['no route for /sign-in?email=maya%40example.com&code=12345678', 'no route for [email]'],
  ['cannot open porchling://sign-in?code=12345678', 'cannot open [url]'],
  ['GET https://porchling.example/s/Ab3dEf9h failed', 'GET [url] failed'],
  ['cannot read file:///data/user/0/photo.jpg', 'cannot read [url]'],
  ['no tile for 45.523064,-122.676483', 'no tile for [coordinate],[coordinate]'],
  ['lat=45.5 lng=-122.68.', 'lat=[coordinate] lng=[coordinate].'],
  ['code 12345678 expired', 'code [code] expired'],
  ['code 1234 5678 expired', 'code [code] expired'],
  ['invalid note "We love "Frozen"\nso much" in request', 'invalid note [text] in request'],
  ["invalid value 'Maya's boots' for title", 'invalid value [text] for title'],
  ['unhandled action {"params":{"firstName":"Maya"}}', 'unhandled action {[text]}}'],
  ['cannot locate 418 Alder Street, Apt 2, Portland', '[message with contact details]'],
  ['cannot dial 503-555-0142', '[message with contact details]'],
])('the error message %j is sent as %j', (message, expectedMessage) => {
  expect(getSentMessage(message)).toBe(expectedMessage);
});

test.each([
  "Cannot read property 'title' of undefined",
  "Property 'journey' doesn't exist",
  'media POST returned status 503',
  'FIRESTORE (12.19.0) INTERNAL ASSERTION FAILED',
])('the error message %j is sent unchanged', (message) => {
  expect(getSentMessage(message)).toBe(message);
});

test('the message of an event without an exception is redacted', () => {
  const event = getSentryOptions().beforeSend({ message: 'no user for maya@example.com' });

  expect(event).toEqual({ message: 'no user for [email]' });
});

test('free-form fields are dropped and diagnostic fields are kept', () => {
  const diagnosticFields = {
    release: 'app.porchling@1.0.0',
    contexts: { os: { name: 'iOS' } },
    exception: {
      values: [{ type: 'Error', value: 'failed', stacktrace: { frames: [{ lineno: 1 }] } }],
    },
  };

  const event = getSentryOptions().beforeSend({
    ...diagnosticFields,
    user: { email: 'maya@example.com' },
    request: { url: 'https://porchling.example/sign-in?code=12345678' },
    extra: { __serialized__: { note: 'We would love these' } },
    logentry: { params: ['Maya'] },
    breadcrumbs: [{ message: '418 Alder Street' }],
  });

  expect(event).toEqual(diagnosticFields);
});
