import { Refusal } from '@hand-me-down/contract';
import type { Caller } from '../../context';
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

/** Whose eyes something is shown through. Distances are from `district_code`. */
export type Viewer = Pick<Caller, 'id' | 'district_code'>;

/** The district that a form gave in `field`, or else the profile's. */
export function districtOf(
  caller: Viewer,
  given: string | undefined,
  field = 'district_code',
): string {
  const district = given ?? caller.district_code;
  if (district) return district;
  throw Refusal.ofField('invalid_input', field, 'Set your postcode district first');
}
