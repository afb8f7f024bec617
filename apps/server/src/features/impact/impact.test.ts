import { expect, test } from 'vitest';
import { handOver } from '../../../test/meetups';
import { byId, type TestParent } from '../../../test/parents';
import { startWorld } from '../../../test/world';

const world = await startWorld();

const rehomedNear = async ({ api }: TestParent) => (await api.getImpact()).nearby?.rehomed_count;

test('each hand-over counts once, nearby only, and outlives its listing and its giver', async () => {
  const [priya, sam] = [await world.parent(), await world.parent('Sam', 'LS7')];
  const london = await world.parent('Tom', 'SW1A');
  const [given, toAFriend] = [await handOver(priya, sam), await priya.list()];
  await priya.api.markGiven(byId(toAFriend));
  await priya.api.markGiven(byId(toAFriend));
  await priya.api.deleteItem(byId(await priya.list()));
  await priya.api.deleteItem(byId(given));

  const nearby = { rehomed_count: 2, radius_miles: 10 };
  expect(await priya.api.getImpact()).toEqual({ given_count: 2, nearby });
  await priya.api.deleteMe();
  expect(await sam.api.getImpact()).toEqual({ given_count: 0, nearby });
  expect(await rehomedNear(london)).toBe(0);
  expect(await (await world.parent('New', null)).api.getImpact()).toMatchObject({ nearby: null });
});

test('the month turns at midnight in the UK, not in UTC', async () => {
  const travelTo = (time: string) =>
    world.travel(Date.parse(time) - world.context.clock.now().getTime());
  travelTo('2040-06-30T22:30:00Z');
  const [priya, sam] = [await world.parent(), await world.parent()];
  await handOver(priya, sam);
  expect(await rehomedNear(sam)).toBe(1);

  travelTo('2040-06-30T23:30:00Z');
  expect(await rehomedNear(sam)).toBe(0);
  await handOver(priya, sam);
  travelTo('2040-07-02T12:00:00Z');
  expect(await priya.api.getImpact()).toMatchObject({
    given_count: 2,
    nearby: { rehomed_count: 1 },
  });
});
