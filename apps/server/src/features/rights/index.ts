import type { Context } from '../../context';
import { command } from '../../db/command';
import type { Routes } from '../../http/handlers';
import type { Workers } from '../../jobs/queue';
import { profileOf } from '../sessions';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';
import { removeExpired } from './retention';

export { deleteAccount };

export const rightsRoutes: Routes<'rights'> = {
  exportMe: ({ ctx, caller }) => exportAccount(ctx, caller.id),
  async deleteMe({ ctx, caller }) {
    await command(ctx, caller, (tx) => deleteAccount(tx, caller.id));
    return profileOf(caller);
  },
};

export function rightsWorkers(ctx: Context): Pick<Workers, 'remove-expired'> {
  return { 'remove-expired': { run: () => removeExpired(ctx), schedule: '40 3 * * *' } };
}
