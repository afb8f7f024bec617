import { randomUUID } from 'node:crypto';
import type { Parent } from '.';

export const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

export async function agree(proposer: Parent, accepter: Parent, id: string, at = inHours(24)) {
  const params = { id };
  const body = { id: randomUUID() };
  await proposer.api.proposePickup({ params, body: { ...body, at, method: 'collection' } });
  await accepter.api.acceptPickup({ params, body });
  return body;
}

export const TIME_PASSES = `UPDATE pickups SET at = now() - interval '2 hours' WHERE status = 'agreed'`;
