import { endpoints, type AppNotification } from '@hand-me-down/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import type { RawAnswer } from '../../http/handlers';
import { html, page, waysIn } from '../../http/page';

const MOST_LINES = 20;

const unsubscribePath = (token: string): string =>
  endpoints.unsubscribe.path.replace(':token', token);

/** Over `profiles`: those who want email, have confirmed an address, and cannot be pushed to. */
export function reachedByMail(ctx: Context): RawBuilder<SqlBool> {
  return sql`(
    profiles.notify_email
    AND EXISTS (SELECT FROM credentials WHERE credentials.user_id = profiles.id AND email_confirmed_at IS NOT NULL)
    AND NOT (${ctx.push !== null} AND EXISTS (SELECT FROM push_tokens WHERE push_tokens.user_id = profiles.id))
  )`;
}

/** The subject is fixed, so nothing that a parent typed reaches a header. */
export async function mailNotifications(
  ctx: Context,
  userId: string,
  subject: string,
  notifications: AppNotification[],
): Promise<void> {
  const recipient = await ctx.db
    .selectFrom('profiles')
    .innerJoin('credentials', 'credentials.user_id', 'profiles.id')
    .select(['email', 'unsubscribe_token'])
    .where('profiles.id', '=', userId)
    .where(reachedByMail(ctx))
    .executeTakeFirst();
  if (!recipient?.email) return;

  const lines = new Set(
    notifications.map(({ title, body, link }) => `${title}: ${body}\n${ctx.publicUrl()}${link}`),
  );
  const more = lines.size > MOST_LINES ? [`And ${lines.size - MOST_LINES} more in the app.`] : [];
  const unsubscribeUrl = ctx.publicUrl() + unsubscribePath(recipient.unsubscribe_token);
  await ctx.mailer?.send({
    to: recipient.email,
    subject,
    text: [
      ...[...lines].slice(0, MOST_LINES),
      ...more,
      `Stop these emails: ${unsubscribeUrl}`,
    ].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
}

/** Opening the link changes nothing, since mail scanners open every link. */
export function unsubscribePage(token: string): RawAnswer {
  return page({
    title: 'Stop these emails?',
    body: html`<p>You’ll no longer get emails about requests, messages, pickups or alerts.</p>
      <form class="actions" method="post" action="${unsubscribePath(token)}">
        <button class="button">Stop the emails</button>
      </form>`,
  });
}

export async function unsubscribe(ctx: Context, token: string): Promise<RawAnswer> {
  await ctx.db
    .updateTable('profiles')
    .set({ notify_email: false })
    .where(
      'id',
      'in',
      ctx.db.selectFrom('credentials').select('user_id').where('unsubscribe_token', '=', token),
    )
    .execute();
  return page({
    title: 'The emails have stopped',
    body: html`<p>You can turn them on again in the app’s notification settings.</p>
      ${waysIn('/settings/notifications', 'Notification settings')}`,
  });
}
