import { randomUUID } from 'node:crypto';
import type { Client, Role } from '@hand-me-down/contract';
import { backdateChat, backdatePickup, type Database } from './backdate';
import { illustrate } from './illustrate';
import { pickupTime } from './pickup-time';
import type { Step, Story } from './stories';

function actorOf(step: Step): Role {
  if (typeof step === 'string') return 'owner';
  if ('proposes' in step) return step.proposes;
  if ('accepts' in step) return step.accepts;
  return 'requester' in step || 'thanks' in step ? 'requester' : 'owner';
}

/** Acts out one request through the API, and then moves it back to when it is said to have been. */
export async function play(
  db: Database,
  story: Story,
  itemId: string,
  parents: Record<Role, Client>,
): Promise<void> {
  const item = { id: itemId };
  const request = await parents.requester.requestItem({
    params: item,
    body: { message: story.note },
  });
  const params = { id: request.conversation_id };
  const pickupId = randomUUID();
  let intended = new Date();

  async function catchUp(parent: Client): Promise<void> {
    const { last_message } = await parent.getConversation({ params });
    await parent.markRead({ params, body: { seq: last_message.seq } });
  }

  for (const step of story.steps) {
    const actor = parents[actorOf(step)];
    await catchUp(actor);

    if (step === 'chooses') await actor.chooseRequest({ params: { id: request.id } });
    else if (step === 'gives') await actor.markGiven({ params: item });
    else if ('proposes' in step) {
      intended = pickupTime(step.day, step.time);
      const at = (
        intended > new Date() ? intended : pickupTime('tomorrow', step.time)
      ).toISOString();
      await actor.proposePickup({ params, body: { id: pickupId, at, method: 'collection' } });
    } else if ('accepts' in step) {
      const pickup = await actor.acceptPickup({ params, body: { id: pickupId } });
      if (intended < new Date()) await backdatePickup(db, pickup, intended);
    } else if ('photo' in step) {
      const picture = await illustrate(step.photo, 2);
      await actor.sendPhoto({ params: { ...params, message_id: randomUUID() }, picture });
    } else if ('thanks' in step) {
      await actor.leaveThanks({ params: { id: request.id }, body: { text: step.thanks } });
    } else {
      const body = 'owner' in step ? step.owner : step.requester;
      await actor.sendMessage({ params, body: { id: randomUUID(), body } });
    }
  }
  if (story.hoursAgo > 24) await Promise.all(Object.values(parents).map(catchUp));
  await backdateChat(db, request.conversation_id, story.hoursAgo);
}
