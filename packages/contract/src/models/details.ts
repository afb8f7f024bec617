import { oldestAge } from '../rules/ages';
import { conditions, shoeSizes } from '../rules/details';
import * as s from '../schema';

export const ageInMonths = s.integer(0, oldestAge);

export const shoeSize = s.where(
  s.number(0, 13.5),
  (size) => shoeSizes.includes(size),
  'Choose a whole or half shoe size',
);

export const condition = s.oneOf(conditions);

const ageRange = s.where(
  s.object({ from: ageInMonths, to: ageInMonths }),
  ({ from, to }) => from <= to,
  'Put the younger age first',
);

/** What a giver may add to a listing. Null is "not said", and clears what was said. */
export const listingDetails = {
  /** In months. Left out of a new listing, it is read from the title. */
  age: s.nullable(ageRange),
  shoe_size: s.nullable(shoeSize),
  condition: s.nullable(condition),
  can_drop_off: s.boolean(),
};
