import { setTimeout as sleep } from 'node:timers/promises';
import { batchedNoticeKinds } from '@hand-me-down/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/handlers';
import { gather } from '../../jobs/gather';
import type { Workers } from '../../jobs/queue';
import type { Event } from '../../realtime/bus';
import { merged, notificationsOf, type Sources } from './addressed';
import { mailDigests, pushAlertDigests } from './digests';
import { mailNotifications, unsubscribe, unsubscribePage } from './mail';

/** Too short to notice, and on a busy instance one query then serves several. */
const GATHER_MS = 25;

/** Every instance hears every event, and tells the apps that are connected to it. */
export function notifyOpenApps(ctx: Context): (event: Event) => Promise<void> {
  const tell = gather<Sources>(
    () => sleep(GATHER_MS),
    async (batch) => {
      for (const { userId, notification } of await notificationsOf(ctx.db, merged(batch))) {
        await ctx.notifier.send(userId, notification);
      }
    },
  );
  return async (event) => {
    if (!('parents' in event) || !event.parents.some(ctx.sockets.has)) return;
    if (event.type === 'notice') await tell({ noticeIds: [event.noticeId] });
    else if (event.notify) await tell({ messageIds: [event.messageId] });
  };
}

/** An open socket does not excuse a push: a phone reports its socket closed many minutes late. */
async function pushAtOnce({ db, push }: Context, batch: Sources[]): Promise<void> {
  if (!push) return;
  const all = await notificationsOf(db, merged(batch));
  const urgent = all.filter(
    ({ notification }) => !batchedNoticeKinds.some((kind) => kind === notification.kind),
  );
  await Promise.all(urgent.map(({ userId, notification }) => push.send(userId, notification)));
}

async function mailReminder(ctx: Context, noticeId: string): Promise<void> {
  const unmailed = await ctx.db
    .selectFrom('notices')
    .select('id')
    .where('id', '=', noticeId)
    .where('mailed_at', 'is', null)
    .execute();
  const noticeIds = unmailed.map(({ id }) => id);
  for (const { userId, notification } of await notificationsOf(ctx.db, { noticeIds })) {
    await mailNotifications(ctx, userId, 'Your Hand-Me-Down pickup is soon', [notification]);
    await ctx.db
      .updateTable('notices')
      .set({ mailed_at: ctx.clock.now() })
      .where('id', '=', noticeId)
      .execute();
  }
}

type NotificationJob =
  'push' | 'push-alert-digests' | 'check-push-receipts' | 'mail-pickup-reminder' | 'mail-digests';

export function notificationWorkers(ctx: Context): Pick<Workers, NotificationJob> {
  return {
    push: { runBatch: (batch) => pushAtOnce(ctx, batch) },
    'push-alert-digests': { run: () => pushAlertDigests(ctx), schedule: '* * * * *' },
    'check-push-receipts': { run: async () => ctx.push?.checkReceipts(), schedule: '*/15 * * * *' },
    'mail-pickup-reminder': { run: ({ noticeId }) => mailReminder(ctx, noticeId) },
    'mail-digests': { run: () => mailDigests(ctx), schedule: '*/5 * * * *' },
  };
}

export const notificationRoutes: Routes<'notifications'> = {
  getUnsubscribe: ({ params }) => Promise.resolve(unsubscribePage(params.token)),
  unsubscribe: ({ ctx, params }) => unsubscribe(ctx, params.token),
};
