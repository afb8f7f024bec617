import type { Context } from '../../context';
import type { Routes } from '../../http/handlers';
import type { Workers } from '../../jobs/queue';
import type { UserContent } from '../user-content';
import { deleteAlert, listAlerts, saveAlert } from './saving';
import { refileAlerts } from './store';

export { alertsMatching, postsAwaiting, type MatchedAlert } from './matching';
export { insertAlerts, type NewAlert } from './store';

export const alertRoutes: Routes<'alerts'> = {
  saveAlert: ({ ctx, caller, body }) => saveAlert(ctx, caller, body),
  listAlerts: async ({ ctx, caller }) => ({
    items: await listAlerts(ctx.db, caller.id, ctx.clock.now()),
    next_cursor: null,
  }),
  deleteAlert: ({ ctx, caller, params }) => deleteAlert(ctx, caller, params.id),
};

export function alertWorkers(ctx: Context): Pick<Workers, 'refile-alerts'> {
  return { 'refile-alerts': { run: () => refileAlerts(ctx), schedule: '*/5 * * * *' } };
}

export const alertContent = {
  export: async (db, userId) => ({
    records: {
      alerts: await db
        .selectFrom('alerts')
        .select(['id', 'filters', 'grows', 'created_at'])
        .where('user_id', '=', userId)
        .where('wanted_id', 'is', null)
        .execute(),
    },
  }),
} satisfies UserContent;
