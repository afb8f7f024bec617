import {
  limits,
  Refusal,
  searchedAge,
  withAge,
  withoutAge,
  type Alert,
  type Body,
} from '@hand-me-down/contract';
import type { Caller, Context } from '../../context';
import { command } from '../../db/command';
import { statement } from '../../db/statement';
import type { Db } from '../../db/tables';
import { placeFilters, type PlacedFilters } from '../search';
import { insertAlerts, searchOf, type NewAlert } from './store';

function toAlert(row: NewAlert, now: Date): Alert {
  return { id: row.id, search: searchOf(row, now), grows: row.grows, created_at: row.created_at };
}

const savedSearches = statement({ user: 'uuid' }, (db, { user }) =>
  db
    .selectFrom('alerts')
    .select(['id', 'user_id', 'wanted_id', 'filters', 'grows', 'created_at'])
    .where('user_id', '=', user)
    .where('wanted_id', 'is', null)
    .orderBy('created_at', 'desc'),
);

export async function listAlerts(db: Db, user: string, now: Date): Promise<Alert[]> {
  return (await savedSearches(db, { user })).map((row) => toAlert(row, now));
}

/** Only a filter can move, so an age in the words becomes one. */
function readyToGrow(filters: PlacedFilters): PlacedFilters {
  const age = searchedAge(filters);
  if (!age) throw Refusal.ofField('invalid_input', 'grows', 'Choose an age for it to grow from');
  return withAge({ ...filters, query: withoutAge(filters.query) }, age);
}

export function saveAlert(
  ctx: Context,
  caller: Caller,
  { id, grows = false, ...asked }: Body<'saveAlert'>,
): Promise<Alert> {
  const placed = placeFilters(caller, asked);
  const filters = grows ? readyToGrow(placed) : placed;
  return command(ctx, caller, async (tx) => {
    const saved = await listAlerts(tx.db, caller.id, tx.now);
    const repeat = saved.find((alert) => alert.id === id);
    if (repeat) return repeat;
    if (await tx.db.selectFrom('alerts').select('id').where('id', '=', id).executeTakeFirst()) {
      throw new Refusal('id_taken', 'That id is already in use');
    }
    if (saved.length >= limits.alerts) {
      const message = `You can have up to ${limits.alerts} alerts. Delete one first.`;
      throw new Refusal('alert_limit', message);
    }
    const created_at = tx.now.toISOString();
    const alert = { id, user_id: caller.id, wanted_id: null, filters, grows, created_at };
    await insertAlerts(tx.db, [alert]);
    return toAlert(alert, tx.now);
  });
}

export function deleteAlert(ctx: Context, caller: Caller, id: string): Promise<void> {
  return command(ctx, caller, async (tx) => {
    await tx.db
      .deleteFrom('alerts')
      .where('id', '=', id)
      .where('user_id', '=', caller.id)
      .where('wanted_id', 'is', null)
      .execute();
  });
}
