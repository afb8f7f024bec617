import { fetchRecalls } from '../../adapters/recalls-feed';
import type { Context } from '../../context';
import type { Workers } from '../../jobs/queue';
import { recordRecalls } from './sync';

export { forgetRecalls, matchRecalls, recallsJson } from './item-recalls';
export { recordRecalls };

export function recallWorkers(ctx: Context): Pick<Workers, 'sync-recalls'> {
  const { RECALLS_URL: url, RECALLS_TIMEOUT_MS: timeoutMs } = ctx.settings;
  return {
    'sync-recalls': {
      // After GOV.UK's working day, and early enough that a notice wakes nobody.
      schedule: '20 18 * * *',
      runAtStart: !!url,
      async run() {
        if (url) await recordRecalls(ctx, await fetchRecalls(url, timeoutMs));
      },
    },
  };
}
