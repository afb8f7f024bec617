import { idsOnly, type Event } from './bus';

/** Postgres refuses a NOTIFY payload of 8,000 bytes. */
const MAX_PAYLOAD_BYTES = 7500;
const SESSIONS_PER_EVENT = 100;

function inPieces(event: Event): Event[] {
  if (event.type !== 'sessions-ended' || event.sessionIds.length <= SESSIONS_PER_EVENT)
    return [event];
  const { type, sessionIds } = event;
  return [
    { type, sessionIds: sessionIds.slice(0, SESSIONS_PER_EVENT) },
    ...inPieces({ type, sessionIds: sessionIds.slice(SESSIONS_PER_EVENT) }),
  ];
}

/** Events hold only ASCII, so characters are bytes. */
export function toPayloads(events: Event[]): string[] {
  const payloads: string[] = [];
  for (const json of events
    .map(idsOnly)
    .flatMap(inPieces)
    .map((event) => JSON.stringify(event))) {
    const last = payloads.at(-1);
    if (last && last.length + json.length < MAX_PAYLOAD_BYTES)
      payloads[payloads.length - 1] = `${last},${json}`;
    else payloads.push(json);
  }
  return payloads.map((payload) => `[${payload}]`);
}
