import { expect, test } from 'vitest';
import { contactDetailIn } from './contact-details';

test.each([
  ['Text 07700 900123', 'phone number'],
  ['07700900123', 'phone number'],
  ['+44 (0) 7700 900-123', 'phone number'],
  ['(0113) 496 0123', 'phone number'],
  ['Collect from LS6 1AA', 'full postcode'],
  ['ls61aa', 'full postcode'],
  ['Near SW1A 1AA.', 'full postcode'],
  ['Collect from LS6', null],
  ['LS6 3pm', null],
  ['ISBN 978-0-7232-4770-8', null],
  ['0-3 3-6 6-9 9-12 months', null],
  ['Model ZX9 2AB', null],
])('%s holds %s', (text, detail) => {
  expect(contactDetailIn(text)).toBe(detail);
});
