import * as fc from 'fast-check';

import { CALLABLES } from '../../dev/emulators/callables.mjs';
import { ignoreRefusal } from '../support/callOutcomes.js';
import { createAccount, createMember, expectErrorCode, guest } from '../support/serverBackend.js';
import { MUTATION_BUILDERS, QUERY_BUILDERS } from '../support/validCalls.js';

// OCR takes seconds to start, and receives no part of a payload.
jest.mock('../../functions/src/suggestions/analyzePhoto.js', () => ({ analyzePhoto: () => ({}) }));

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const CALL_BUILDERS = { ...MUTATION_BUILDERS, ...QUERY_BUILDERS };

const MALFORMED_VALUES = [
  ...[undefined, null, true, {}, [], [null], [[]], { length: 1 }, { toString: null }],
  ...[0, -0, -1, 0.5, 90, -180, 2 ** 53 - 1, 1 - 2 ** 53, 1e308, 5e-324, NaN, Infinity],
  ...['', ' ', '.', '..', '/', 'a/b', '__id__', '__proto__', 'constructor', '\0', '\ud800'],
  ...['0:a', '9999999999999:a', '99999999999999999:a', '1:__id__', '0000000000000_-'],
];

const OVERSIZED_VALUES = [
  'a'.repeat(1_000_000),
  `a${'\u0301\u0316'.repeat(500_000)}`,
  Array(1_000_000).fill(0),
];

const fragmentArbitrary = fc.oneof(
  fc.constantFrom('\ud83e', '\udc00', '\0', '/', ':', '_', '\n', '\u202e', '𠮷', '🧸', '(', '\\'),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

/** Returns `text` with a repeated fragment inserted, and possibly with its end removed. */
function createEditedTextArbitrary(text) {
  return fc
    .tuple(fc.nat(text.length), fragmentArbitrary, fc.constantFrom(1, 1, 20), fc.boolean())
    .map(
      ([index, fragment, count, isTruncated]) =>
        text.slice(0, index) + fragment.repeat(count) + (isTruncated ? '' : text.slice(index)),
    );
}

/** Returns any JSON value, or `payload` with one field changed. */
function createPayloadArbitrary(payload) {
  const nearValidArbitraries = Object.entries(payload).map(([fieldName, validValue]) =>
    (typeof validValue === 'string' ? createEditedTextArbitrary(validValue) : fc.jsonValue()).map(
      (value) => ({ ...payload, [fieldName]: value }),
    ),
  );
  return fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), ...nearValidArbitraries);
}

function substituteEachField(payload, values) {
  return Object.keys(payload).flatMap((fieldName) =>
    values.map((value) => ({ ...payload, [fieldName]: value })),
  );
}

test('every callable has a valid call, as a mutation or as a query', () => {
  expect(Object.keys(CALL_BUILDERS).sort()).toEqual(Object.keys(CALLABLES).sort());
});

describe.each(Object.keys(CALL_BUILDERS))('%s', (name) => {
  let validCall;
  const sendPayload = (payload, caller = validCall.caller) =>
    caller.callFunction(name, payload, { now: validCall.now ?? new Date() });

  // Only the last test can change the state that the valid call needs.
  beforeAll(async () => {
    validCall = await CALL_BUILDERS[name]();
  });

  test('refuses an oversized value in each field', async () => {
    for (const payload of substituteEachField(validCall.payload, OVERSIZED_VALUES)) {
      await expectErrorCode(sendPayload(payload), 'invalid-payload');
    }
    for (const value of OVERSIZED_VALUES) {
      await expectErrorCode(sendPayload(value), 'invalid-payload');
    }
  });

  test('passes no lone surrogate to its handler', () => {
    const parsedTexts = Object.entries(validCall.payload)
      .map(([fieldName, value]) => ({ ...validCall.payload, [fieldName]: `${value}\ud83e` }))
      .flatMap((payload) => Object.values(CALLABLES[name].schema.safeParse(payload).data ?? {}));

    expect(parsedTexts.filter((text) => !String(text).isWellFormed())).toEqual([]);
  });

  test('answers any payload from any caller with a result or a coded refusal', async () => {
    const { payload: validPayload } = validCall;
    const examples = substituteEachField(validPayload, MALFORMED_VALUES).map((value) => [value]);
    const property = fc.asyncProperty(createPayloadArbitrary(validPayload), (payload) =>
      ignoreRefusal(sendPayload(payload)),
    );

    await fc.assert(property, { seed: SEED, examples, numRuns: examples.length + 30 });
    for (const caller of [guest, await createAccount(), await createMember()]) {
      await expect(ignoreRefusal(sendPayload(validPayload, caller))).resolves.toBeUndefined();
    }
  });
});
