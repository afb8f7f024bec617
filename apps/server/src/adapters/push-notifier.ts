import type { AppNotification } from '@hand-me-down/contract';
import type { Db } from '../db/tables';
import type { SocketHub } from '../realtime/hub';

export interface PushNotifier {
  /** The token lasts as long as the session that registered it. */
  registerDevice: (
    userId: string,
    token: string,
    platform: 'ios' | 'android',
    sessionId: string,
  ) => Promise<void>;
  send: (userId: string, event: AppNotification) => Promise<void>;
}

export function storeDevice(db: Db): PushNotifier['registerDevice'] {
  return async (userId, token, platform, sessionId) => {
    const device = { user_id: userId, token, platform, session_id: sessionId };
    await db
      .with('replaced', (query) =>
        query
          .deleteFrom('push_tokens')
          .where('session_id', '=', sessionId)
          .where('token', '<>', token),
      )
      .insertInto('push_tokens')
      .values(device)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(device))
      .execute();
  };
}

/** Delivers to the parent's open apps, through their sockets. */
export function inAppNotifier(db: Db, sockets: SocketHub): PushNotifier {
  return {
    registerDevice: storeDevice(db),
    send(userId, event) {
      sockets.send(userId, { type: 'notification', ...event });
      return Promise.resolve();
    },
  };
}
