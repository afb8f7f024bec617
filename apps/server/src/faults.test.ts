import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFailed, test, vi } from 'vitest';
import { seededRandom } from '../../../bench/support/random';
import { gatherParents, keepBusy, type HandOver } from '../test/faults/parents';
import {
  expectEveryPhoto,
  expectEveryPush,
  expectHandOversOnce,
  expectMessagesOnce,
  expectSameChats,
} from '../test/faults/promises';
import { startService } from '../test/faults/service';
import { onPostgres } from '../test/storage';

// docs/reliability.md describes this run.
const FAULTS = Number(process.env.FAULTS ?? 6);
const SEED = Number(process.env.FAULT_SEED ?? 1);

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 90_000, interval: 250 });

test.skipIf(!onPostgres)(
  `nothing is lost or doubled under ${FAULTS} faults, with seed ${SEED}`,
  { timeout: 240_000 + FAULTS * 20_000 },
  async ({ signal }) => {
    expect(FAULTS).toBeGreaterThan(0);
    const service = await startService();
    onTestFailed(() => console.error(service.log.slice(-20).join('\n')));
    const phones = await gatherParents(service.url);
    const [dice, whims] = [seededRandom(SEED, 'faults'), seededRandom(SEED, 'parents')];
    const handOvers: HandOver[] = [];
    const recoveries: number[] = [];

    /** Parents fall quiet during the last fault, so no later message can reveal a lost one. */
    async function inflict(kinds: string[], quiet: AbortController) {
      for (const [index, kind] of kinds.entries()) {
        await sleep(dice.between(300, 1500), undefined, { signal });
        const ms = dice.between(200, 2000);
        if (index === kinds.length - 1) setTimeout(() => quiet.abort(), ms / 2);
        await service.faults[kind](ms, dice.between(0, 99));
      }
      return performance.now();
    }

    for (let left = FAULTS; left > 0;) {
      const kinds = dice.shuffled(Object.keys(service.faults)).slice(0, left);
      left -= kinds.length;
      const quiet = new AbortController();
      const [lastFaultEnded, done] = await Promise.all([
        inflict(kinds, quiet),
        keepBusy(phones, whims, AbortSignal.any([quiet.signal, signal])),
      ]);
      handOvers.push(...done);
      expect(service.allRunning()).toBe(true);
      await eventually(async () => expect(await service.readiness()).toEqual([200, 200]));
      await eventually(() => expectSameChats(service, phones));
      recoveries.push(Math.round(performance.now() - lastFaultEnded));
    }

    await expectMessagesOnce(service, phones);
    await expectHandOversOnce(service, handOvers);
    await expectEveryPhoto(service);
    const unpushed = `SELECT state FROM pgboss.job WHERE name = 'push' AND state <> 'completed'`;
    await eventually(async () => expect(await service.sql(unpushed)).toEqual([]));
    expectEveryPush(service, phones, handOvers);
    expect(service.expo.breaches).toEqual([]);
    expect(phones.filter(({ state }) => state.signedOut)).toEqual([]);
    expect(service.answers).not.toHaveProperty('500');

    console.log({
      messages: phones.flatMap(({ acknowledged }) => acknowledged).length,
      handOvers: handOvers.length,
      pushes: service.expo.calls.flat().length,
      connections: phones.reduce((sum, { state }) => sum + state.connections, 0),
      answers: service.answers,
      recoveryMs: recoveries.toSorted((a, b) => a - b).join(' '),
    });
  },
);
