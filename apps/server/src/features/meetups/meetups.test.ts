import { ukTimeLabel } from '@hand-me-down/contract';
import { expect, test } from 'vitest';
import {
  handOver,
  hoursAhead,
  meetupNotices,
  meetupPlan,
  qualifyToHost,
  stageMeetup,
} from '../../../test/meetups';
import { allPages, byId, type TestParent } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';
import { HOUR } from '../../adapters/clock';
import { sendMeetupReminders } from './telling';

const world = await startWorld();

const missing = async ({ api }: TestParent) => (await api.getHosting()).missing;
const host = ({ api }: TestParent, ...changes: Parameters<typeof meetupPlan>) =>
  api.hostMeetup({ body: meetupPlan(...changes) });

test('hosting needs a hand-over with another parent, and a confirmed email or Facebook', async () => {
  const [priya, sam] = [await world.parent(), await world.parent()];
  const [toNobody, reserved] = [await priya.list(), await priya.list()];
  await priya.api.chooseRequest(byId(await sam.request(toNobody)));
  await priya.api.markGiven({ ...byId(toNobody), body: { request_id: null } });
  await priya.api.chooseRequest(byId(await sam.request(reserved)));
  for (const parent of [priya, sam]) {
    expect(await missing(parent)).toEqual(['hand_over', 'confirmed_identity']);
  }
  expect((await refusal(host(priya))).message).toContain('give something');

  await priya.api.deleteItem(byId(await handOver(priya, sam)));
  for (const parent of [priya, sam]) expect(await missing(parent)).toEqual(['confirmed_identity']);
  expect((await refusal(host(priya))).message).toContain('confirm your email');

  const [mail] = await world.mailsTo(priya.email);
  await priya.api.confirmEmail({ body: { code: /\d{6}/.exec(mail.subject!)![0] } });
  await world.sql(`UPDATE credentials SET facebook_id = '42' WHERE user_id = $1`, sam.id);
  for (const parent of [priya, sam]) {
    expect(await host(parent)).toMatchObject({ role: 'host', district_code: 'LS6' });
  }
});

test('the cap holds under parallel calls, spares a repeat, and eases on cancelling', async () => {
  const { priya, sam, meetup } = await stageMeetup(world);
  const tries = await Promise.allSettled([1, 2, 3, 4, 5].map(() => host(priya)));
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
  expect(await refusal(host(priya))).toMatchObject({ status: 409, code: 'meetup_limit' });
  expect(await host(priya, { id: meetup.id })).toMatchObject({ going_count: 1 });

  await priya.api.cancelMeetup(byId(meetup));
  expect(await missing(priya)).toEqual([]);
  await qualifyToHost(world, sam);
  expect(await refusal(host(sam, { id: meetup.id }))).toMatchObject({ code: 'id_taken' });
});

test('a time must lie in the next 90 days', async () => {
  const { priya, meetup } = await stageMeetup(world);
  for (const hours of [-1, 91 * 24]) {
    const body = { starts_at: hoursAhead(world, hours) };
    const refused = { status: 400, fields: { starts_at: 'Choose a time in the next 90 days' } };
    expect(await refusal(host(priya, body))).toMatchObject(refused);
    expect(await refusal(priya.api.editMeetup({ ...byId(meetup), body }))).toMatchObject(refused);
  }
});

test('meet-ups are listed by distance, soonest first, across pages', async () => {
  const [morag, seeker] = [await world.parent('Morag', 'EH1'), await world.parent('Isla', 'EH3')];
  await qualifyToHost(world, morag);
  const later = await host(morag, { starts_at: hoursAhead(world, 72) });
  const sooner = await host(morag, { starts_at: hoursAhead(world, 48) });
  const glasgow = await host(morag, { starts_at: hoursAhead(world, 24), district_code: 'g1 1aa' });
  const within = async (radius_miles?: number, from_district?: string) => {
    const query = { radius_miles, from_district, limit: 1 };
    const all = await allPages((cursor) => seeker.api.listMeetups({ query: { ...query, cursor } }));
    return all.filter((meetup) => meetup.host.id === morag.id).map(({ id }) => id);
  };

  expect(await within(10)).toEqual([sooner.id, later.id]);
  expect(await within()).toEqual([glasgow.id, sooner.id, later.id]);
  expect(await within(10, 'G2')).toEqual([glasgow.id]);
  await morag.api.cancelMeetup(byId(sooner));
  expect(await within(10)).toEqual([later.id]);
});

test('only the host sees who is going, and the rest see a count', async () => {
  const { priya, sam, meetup } = await stageMeetup(world);
  const chloe = await world.parent('Chloe');
  await sam.api.joinMeetup(byId(meetup));
  const seen = await chloe.api.joinMeetup(byId(meetup));
  expect(seen).toMatchObject({ going_count: 2, role: 'going' });
  expect(JSON.stringify(seen)).not.toContain('Sam');
  expect(await refusal(chloe.api.listMeetupGuests(byId(meetup)))).toMatchObject({ status: 404 });
  expect(await refusal(priya.api.joinMeetup(byId(meetup)))).toMatchObject({ status: 403 });

  expect(await sam.api.leaveMeetup(byId(meetup))).toMatchObject({ going_count: 1, role: null });
  const guests = await priya.api.listMeetupGuests(byId(meetup));
  expect(guests.items).toMatchObject([{ display_name: 'Chloe' }]);
  expect((await sam.api.listMyMeetups()).items).toEqual([]);
  for (const { api } of [priya, chloe]) {
    expect((await api.listMyMeetups()).items).toMatchObject([{ id: meetup.id }]);
  }
});

test('those going hear once of each change, and of a cancellation', async () => {
  const { priya, sam, meetup } = await stageMeetup(world);
  const phone = await sam.connect();
  // The same time, written another way.
  const starts_at = meetup.starts_at.replace('Z', '+00:00');
  for (const body of [{}, { starts_at }, { venue: 'The park' }, { venue: 'The park' }]) {
    await priya.api.editMeetup({ ...byId(meetup), body });
  }
  await priya.api.cancelMeetup(byId(meetup));
  await priya.api.cancelMeetup(byId(meetup));

  const when = ukTimeLabel(meetup.starts_at);
  expect(await meetupNotices(sam)).toMatchObject([
    { body: `The meet-up on ${when} in LS6 Leeds is not going ahead.` },
    { body: `Changed: now ${when} at The park, LS6 Leeds`, link: `/meetup/${meetup.id}` },
  ]);
  await world.settle();
  await phone.flush();
  expect(phone.ofType('notification')).toHaveLength(2);
  expect(await meetupNotices(priya)).toEqual([]);
  expect(await refusal(sam.api.joinMeetup(byId(meetup)))).toMatchObject({ status: 409 });
});

test('a reminder comes once, again if the time moves, and never for a cancelled one', async () => {
  const { priya, sam, meetup } = await stageMeetup(world, { starts_at: hoursAhead(world, 3) });
  const off = await stageMeetup(world, { starts_at: hoursAhead(world, 3) });
  await off.priya.api.cancelMeetup(byId(off.meetup));
  const reminders = async (parent: TestParent) => {
    await Promise.all([sendMeetupReminders(world.context), sendMeetupReminders(world.context)]);
    return (await meetupNotices(parent)).filter(({ kind }) => kind === 'meetup_reminder');
  };
  expect(await reminders(sam)).toEqual([]);

  world.travel(1.5 * HOUR);
  await priya.api.editMeetup({ ...byId(meetup), body: { details: 'Bring a bag' } });
  expect(await reminders(sam)).toMatchObject([{ title: 'Swap morning' }]);
  expect(await reminders(priya)).toHaveLength(1);
  expect(await reminders(off.sam)).toEqual([]);

  await priya.api.editMeetup({ ...byId(meetup), body: { starts_at: hoursAhead(world, 4) } });
  expect(await reminders(sam)).toHaveLength(1);
  world.travel(3 * HOUR);
  expect(await reminders(sam)).toHaveLength(2);

  world.travel(3.5 * HOUR);
  expect((await sam.api.listMyMeetups()).items).toEqual([]);
  expect((await refusal(sam.api.joinMeetup(byId(meetup)))).message).toBe('This meet-up is over');
});
