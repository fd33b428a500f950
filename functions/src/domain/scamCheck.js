import { CURRENCY_AMOUNT_RULES, PAYMENT_SERVICE_RULE } from './moneyRules.js';
import { buildPattern, findRuleMatch, matchAny } from './textRules.js';

const ENTRY_CODE_CONTEXT =
  /\b(?:gate|door|building|lobby|garage|lock ?box|locker|keypad|buzzer|zip)\b/i;

const VERIFICATION_CODE_RULES = [
  {
    pattern: buildPattern`\b${matchAny(`verification, verify, authentication, one[ -]time, 2fa, sms,
      (?:sign|log)[ -]?in`)} (?:code|pin|number|passcode|password|link)s?\b`,
  },
  { pattern: /\b(?:google voice|otp|your password)\b/ },
  {
    pattern: buildPattern`\b${matchAny(`(?:\\d|four|six|eight)[ -]digits? (?:code|number|pin),
      (?:security|confirmation) code,
      (?:send|text|tell|give|read|share|forward)(?: me| us)?(?: back)? (?:the|that|your) code,
      (?:sent|send|sending|texted|text|emailed)(?: you)? an? code, (?:get|got|receive|received) a code,
      code (?:that )?(?:i|we|you|they)(?: just)? (?:sent|texted|got|get|received?)`)}\b`,
    notNear: ENTRY_CODE_CONTEXT,
  },
];

const MONEY_REQUEST =
  matchAny(`gift ?cards?, (?:credit|debit|prepaid) card, card (?:number|details),
  bank (?:account|details), routing number, money order, cashier'?s check, crypto, gas money,
  (?:send|wire|transfer|bring|lend|need)(?: me| us)?(?: the| some)? (?:money|cash|funds|payment),
  (?:shipping|delivery|courier|holding|re-?homing|small|insurance) (?:fee|cost|charge)s?,
  (?:a|small|refundable) deposit, pay (?:me|us|first|up ?front|in advance), cash only,
  (?:pay|cover|reimburse)(?: me)?(?: for)?(?: the| my)? (?:shipping|postage|delivery|courier|movers?|gas)`);
const REFUSAL =
  /(?:\b(?:no|not|never|dont)|n't)(?: (?:need|have|want|take|accept|to|for|an?|any)){0,3} $/i;

const MONEY_RULES = [
  ...CURRENCY_AMOUNT_RULES,
  { ...PAYMENT_SERVICE_RULE, notPrecededBy: REFUSAL },
  { pattern: buildPattern`\b${MONEY_REQUEST}\b`, notPrecededBy: REFUSAL },
];

const SCAM_RULES = [
  ...VERIFICATION_CODE_RULES.map((rule) => ({ ...rule, result: { kind: 'verificationCode' } })),
  ...MONEY_RULES.map((rule) => ({ ...rule, result: { kind: 'money' } })),
];

/** Returns `{ kind }` when the chat message `text` asks for `money` or a `verificationCode`, or null. */
export function findScamSignal(text) {
  const match = findRuleMatch(text, SCAM_RULES);
  return match && { kind: match.kind };
}
