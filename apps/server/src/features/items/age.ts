import { readAge, sameAge, type AgeRange } from '@hand-me-down/contract';
import type { ItemRow } from '../access';

type AgeColumns = Pick<ItemRow, 'age_from' | 'age_to'>;

export function ageOf({ age_from: from, age_to: to }: AgeColumns): AgeRange | null {
  return from === null || to === null ? null : { from, to };
}

export function ageColumns(age: AgeRange | null): AgeColumns {
  return { age_from: age?.from ?? null, age_to: age?.to ?? null };
}

/** An age that came from the title follows the title. One that was chosen or cleared stays. */
export function ageAfterEdit(item: ItemRow, title = item.title): AgeRange | null {
  const age = ageOf(item);
  return sameAge(age, readAge(item.title)) ? readAge(title) : age;
}
