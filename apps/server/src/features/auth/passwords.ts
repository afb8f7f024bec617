import { Refusal } from '@hand-me-down/contract';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';

/** About the 10,000 commonest passwords that are long enough to be allowed otherwise. */
const commonPasswords = new Set(
  dictionary['passwords-common'].filter(({ length }) => length >= 8).slice(0, 10_000),
);

/** Keyboards differ in how they write an accented letter. */
const normalised = (password: string): string => password.normalize('NFKC');

/** Argon2id, with the library's defaults: 19 MiB and two passes. */
export async function hashNewPassword(password: string, field: string): Promise<string> {
  if (commonPasswords.has(password.toLowerCase())) {
    const message = 'That password is too easy to guess. Try three unrelated words.';
    throw Refusal.ofField('invalid_input', field, message);
  }
  return hash(normalised(password));
}

/** Takes as long without a stored hash, so that timing does not show who has an account. */
export async function isPassword(password: string, stored: string | null): Promise<boolean> {
  if (stored) return verify(stored, normalised(password));
  await hash(password);
  return false;
}
