import { districtLabel, ukTimeLabel } from '@hand-me-down/contract';
import { HOUR, shifted } from '../../adapters/clock';
import type { Context } from '../../context';
import { transact, type Tx } from '../../db/command';
import { sendNotices, type NewNotice } from '../notices';
import type { MeetupRow } from './meetups.queries';

const REMIND_BEFORE = 2 * HOUR;
/** For a notice whose meet-up its reader can no longer open. */
const NOWHERE = '/updates';

type Telling = Omit<NewNotice, 'user_id'>;

const linkTo = ({ id }: MeetupRow): string => `/meetup/${id}`;

function whenAndWhere({ starts_at, venue, district_code }: MeetupRow): string {
  return `${ukTimeLabel(starts_at)} at ${venue}, ${districtLabel(district_code)}`;
}

function inHostsWords(meetup: MeetupRow): Pick<Telling, 'title' | 'link' | 'about_user_id'> {
  return { title: meetup.title, link: linkTo(meetup), about_user_id: meetup.host_id };
}

/** Has none of the host's words, so it stays whatever becomes of the meet-up or its host. */
function withoutHostsWords({ starts_at, district_code }: MeetupRow): string {
  return `The meet-up on ${ukTimeLabel(starts_at)} in ${districtLabel(district_code)}`;
}

async function tellGuests(tx: Tx, meetup: MeetupRow, telling: Telling): Promise<void> {
  const guests = await tx.db
    .selectFrom('meetup_guests')
    .select('user_id')
    .where('meetup_id', '=', meetup.id)
    .execute();
  await sendNotices(
    tx,
    guests.map(({ user_id }) => ({ user_id, ...telling })),
  );
}

export function tellOfChange(tx: Tx, before: MeetupRow, after: MeetupRow): Promise<void> {
  const moved = whenAndWhere(before) !== whenAndWhere(after);
  return tellGuests(tx, after, {
    ...inHostsWords(after),
    kind: 'meetup_changed',
    body: moved
      ? `Changed: now ${whenAndWhere(after)}`
      : 'The host has changed the details. The time and place are the same.',
  });
}

export function tellOfCancelling(
  tx: Tx,
  meetup: MeetupRow,
  { stillViewable }: { stillViewable: boolean },
): Promise<void> {
  return tellGuests(tx, meetup, {
    kind: 'meetup_cancelled',
    title: 'Meet-up cancelled',
    body: `${withoutHostsWords(meetup)} is not going ahead.`,
    link: stillViewable ? linkTo(meetup) : NOWHERE,
    occasion: `meetup-cancelled:${meetup.id}`,
  });
}

/** Keeps a blocked guest from turning up, without saying why. */
export function tellOfRemoval(tx: Tx, meetup: MeetupRow, guestId: string): Promise<void> {
  const body = `${withoutHostsWords(meetup)} is no longer available.`;
  return sendNotices(tx, [
    { user_id: guestId, kind: 'meetup_cancelled', title: 'Meet-up', body, link: NOWHERE },
  ]);
}

/** Takes back earlier notices, which repeat words that a moderator has hidden. */
export async function unsayHostsWords(tx: Tx, meetup: MeetupRow): Promise<void> {
  await tx.db
    .deleteFrom('notices')
    .where('about_user_id', '=', meetup.host_id)
    .where('link', '=', linkTo(meetup))
    .execute();
}

/** Takes each meet-up only once. One that began during an outage is past reminding of. */
export function sendMeetupReminders(ctx: Context): Promise<void> {
  return transact(ctx, async (tx) => {
    const due = await tx.db
      .updateTable('meetups')
      .set({ reminded: true })
      .where('status', '=', 'scheduled')
      .where('reminded', '=', false)
      .where('starts_at', '>', tx.now.toISOString())
      .where('starts_at', '<=', shifted(tx.now, REMIND_BEFORE).toISOString())
      .returningAll()
      .execute();
    for (const meetup of due) {
      const reminder: Telling = {
        ...inHostsWords(meetup),
        kind: 'meetup_reminder',
        body: `Reminder: ${whenAndWhere(meetup)}`,
      };
      await tellGuests(tx, meetup, reminder);
      await sendNotices(tx, [{ user_id: meetup.host_id, ...reminder }]);
    }
  });
}
