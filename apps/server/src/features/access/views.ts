import {
  deletedParent,
  thumbnailPath,
  type ItemBrief,
  type ItemRequest,
  type Parent,
} from '@hand-me-down/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ItemRow } from './items';

// How the things that several features embed are shown to other parents.

/** The parent whose id is in `column`, or "Deleted user" where that is null. */
export function parentJson(column: string): RawBuilder<Parent> {
  return sql`coalesce(
    (
      SELECT json_build_object(
        'id', parent.id,
        'display_name', parent.display_name,
        'avatar_path', CASE WHEN NOT parent.suspended THEN parent.avatar_path END
      )
      FROM profiles AS parent WHERE parent.id = ${sql.ref(column)}
    ),
    ${sql.lit(JSON.stringify(deletedParent))}::json
  )`;
}

/** A row of `requests`, joined to its row of `conversations`. */
export const requestJson = sql<ItemRequest>`json_build_object(
  'id', requests.id,
  'item_id', requests.item_id,
  'requester_id', requests.requester_id,
  'status', requests.status,
  'conversation_id', conversations.id,
  'created_at', to_char(requests.created_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
)`;

/** What stays of a deleted item, beside its id and title. */
export const stubFields = {
  status: 'deleted',
  description: '',
  age_from: null,
  age_to: null,
  shoe_size: null,
  condition: null,
  can_drop_off: false,
  history_confirmed: false,
  photo_paths: [] as string[],
  district_code: null,
  lat: null,
  lng: null,
  reserved_for: null,
} as const;

/** An item that its viewer may no longer see is shown as deleted, and without its title. */
export function maskUnviewable<Row extends { viewable: unknown }>(row: Row): Row {
  return row.viewable ? row : { ...row, ...stubFields, title: '' };
}

export function toItemBrief(
  item: Pick<ItemRow, 'id' | 'title' | 'status'>,
  cover: string | null | undefined,
): ItemBrief {
  return {
    id: item.id,
    title: item.title,
    status: item.status,
    thumbnail_path: cover ? thumbnailPath(cover) : null,
  };
}
