import type { ItemCard, Page, PageQuery, ParentCard } from '@hand-me-down/contract';
import { mapPage, pagedStatement } from '../../db/paging';
import { only, statement } from '../../db/statement';
import type { Db } from '../../db/tables';
import {
  discoverable,
  givenCount,
  itemIsLive,
  parentNotFound,
  parentVisible,
  type Viewer,
} from '../access';
import { cardFields, toItemCard } from '../items';
import { thanksJson } from './thanks';

const viewing = { viewer: 'uuid', id: 'uuid' } as const;

const visibleCard = statement(viewing, (db, { viewer, id }) =>
  db
    .selectFrom('profiles')
    .select([
      'id',
      'display_name',
      'avatar_path',
      'created_at as joined_at',
      givenCount(id).as('given_count'),
      thanksJson(viewer, id).as('thanks'),
    ])
    .where('id', '=', id)
    .where((eb) => eb('id', '=', viewer).or(parentVisible(viewer, 'profiles.id'))),
);

export async function getParent(db: Db, viewer: Viewer, id: string): Promise<ParentCard> {
  return only(await visibleCard(db, { viewer: viewer.id, id }), parentNotFound);
}

const liveListings = pagedStatement(
  viewing,
  { latestFirst: ['created_at', 'id'] },
  (db, { viewer, id }) =>
    db
      .selectFrom('items')
      .select(cardFields(viewer))
      .where('owner_id', '=', id)
      .where(itemIsLive)
      .where(discoverable(viewer, { rowByRow: true })),
);

export async function listParentItems(
  db: Db,
  viewer: Viewer,
  id: string,
  query: PageQuery,
): Promise<Page<ItemCard>> {
  const page = await liveListings(db, { viewer: viewer.id, id }, query);
  // An empty page may mean that the parent cannot be seen, which is refused.
  if (page.items.length === 0) await getParent(db, viewer, id);
  return mapPage(page, (row) => toItemCard(row, viewer));
}
