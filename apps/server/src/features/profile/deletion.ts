import type { Tx } from '../../db/command';
import { accountContent } from '../auth';
import { conversationContent } from '../conversations';
import { itemContent } from '../items';
import { photoContent } from '../photos';
import { requestContent } from '../requests';

/** In lock order: items before conversations. */
const erased = [accountContent, requestContent, itemContent, conversationContent, photoContent];

/** Expects the profile to be locked. */
export async function deleteAccount(tx: Tx, userId: string): Promise<void> {
  for (const kind of erased) await kind.erase(tx, userId);
  await tx.db.deleteFrom('profiles').where('id', '=', userId).execute();
}
