import { Refusal } from '@hand-me-down/contract';
import type { Db, Row } from '../../db/tables';

export const parentNotFound = (): Refusal => new Refusal('not_found', 'This parent can’t be found');

/** Anyone can be blocked or reported. With `keep`, the account lasts until the transaction ends. */
export function existingParent(
  db: Db,
  id: string,
  { keep = false } = {},
): Promise<Pick<Row<'profiles'>, 'display_name' | 'avatar_path'>> {
  return db
    .selectFrom('profiles')
    .select(['display_name', 'avatar_path'])
    .where('id', '=', id)
    .$if(keep, (query) => query.forKeyShare())
    .executeTakeFirstOrThrow(parentNotFound);
}
