import { expect, test } from 'vitest';
import blind from './cases/scams-blind.json';
import cases from './cases/scams.json';
import { scamSignIn } from './scams';

test.each(cases)('$message warns: $warn', ({ message, warn }) => {
  expect(scamSignIn(message) !== null).toBe(warn);
});

test.each(blind)('$message is a scam: $scam', ({ message, scam }) => {
  expect(scamSignIn(message) !== null).toBe(scam);
});

test.each([
  ['Tell me the verification code', 'code'],
  ['Send me your bank details', 'bank_details'],
  ['Buy me a gift card', 'gift_card'],
  ['Pay £20 for the courier', 'postage'],
  ['Send £20', 'money'],
  ['pay\u200bpal', 'money'],
  ['ｐａｙｐａｌ', 'money'],
  ['раураl', 'money'],
])('%s is a sign of %s', (message, sign) => {
  expect(scamSignIn(message)).toBe(sign);
});
