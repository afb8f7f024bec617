import { sql, type SqlBool } from 'kysely';
import { discoverable } from '../access';
import { cardFields } from '../items';
import { matchesSearch } from './condition';
import { parseSearch, type PlacedFilters } from './language/parse';
import type { Match, Position } from './planning/read-slice';
import type { Seeker } from './readings';

/** What is left when the ranked search fails: titles that hold the text, newest first. */
export function findLimited(
  { db, now, viewerId }: Seeker,
  { query = '', ...filters }: PlacedFilters,
  { after, wanted }: { after: Position | undefined; wanted: number },
): Promise<Match[]> {
  return db
    .selectFrom('items')
    .select(cardFields(viewerId))
    .select([sql<boolean>`true`.as('in_title'), sql<number>`0`.as('distance')])
    .where(discoverable(viewerId))
    .where(matchesSearch(parseSearch(filters), now))
    .where('title', 'ilike', `%${query.replace(/[\\%_]/g, '\\$&')}%`)
    .$if(!!after, (rest) =>
      rest.where(sql<SqlBool>`(created_at, id) < (${after?.created_at}, ${after?.id})`),
    )
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(wanted)
    .execute();
}
