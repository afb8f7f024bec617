import { limits } from '@hand-me-down/contract';
import { lockProfile, type Tx } from '../../db/command';
import { lockItem } from '../access';
import { countLiveRequests, findLiveRequests } from './requests.queries';
import { moveRequest, settleRequests } from './transitions';

/**
 * For an item that has come back into sight. Its requests did not count meanwhile, so a parent may
 * have filled the place, and then theirs lapses. They can ask again once they have room.
 */
export async function readmitRequests(tx: Tx, itemId: string): Promise<void> {
  const waiting = await findLiveRequests(tx.db, { item_id: itemId });
  const requesters = waiting.flatMap(({ requester_id }) => requester_id ?? []).sort();
  for (const id of requesters) await lockProfile(tx, id);

  const item = await lockItem(tx, itemId);
  if (item?.status === 'paused') return settleRequests(tx, item, 'paused');

  for (const request of await findLiveRequests(tx.db, { item_id: itemId })) {
    const { status, requester_id } = request;
    if (status !== 'open' || !requester_id) continue;
    if ((await countLiveRequests(tx.db, requester_id)) > limits.liveRequests) {
      await moveRequest(tx, request, { to: 'lapsed', says: 'displaced', by: null });
    }
  }
}
