import { randomUUID } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { meetupNotices, meetupPlan, stageMeetup } from '../../../test/meetups';
import { byId, type TestParent } from '../../../test/parents';
import { refusal, startWorld } from '../../../test/world';
import { DAY } from '../../adapters/clock';
import { removeExpired } from '../rights/retention';

const world = await startWorld();

type Scene = Awaited<ReturnType<typeof stageMeetup>>;

async function expectGoneFor({ api }: TestParent, { id }: { id: string }) {
  expect(await refusal(api.getMeetup(byId({ id })))).toMatchObject({ status: 404 });
  expect(await refusal(api.joinMeetup(byId({ id })))).toMatchObject({ status: 404 });
  expect(JSON.stringify([await api.listMeetups(), await api.listMyMeetups()])).not.toContain(id);
}

test('objectionable text is refused beside its field', async () => {
  const { priya, meetup } = await stageMeetup(world);
  for (const field of ['title', 'venue', 'details']) {
    const body = { [field]: 'A shitty one' };
    const refused = { code: 'objectionable_text', fields: { [field]: expect.any(String) } };
    expect(await refusal(priya.api.hostMeetup({ body: meetupPlan(body) }))).toMatchObject(refused);
    expect(await refusal(priya.api.editMeetup({ ...byId(meetup), body }))).toMatchObject(refused);
  }
});

test('a report keeps what was posted, whatever its host does next', async () => {
  const { priya, sam, meetup } = await stageMeetup(world, { venue: 'My flat' });
  const subject = { kind: 'meetup', id: meetup.id } as const;
  await sam.api.sendReport({ body: { id: randomUUID(), reason: 'Not public', subject } });
  await priya.api.editMeetup({ ...byId(meetup), body: { venue: 'The park' } });
  expect(
    await world.sql('SELECT * FROM moderation.report_queue WHERE subject_id = $1', meetup.id),
  ).toMatchObject([{ user_id: priya.id, snapshot: { venue: 'My flat' } }]);
});

const endings: Record<string, (scene: Scene) => Promise<unknown>> = {
  'hidden from the console': ({ meetup }) =>
    world.sql(`SELECT moderation.hide('meetup', $1, 'A private home')`, meetup.id),
  'hidden by a bare UPDATE': ({ meetup }) =>
    world.sql(`UPDATE meetups SET status = 'hidden' WHERE id = $1`, meetup.id),
  'its host is suspended by a bare UPDATE': ({ priya }) =>
    world.sql('UPDATE profiles SET suspended = true WHERE id = $1', priya.id),
  'its host deletes their account': ({ priya }) => priya.api.deleteMe(),
};

test.each(Object.entries(endings))('%s: those going hear it is off', async (_, end) => {
  const scene = await stageMeetup(world);
  const { priya, sam, meetup } = scene;
  await priya.api.editMeetup({ ...byId(meetup), body: { venue: 'My flat' } });
  await world.settle();
  const phone = await sam.connect();
  await end(scene);

  const notices = await meetupNotices(sam);
  expect(notices).toMatchObject([{ kind: 'meetup_cancelled', link: '/updates' }]);
  expect(JSON.stringify(notices)).not.toMatch(/Swap morning|My flat/);
  await expect.poll(() => phone.ofType('notification')).toHaveLength(1);
  await expectGoneFor(sam, meetup);
});

test('restoring or reinstating leaves it cancelled, and nobody is told twice', async () => {
  const { priya, sam, meetup } = await stageMeetup(world);
  await world.sql(`SELECT moderation.suspend($1, 'Why')`, priya.id);
  expect(await priya.api.getMeetup(byId(meetup))).toMatchObject({ status: 'cancelled' });
  await world.sql(`SELECT moderation.reinstate($1, 'Why')`, priya.id);
  await world.sql(`SELECT moderation.hide('meetup', $1, 'Why')`, meetup.id);
  expect(await priya.api.getMeetup(byId(meetup))).toMatchObject({ status: 'hidden' });
  await world.sql(`SELECT moderation.restore('meetup', $1, 'Why')`, meetup.id);
  expect(await sam.api.getMeetup(byId(meetup))).toMatchObject({ status: 'cancelled' });
  expect(await meetupNotices(sam)).toHaveLength(1);
});

test('a suspended or deleted guest is no longer going', async () => {
  const { priya, sam, meetup } = await stageMeetup(world);
  const chloe = await world.parent();
  await chloe.api.joinMeetup(byId(meetup));
  await world.sql('UPDATE profiles SET suspended = true WHERE id = $1', sam.id);
  expect(await priya.api.getMeetup(byId(meetup))).toMatchObject({ going_count: 1 });
  await chloe.api.deleteMe();
  expect((await priya.api.listMeetupGuests(byId(meetup))).items).toEqual([]);
});

test.each(['host', 'guest'])('a block by the %s ends the attendance for good', async (who) => {
  const { priya, sam, meetup } = await stageMeetup(world);
  const [blocker, blocked] = who === 'host' ? [priya, sam] : [sam, priya];
  await blocker.api.blockUser(byId(blocked));
  await expectGoneFor(sam, meetup);
  const told = (await meetupNotices(sam)).map(({ body }) => body);
  expect(told).toEqual(who === 'host' ? [expect.stringContaining('no longer available')] : []);

  await blocker.api.unblockUser(byId(blocked));
  expect(await sam.api.getMeetup(byId(meetup))).toMatchObject({ going_count: 0, role: null });
});

test('a block that races a parent’s “going” still leaves them off', async () => {
  const { priya, meetup } = await stageMeetup(world);
  const others = await Promise.all([1, 2, 3, 4].map(() => world.parent()));
  await Promise.allSettled(
    others.flatMap((other) => [
      priya.api.blockUser(byId(other)),
      other.api.joinMeetup(byId(meetup)),
    ]),
  );
  expect(await priya.api.getMeetup(byId(meetup))).toMatchObject({ going_count: 1 });
});

test('an export has what a parent hosts and goes to, and no guest’s name', async () => {
  const { priya, sam, meetup } = await stageMeetup(world);
  const exported = async ({ api }: TestParent, name: string) =>
    strFromU8(unzipSync(await (await api.exportMe()).bytes())[`${name}.json`]);
  const hosted = await exported(priya, 'meetups');
  expect(JSON.parse(hosted)).toMatchObject([{ venue: 'Headingley Library' }]);
  expect(hosted).not.toContain(sam.id);
  expect(await exported(sam, 'meetups_going')).toContain(meetup.id);
});

test('a meet-up and its guest list are removed 30 days on', async () => {
  const { meetup } = await stageMeetup(world);
  const guestsAfter = async (days: number) => {
    world.travel(days * DAY);
    await removeExpired(world.context);
    return world.sql('SELECT FROM meetup_guests WHERE meetup_id = $1', meetup.id);
  };
  expect(await guestsAfter(7 + 29)).toHaveLength(1);
  expect(await guestsAfter(2)).toHaveLength(0);
});
