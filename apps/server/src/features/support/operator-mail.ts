import { sql } from 'kysely';
import type { Mail } from '../../adapters/mailer';
import type { Context } from '../../context';

// Nobody watches a console all day. These mails hold ids and counts, so that what parents wrote stays
// in the database. Rows are marked once mailed, so a job that runs twice sends nothing more.

async function mailOperator(ctx: Context, mail: Omit<Mail, 'to'>): Promise<void> {
  const to = ctx.settings.OPERATOR_EMAIL;
  if (to && ctx.mailer) await ctx.mailer.send({ to, ...mail });
  else ctx.log.warn(`${mail.subject}. Set OPERATOR_EMAIL and SMTP_URL to be emailed about this.`);
}

async function markMailed(
  ctx: Context,
  table: 'reports' | 'feedback',
  ids: string[],
): Promise<void> {
  await ctx.db
    .updateTable(table)
    .set({ mailed_at: ctx.clock.now() })
    .where(sql<boolean>`id = ANY(${ids})`)
    .execute();
}

export async function mailDangerReport(ctx: Context, reportId: string): Promise<void> {
  const report = await ctx.db
    .selectFrom('reports')
    .select('subject_kind')
    .where('id', '=', reportId)
    .where('mailed_at', 'is', null)
    .executeTakeFirst();
  if (!report) return;
  await mailOperator(ctx, {
    subject: 'Urgent: a parent has reported danger on Hand-Me-Down',
    text: [
      `The subject of the report is of the kind “${report.subject_kind}”. Please read it now:`,
      `SELECT * FROM moderation.report_queue WHERE report_id = '${reportId}';`,
    ].join('\n\n'),
  });
  await markMailed(ctx, 'reports', [reportId]);
}

async function openIn(
  ctx: Context,
  table: 'reports' | 'feedback',
): Promise<{ total: number; fresh: string[] }> {
  const rows = await ctx.db
    .selectFrom(table)
    .select(['id', 'mailed_at'])
    .where('resolved_at', 'is', null)
    .execute();
  return { total: rows.length, fresh: rows.filter((row) => !row.mailed_at).map(({ id }) => id) };
}

export async function mailDailyDigest(ctx: Context): Promise<void> {
  const [reports, feedback] = [await openIn(ctx, 'reports'), await openIn(ctx, 'feedback')];
  if (reports.fresh.length + feedback.fresh.length === 0) return;
  await mailOperator(ctx, {
    subject: 'Hand-Me-Down has new reports or feedback',
    text: [
      `Reports: ${reports.fresh.length} new, ${reports.total} open.`,
      'SELECT * FROM moderation.report_queue;',
      `Feedback and appeals: ${feedback.fresh.length} new, ${feedback.total} open.`,
      'SELECT * FROM moderation.feedback_queue;',
    ].join('\n\n'),
  });
  await markMailed(ctx, 'reports', reports.fresh);
  await markMailed(ctx, 'feedback', feedback.fresh);
}
