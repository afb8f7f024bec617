import { randomUUID } from 'node:crypto';
import { getDistrict, readAge } from '@hand-me-down/contract';
import type { Insertable } from 'kysely';
import type { World } from '../../../../test/world';
import type { Tables } from '../../../db/tables';

export type Listing = Partial<Insertable<Tables['items']>> & { title: string };

/** Straight into the table, as a bulk load would: no photos to upload, and no limit of 50. */
export async function insertListings(world: World, ownerId: string, listings: Listing[]) {
  const rows = listings.map(({ district_code, ...listing }) => {
    const { code, lat, lng } = getDistrict(district_code ?? 'LS6');
    const age = readAge(listing.title);
    return {
      id: randomUUID(),
      owner_id: ownerId,
      photo_paths: ['photo.jpg'],
      district_code: code,
      lat,
      lng,
      age_from: age?.from ?? null,
      age_to: age?.to ?? null,
      created_at: new Date(),
      updated_at: new Date(),
      ...listing,
    };
  });
  await world.context.db.insertInto('items').values(rows).execute();
  return rows;
}

export const removeListings = (world: World) =>
  world.sql(`UPDATE items SET status = 'given' WHERE status IN ('available', 'reserved')`);

export const titlesOf = ({ items }: { items: { title: string }[] }) =>
  items.map(({ title }) => title);
