import { joinSpacedLetters } from './disguises';
import { clausesOf, mentionsIn, oneOf, phrases } from './mentions';

export type ScamSign = 'code' | 'bank_details' | 'gift_card' | 'postage' | 'money';

/** What the recipient is told. */
export const scamWarnings: Record<ScamSign, string> = {
  code: 'Never share a code or password. Nobody here needs one from you.',
  bank_details: 'Everything here is free, so nobody needs bank or card details.',
  gift_card: 'Everything here is free. Asking for gift cards is a common scam.',
  postage: 'Everything here is free. Asking for courier or postage money is a common scam.',
  money: 'Everything here is free. Please don’t send money.',
};

const gap = (words: number): string => `(?:\\w+ ){0,${words}}`;
const tell = oneOf(
  'send, sending, tell, give, read, forward, share, text, confirm, need, enter, whats, what is, reply with',
);
// After "a" or "the", a cover is a thing.
const pay = oneOf(
  'pay, paying, (?<!\\b(?:an?|the|its|my|your) )cover, covering, transfer, transferring, reimburse, refund, chip in, contribute',
);
const carriage = oneOf(
  'courier, postage, shipping, delivery, p and p, pnp, insurance, dpd, evri, dhl, fedex, ups, royal mail, parcelforce',
);
const voucher = oneOf(
  'gift ?card, (?:gift|amazon|steam|itunes|apple|google play|e) (?:voucher|card), voucher',
);

/** The first that matches names the warning. Any sum of money has become the word "amount". */
const signs: [ScamSign, RegExp][] = [
  [
    'code',
    phrases(`(?:verification|confirmation|sign ?in|log ?in|one time|authentication|whatsapp|sms|reset) (?:code|pin|number),
      otp, (?:get|receive|got) an? ${gap(1)}digit code, ${tell} ${gap(4)}(?:digit|security) (?:code|number|pin), ${tell} ${gap(3)}(?:your (?:\\w+ )?password|(?:6|six) digit),
      code ${gap(3)}(?:texted|receive|received|(?:by|via|in a) (?:text|sms|email)|(?:to|on) your (?:phone|mobile|email|number)),
      ${tell} ${gap(3)}code ${gap(3)}(?:sent|(?:got|get|came|comes|arrives)(?! (?:there|here|home|round)\\b)),
      (?:sent|texted) you an? ${gap(2)}code`),
  ],
  [
    'bank_details',
    phrases(`sort ?code, (?:account|acc|acct) (?:number|no), (?:bank|banking|card|payment) (?:detail|info|information|number|login),
      your bank account, cvv, cvc, iban, (?:long number|digits) on ${gap(4)}card, (?:photo|picture) of your ${gap(1)}card`),
  ],
  [
    'gift_card',
    phrases(
      `(?:send|sending|buy|get|grab|pay|accept|take|need|want|purchase|exchange for|return for) ${gap(4)}${voucher}, ${voucher}s? (?:code|number|will do|would do|is fine|instead)`,
    ),
  ],
  [
    'postage',
    phrases(`${pay} ${gap(4)}${carriage}, ${carriage} (?:fee|charge|cost|money|payment),
      (?:amount|money) ${gap(1)}(?:for|towards|to cover) ${gap(2)}${carriage}, amount ${carriage},
      ${carriage} (?:is|will be|would be|comes to|needs|wants) ${gap(2)}(?:amount|paying|payment),
      (?:courier|driver|agent) ${gap(8)}(?:cash|envelope)`),
  ],
  [
    'money',
    phrases(`pay ?pal, revolut, monzo, venmo, cash ?app, western union, moneygram, bitcoin, crypto, bacs, bank transfer,
      (?:send|sending|transfer|pay|paying|lend|wire|ping|give me|bring) ${gap(3)}(?:amount|money|cash|fund|payment|fee),
      pay (?:me|first|up ?front|in advance|here|now|via|by|using|through), payment (?:link|first|up ?front),
      (?:small|refundable|holding|amount|a) deposit, (?:admin|holding|booking|release|reservation|small) fee,
      (?:want|need|asking|take|accept|charge|yours for|have it for|looking for) ${gap(2)}amount,
      amount (?:ono|up ?front|and its yours|to (?:hold|reserve|secure)|(?:for|towards) (?:petrol|fuel))`),
  ],
];

const filler =
  oneOf(`need, needs, want, have, to, for, you, a, an, any, the, me, my, your, be, is, ask, asking, about,
  worry, of, take, accept, use, send, give, share, out, pay, or, ever, anyone, going, expect, even`);
const denied = `(?<!why |if you )\\b(?:no|not|dont|never|wont|without|nothing|neednt|shouldnt|wouldnt|free) (?:${filler} ){0,6}`;
const offered = `\\b(?:ill|i will|i can|i could|id|i would|we can|can i|if i|do i|shall i|should i|let me|happy to) (?:(?:happily|gladly|need|have|to|like|pay|cover|for|give|you|the|any|a) ){0,4}`;
const retold = `\\b(?:asked (?:me|us)|wanted (?:me|us)|i had|we had) (?:to|for) ${gap(3)}`;
const NOT_ASKING = new RegExp(`(?:${denied}|${offered}|${retold})$`);
const WAIVED = /^ (?:is |are )?(?:on me|not needed|free)\b/;

/** Codes and charges that come up in any ordinary collection. */
const EVERYDAY =
  phrases(`(?:post|door|gate|entry|buzzer|locker|key ?safe|lock|qr|bar|dress|product|model) code,
  code (?:for|to) (?:the|our|my) ${gap(1)}(?:door|gate|locker|lock|key ?safe|building), rain cover,
  (?:pay|amount|cash|money) ${gap(2)}(?:parking|park|meter|bus|display), money (?:box|bank|tin|jar), cash register,
  (?:play|toy|pretend) (?:money|cash), pay (?:it forward|attention)`);

/** "Nothing to pay, only the courier" asks for the courier's fee, across a comma. */
const EXCEPTION = new RegExp(
  `(\\b(?:pay|cost|charge|free)\\b[^.!?]{0,40}?)\\b(?:only|just|except|apart from|other than) (?=(?:for )?(?:the )?${carriage})`,
  'g',
);

const KEYWORDS =
  /paypal|pay|courier|postage|shipping|delivery|bank|transfer|details|sort|code|gift|card|send|money|deposit|fee/g;

/** Digits, signs and Cyrillic letters that stand in for Latin ones. */
const standIns = new Map(
  Array.from('013457@$аеіорсух', (sign, index) => [sign, 'oieastasaeiopcyx'.charAt(index)]),
);

/** Only a telling word is rewritten, so that "LS6" and "10am" stay as they are. */
function undisguise(word: string): string {
  const plain = word.replace(/./g, (sign) => standIns.get(sign) ?? sign).replace(/[.\-_*]/g, '');
  return plain.length > 1 && /^s?$/.test(plain.replace(KEYWORDS, '')) ? plain : word;
}

function plainText(message: string): string {
  const visible = message
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .toLowerCase();
  return joinSpacedLetters(visible, (run) => undisguise(run).replace(KEYWORDS, ' $& '))
    .replace(
      /[£$€] ?\d{1,5}(?:\.\d\d)?\b|\b\d{1,5}(?:\.\d\d)? ?(?:£|(?:quid|pounds?|gbp)\b)|\b(?:fiver|tenner)\b/g,
      ' amount ',
    )
    .replace(/(?:[^\s,!?.]|\.(?=\S))+/g, undisguise)
    .replace(EXCEPTION, '$1, pay ');
}

/** What a chat message asks for that nobody should need, if anything. */
export function scamSignIn(message: string): ScamSign | null {
  const clauses = clausesOf(plainText(message)).map((clause) => clause.replace(EVERYDAY, 'thing'));
  const found = signs.find(([, pattern]) =>
    clauses
      .flatMap((clause) => mentionsIn(clause, pattern))
      .some(({ before, after }) => !NOT_ASKING.test(before) && !WAIVED.test(after)),
  );
  return found?.[0] ?? null;
}
