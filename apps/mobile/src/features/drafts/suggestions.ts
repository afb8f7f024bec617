import { readAge, suggestCategory, suggestShoeSize, type ItemCard } from '@hand-me-down/contract';

export type Guessable = Pick<ItemCard, 'category_id' | 'age' | 'shoe_size'>;

export interface Guesses {
  title: string;
  /** Only what the parent has picked. Null is a choice too: "any". */
  chosen: Partial<Guessable>;
  /** From the item that they listed just before. */
  kept: Partial<Guessable>;
}

export type Source = 'choice' | 'title' | 'last item' | 'default';

type Settled = { [Name in keyof Guessable]: { value: Guessable[Name]; source: Source } };

const defaults: Guessable = { category_id: 'other', age: null, shoe_size: null };

/** The parent's choice stands. Failing that, the title's word does, and then the last item's. */
export function settle({ title, chosen, kept }: Guesses): Settled {
  function first<Name extends keyof Guessable>(
    name: Name,
    suggested: Guessable[Name] | null,
    last: Guessable[Name] = defaults[name],
  ): { value: Guessable[Name]; source: Source } {
    const choice = chosen[name];
    if (choice !== undefined) return { value: choice, source: 'choice' };
    if (suggested !== null) return { value: suggested, source: 'title' };
    return { value: last, source: last === defaults[name] ? 'default' : 'last item' };
  }
  const category_id = first('category_id', suggestCategory(title), kept.category_id);
  const shoe_size = first('shoe_size', suggestShoeSize(title));
  // A bag of clothes shares an age. The buggy and the wellies beside it do not.
  const samePile = category_id.value === kept.category_id && shoe_size.value === null;
  return { category_id, shoe_size, age: first('age', readAge(title), samePile ? kept.age : null) };
}
