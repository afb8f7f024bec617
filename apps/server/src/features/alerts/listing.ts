import type { CategoryId } from '@hand-me-down/contract';
import { sql, type RawBuilder } from 'kysely';
import { only, statement } from '../../db/statement';
import type { Db, Row } from '../../db/tables';

// A listing as alerts are tried against it. It is read once, and need not have been published.

export interface Listing extends Pick<Row<'items'>, 'age_from' | 'age_to'> {
  words: string[];
  category_id: CategoryId;
  lat: number;
  lng: number;
  /** The columns that a search tests, as JSON for `asItems`. */
  row: string;
}

export type Draft = Pick<
  Row<'items'>,
  | 'owner_id'
  | 'title'
  | 'description'
  | 'category_id'
  | 'age_from'
  | 'age_to'
  | 'shoe_size'
  | 'lat'
  | 'lng'
>;

/** A table of one row, named `items` so that search's conditions apply to it. */
export const asItems = (json: RawBuilder<string>): RawBuilder<unknown> =>
  sql`jsonb_populate_record(NULL::items, ${json}) AS items`;

const listingFrom = (source: RawBuilder<unknown>): RawBuilder<Listing> => sql`
  SELECT tsvector_to_array(words) AS words, category_id, age_from, age_to, lat, lng, to_json(items)::text AS row
  FROM (
    SELECT owner_id, 'available' AS status, words, category_id, age_from, age_to, shoe_size, condition,
      can_drop_off, lat, lng, created_at
    FROM ${source} OFFSET 0
  ) AS items`;

const published = statement({ id: 'uuid' }, (_, { id }) =>
  listingFrom(sql`items WHERE id = ${id} AND status = 'available'`),
);

export async function availableListing(db: Db, id: string): Promise<Listing | undefined> {
  return (await published(db, { id }))[0];
}

const unpublished = statement({ draft: 'jsonb' }, (_, { draft }) =>
  listingFrom(sql`(
    SELECT owner_id, category_id, age_from, age_to, shoe_size, condition, can_drop_off, lat, lng, created_at,
      listing_words(title, description, category_id, age_from, age_to, shoe_size) AS words
    FROM ${asItems(draft)}
  ) AS drafted`),
);

export async function draftListing(db: Db, draft: Draft): Promise<Listing> {
  return only(await unpublished(db, { draft: JSON.stringify(draft) }));
}
