import { command } from '../../db/command';
import type { Routes } from '../../http/handlers';
import { sendReport } from './reports';

export const supportRoutes: Routes<'support'> = {
  sendReport: ({ ctx, caller, body }) => sendReport(ctx, caller, body),
  sendFeedback: ({ ctx, caller, body }) =>
    command(ctx, caller, async (tx) => {
      await tx.db
        .insertInto('feedback')
        .values({ ...body, user_id: caller.id, created_at: tx.now })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }),
};
