import { randomUUID } from 'node:crypto';
import {
  ageBands,
  categoryIds,
  conditions,
  districts,
  getDistrict,
  milesBetween,
} from '@hand-me-down/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { startWorld } from '../../../test/world';
import { DAY } from '../../adapters/clock';
import { searchItems } from '../search';
import { insertListings, removeListings } from '../search/test/listings';
import { cellsAround, keysOf } from './keys';
import { alertsMatching } from './matching';
import { insertAlerts, searchOf } from './store';

const now = new Date();
const world = await startWorld({}, { clock: { now: () => now } });
const [sam, priya, blocked] = await Promise.all([1, 2, 3].map(() => world.parent()));
await sam.api.blockUser({ params: { id: blocked.id } });

const maybe = <T>(value: fc.Arbitrary<T>, odds: number) =>
  fc.oneof(
    { arbitrary: fc.constant(undefined), weight: odds - 1 },
    { arbitrary: value, weight: 1 },
  );
const phrase = (words: string[], minLength: number, maxLength: number) =>
  fc.array(fc.constantFrom(...words), { minLength, maxLength }).map((some) => some.join(' '));

/** Listed words and typed ones that come close to each other, so that many pairs are near misses. */
const themes = [
  ['red, scooter, scooters, scoter, scout', 'sco, scoo, scoter, free, blue, toys'],
  ['cot, cotton, travel cot, coat, 2-3y', 'cott, caot, jacket, age 3, baby, clothes'],
  ['pushchair, high chair, highchair, chair', 'buggy, pushcair, high, chiar, highch'],
  ['zorblat, zorblats, zorb, girls, boys, size 9', 'zorblta, zorbl, zor, girl, shoes, 100%'],
].map(([listed, typed]) => ({
  listed: listed.split(', '),
  typed: `${listed}, ${typed}`.split(', '),
}));

const district = fc.constantFrom('LS6', 'LS2', 'LS17', 'BD1', 'YO1', 'SW1A');
const category = fc.constantFrom(...categoryIds.slice(0, 2));
const age = fc.constantFrom(...ageBands.slice(4, 9), ageBands[16]);

const scenes = fc.constantFrom(...themes).chain(({ listed, typed }) =>
  fc.record({
    alerts: fc.array(
      fc.record({
        filters: fc.record({
          query: phrase(typed, 0, 2),
          exact: maybe(fc.constant(true), 8),
          from_district: district,
          radius_miles: maybe(fc.constantFrom(0, 5, 10, 25, 50, 200), 2),
          category_id: maybe(category, 5),
          shoe_size: maybe(fc.constant(9), 12),
          condition: maybe(fc.constantFrom(...conditions), 12),
          can_drop_off: maybe(fc.boolean(), 12),
          listed_within: maybe(fc.constant('24h' as const), 12),
        }),
        age: maybe(age, 4),
        daysGrowing: maybe(fc.nat(800), 2),
      }),
      { minLength: 12, maxLength: 12 },
    ),
    listings: fc.array(
      fc.record({
        title: phrase(listed, 1, 3),
        description: phrase(listed, 0, 1),
        owner_id: fc.constantFrom(priya.id, priya.id, priya.id, priya.id, blocked.id, sam.id),
        district_code: district,
        category_id: category,
        shoe_size: maybe(fc.constant(9), 3),
        condition: maybe(fc.constantFrom(...conditions), 2),
        can_drop_off: fc.boolean(),
        created_at: fc.constantFrom(now, new Date(now.getTime() - 2 * DAY)),
        age: maybe(age, 2),
      }),
      { minLength: 5, maxLength: 5 },
    ),
  }),
);

test('an alert matches a new listing exactly when its search then finds it', async () => {
  const seen = { matches: 0, misses: 0, corrected: 0 };
  await fc.assert(
    fc.asyncProperty(scenes, async ({ alerts, listings }) => {
      await removeListings(world);
      await world.sql('DELETE FROM alerts');
      // Each is told apart by its time of saving.
      const saved = alerts.map(({ filters, age, daysGrowing }, n) => ({
        id: randomUUID(),
        user_id: sam.id,
        wanted_id: null,
        filters: { ...filters, age_from: age?.from, age_to: age?.to },
        grows: !!age && daysGrowing !== undefined,
        created_at: new Date(now.getTime() - (daysGrowing ?? 0) * DAY - n).toISOString(),
      }));
      await insertAlerts(world.context.db, saved);

      for (const { age, ...listing } of listings) {
        const ages = age && { age_from: age.from, age_to: age.to };
        const [{ id }] = await insertListings(world, priya.id, [{ ...listing, ...ages }]);
        const matched = await alertsMatching(world.context, id, now.toISOString());
        for (const alert of saved) {
          const search = searchOf(alert, now);
          const results = await searchItems(world.context, { ...sam, district_code: null }, search);
          const found = results.items.some((item) => item.id === id && !item.is_mine);
          const alerted = matched.some(({ created_at }) => created_at === alert.created_at);
          expect(alerted, JSON.stringify({ search, listing, age })).toBe(found);
          seen[found ? 'matches' : 'misses']++;
          if (found && results.corrected_query) seen.corrected++;
        }
      }
    }),
    { seed: 7, numRuns: 25, endOnFailure: true, plugins: [fc.unbiased()] },
  );
  expect(seen.matches).toBeGreaterThan(100);
  expect(seen.misses).toBeGreaterThan(100);
  expect(seen.corrected).toBeGreaterThan(5);
}, 120_000);

test('a listing looks in the cell of every alert that reaches it, anywhere in the country', () => {
  const anywhere = fc.constantFrom(...districts.map(({ code }) => code));
  fc.assert(
    fc.property(anywhere, fc.constantFrom(1, 5, 10, 25, 50, 51), (from_district, radius_miles) => {
      const filters = { from_district, radius_miles };
      const [{ cell }] = keysOf({ id: '', filters, grows: false, created_at: now.toISOString() });
      const missed = districts
        .filter(({ code }) => milesBetween(from_district, code) <= radius_miles)
        .filter(({ code }) => !cellsAround(getDistrict(code)).includes(cell));
      expect(missed).toEqual([]);
    }),
    { seed: 7, numRuns: 200, plugins: [fc.unbiased()] },
  );
});
