import type { Context } from '../../context';
import { command } from '../../db/command';
import type { Routes } from '../../http/handlers';
import type { Workers } from '../../jobs/queue';
import type { UserContent } from '../user-content';
import { mailDailyDigest, mailDangerReport } from './operator-mail';
import { sendReport } from './reports';

export { removeExpiredReports } from './reports';

export const supportRoutes: Routes<'support'> = {
  sendReport: ({ ctx, caller, body }) => sendReport(ctx, caller, body),
  sendFeedback: ({ ctx, caller, body: { id, text, appeal } }) =>
    command(ctx, caller, async (tx) => {
      await tx.db
        .insertInto('feedback')
        .values({
          id,
          user_id: caller.id,
          text,
          appeal_kind: appeal?.kind,
          appeal_id: appeal?.id,
          created_at: tx.now,
        })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }),
};

export function supportWorkers(
  ctx: Context,
): Pick<Workers, 'mail-danger-report' | 'mail-daily-digest'> {
  return {
    'mail-danger-report': { run: ({ reportId }) => mailDangerReport(ctx, reportId) },
    'mail-daily-digest': { run: () => mailDailyDigest(ctx), schedule: '0 8 * * *' },
  };
}

export const supportContent = {
  /** Reports that the parent made, without their snapshots, and never those about them. */
  export: async (db, userId) => ({
    records: {
      reports: await db
        .selectFrom('reports')
        .select(['id', 'subject_kind', 'subject_id', 'reason', 'created_at'])
        .where('reporter_id', '=', userId)
        .execute(),
      feedback: await db
        .selectFrom('feedback')
        .select(['id', 'text', 'appeal_kind', 'appeal_id', 'created_at'])
        .where('user_id', '=', userId)
        .execute(),
    },
  }),
} satisfies UserContent;
