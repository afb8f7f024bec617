import { Refusal } from '@hand-me-down/contract';
import { objectionableWordIn } from './objectionable';

export { objectionableWordIn };

/** Call it with any text that strangers will read, keyed by the field that shows the refusal. */
export function refuseObjectionable(fields: Record<string, string | undefined>): void {
  for (const [field, text = ''] of Object.entries(fields)) {
    const word = objectionableWordIn(text);
    if (word) {
      const message = `Other families will see this, so please leave out “${word}”`;
      throw Refusal.ofField('objectionable_text', field, message);
    }
  }
}
