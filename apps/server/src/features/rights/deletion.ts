import type { Tx } from '../../db/command';
import { allContent } from './content';

/** Expects the profile to be locked. */
export async function deleteAccount(tx: Tx, userId: string): Promise<void> {
  for (const kind of allContent) await kind.erase?.(tx, userId);
  await tx.db.deleteFrom('profiles').where('id', '=', userId).execute();
}
