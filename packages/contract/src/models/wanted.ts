import { categoryIds } from '../rules/categories';
import * as s from '../schema';
import { listingDetails } from './details';
import { parent } from './profile';

export const wantedPost = s.object({
  id: s.uuid(),
  title: s.string(),
  description: s.string(),
  category_id: s.oneOf(categoryIds),
  age: listingDetails.age,
  /** Only its author sees a post that is not open. */
  status: s.oneOf(['open', 'fulfilled', 'expired', 'hidden']),
  author: parent,
  is_mine: s.boolean(),
  district_code: s.string(),
  /** How far from there its author is told of matching listings. */
  radius_miles: s.number(0, 1000),
  distance_miles: s.nullable(s.integer()),
  /** Offers still on the table: all of them for its author, and for anyone else their own. */
  offer_count: s.integer(),
  created_at: s.timestamp(),
  expires_at: s.timestamp(),
});
export type WantedPost = s.Infer<typeof wantedPost>;
