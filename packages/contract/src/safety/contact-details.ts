import { findDistrict } from '../rules/districts';

const PHONE = /(?<![\d-])(?:\+ ?44 ?(?:\(0\) ?|0)?|0044 ?|0)[12378](?:[ .)-]{0,2}\d){9}(?!\d)/;

/** The last two letters of a postcode are never C, I, K, M, O or V, which rules out "5cm" and "3pm". */
const POSTCODE = /\b([a-z]{1,2}\d[a-z\d]?) {0,2}\d[abd-hjlnp-uw-z]{2}\b/gi;

/** What a text gives away that is better kept for a private chat. */
export function contactDetailIn(text: string): 'phone number' | 'full postcode' | null {
  if (PHONE.test(text)) return 'phone number';
  const outwardCodes = Array.from(text.matchAll(POSTCODE), ([, outward = '']) => outward);
  return outwardCodes.some((code) => findDistrict(code)) ? 'full postcode' : null;
}
