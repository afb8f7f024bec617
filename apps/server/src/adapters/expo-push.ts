import { setTimeout as sleep } from 'node:timers/promises';
import type { AppNotification } from '@hand-me-down/contract';
import type { ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Db } from '../db/tables';
import { gather } from '../jobs/gather';
import type { Settings } from '../settings';
import { DAY, MINUTE, shifted, type Clock } from './clock';
import { storeDevice, type PushNotifier } from './push-notifier';

export interface ExpoNotifier extends PushNotifier {
  /** Drops the tokens that Apple or Google have since called dead. */
  checkReceipts: () => Promise<void>;
}

/** Expo takes 600 messages a second. */
const MS_PER_MESSAGE = 1000 / 500;
/** Keeps a message well under Expo's 4,096 bytes. */
const LONGEST_BODY = 300;
const RECEIPTS_READY_AFTER = 15 * MINUTE;
const RECEIPTS_KEPT_FOR = DAY;

function toMessage(
  to: string,
  { title, body, link, conversation_id }: AppNotification,
): ExpoPushMessage {
  return {
    to,
    title,
    body: Array.from(body).slice(0, LONGEST_BODY).join(''),
    data: { link },
    sound: 'default',
    channelId: 'chats',
    priority: conversation_id ? 'high' : 'default',
  };
}

/** Reaches a closed app. A failed `send` rejects, and the job that called it is retried. */
export async function createExpoNotifier(
  settings: Settings,
  db: Db,
  clock: Clock,
  log: Logger,
): Promise<ExpoNotifier> {
  // The SDK reads its address from the environment, once, as it is imported.
  process.env.EXPO_BASE_URL = settings.EXPO_PUSH_URL;
  const { Expo } = await import('expo-server-sdk');
  // A client for each call: the SDK has no timeout, and a hung call would keep one of its six slots.
  const expo = (): InstanceType<typeof Expo> =>
    new Expo({ accessToken: settings.EXPO_ACCESS_TOKEN });

  function inTime<T>(call: Promise<T>): Promise<T> {
    const late = sleep(settings.EXPO_TIMEOUT_MS, undefined, { ref: false });
    return Promise.race([call, late.then(() => Promise.reject(new Error('Expo Push timed out')))]);
  }

  async function heed(token: string, outcome: ExpoPushTicket | ExpoPushReceipt): Promise<void> {
    if (outcome.status === 'ok') return;
    const reason = outcome.details?.error;
    if (reason === 'DeviceNotRegistered')
      await db.deleteFrom('push_tokens').where('token', '=', token).execute();
    else log.error({ reason }, 'Expo Push could not deliver a notification');
  }

  async function deliver(batch: [userId: string, AppNotification][]): Promise<void> {
    const devices = await db
      .selectFrom('push_tokens')
      .select(['user_id', 'token'])
      .where(
        'user_id',
        'in',
        batch.map(([userId]) => userId),
      )
      .execute();
    // One malformed token would have Expo refuse everyone else's too.
    const messages = batch.flatMap(([userId, notification]) =>
      devices
        .filter(({ user_id, token }) => user_id === userId && Expo.isExpoPushToken(token))
        .map(({ token }) => toMessage(token, notification)),
    );

    for (const chunk of expo().chunkPushNotifications(messages)) {
      const tickets = await inTime(expo().sendPushNotificationsAsync(chunk));
      const tokens = chunk.map(({ to }) => to as string);
      const ids = tickets.map((ticket) => (ticket.status === 'ok' ? ticket.id : null));
      await sql`
        INSERT INTO push_tickets (id, token, created_at)
        SELECT id, token, ${clock.now()} FROM unnest(${ids}::text[], ${tokens}::text[]) AS sent (id, token)
        JOIN push_tokens USING (token) WHERE id IS NOT NULL
      `.execute(db);
      await Promise.all(tickets.map((ticket, i) => heed(tokens[i] ?? '', ticket)));
      await sleep(chunk.length * MS_PER_MESSAGE);
    }
  }

  const deliverTogether = gather(() => sleep(0), deliver);

  return {
    registerDevice: storeDevice(db),

    /** Everything sent in the same tick goes as one batch. */
    send: (userId, notification) => deliverTogether([userId, notification]),

    async checkReceipts() {
      const madeBefore = (ago: number): string => shifted(clock.now(), -ago).toISOString();
      await db
        .deleteFrom('push_tickets')
        .where('created_at', '<', madeBefore(RECEIPTS_KEPT_FOR))
        .execute();
      const due = await db
        .selectFrom('push_tickets')
        .selectAll()
        .where('created_at', '<=', madeBefore(RECEIPTS_READY_AFTER))
        .execute();
      const tokenOf = new Map(due.map(({ id, token }) => [id, token]));

      for (const ids of expo().chunkPushNotificationReceiptIds([...tokenOf.keys()])) {
        const receipts = await inTime(expo().getPushNotificationReceiptsAsync(ids));
        for (const [id, receipt] of Object.entries(receipts))
          await heed(tokenOf.get(id) ?? '', receipt);
        await db
          .deleteFrom('push_tickets')
          .where(sql<boolean>`id = ANY(${Object.keys(receipts)})`)
          .execute();
      }
    },
  };
}
