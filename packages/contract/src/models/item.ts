import { categoryIds } from '../rules/categories';
import { itemStatuses } from '../rules/hand-over';
import * as s from '../schema';
import { listingDetails } from './details';
import { parent } from './profile';
import { itemRequest } from './request';

/** Enough to name an item in a chat. A deleted item has no picture, and may have no title. */
export const itemBrief = s.object({
  id: s.uuid(),
  title: s.string(),
  status: s.oneOf(itemStatuses),
  thumbnail_path: s.nullable(s.string()),
});
export type ItemBrief = s.Infer<typeof itemBrief>;

/** An item in a list. A deleted item has no place. */
export const itemCard = s.object({
  ...itemBrief.shape,
  category_id: s.oneOf(categoryIds),
  ...listingDetails,
  created_at: s.timestamp(),
  district_code: s.nullable(s.string()),
  lat: s.nullable(s.number(-90, 90)),
  lng: s.nullable(s.number(-180, 180)),
  distance_miles: s.nullable(s.integer()),
  is_mine: s.boolean(),
  liked: s.boolean(),
  reserved_for_me: s.boolean(),
});
export type ItemCard = s.Infer<typeof itemCard>;

/** A product safety notice. Its address is always on www.gov.uk. */
const recall = s.object({ title: s.string(), url: s.string() });
export type Recall = s.Infer<typeof recall>;

export const item = s.object({
  ...itemCard.shape,
  description: s.string(),
  photo_paths: s.array(s.string()),
  /** Whether the giver vouches for its history, as they must for a car seat. */
  history_confirmed: s.boolean(),
  /** Possible matches, latest first. */
  recalls: s.array(recall),
  owner: s.object({
    ...parent.shape,
    joined_at: s.nullable(s.timestamp()),
    given_count: s.integer(),
  }),
  /** Null for everyone but the owner and the chosen parent. */
  reserved_for: s.nullable(s.uuid()),
  my_request: s.nullable(itemRequest),
  /** Open and chosen requests. Null for everyone but the owner. */
  request_count: s.nullable(s.integer()),
  /** Its owner, who alone sees this, has been asked "Still available?". */
  needs_confirming: s.boolean(),
});
export type Item = s.Infer<typeof item>;
