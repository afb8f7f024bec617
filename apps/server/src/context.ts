import type { Profile } from '@hand-me-down/contract';
import type { Logger } from 'pino';
import type { Clock } from './adapters/clock';
import type { ExpoNotifier } from './adapters/expo-push';
import type { Facebook } from './adapters/facebook';
import type { Mailer } from './adapters/mailer';
import type { MediaStore } from './adapters/media-store';
import type { PushNotifier } from './adapters/push-notifier';
import type { Database } from './db/connect';
import type { Db } from './db/tables';
import type { InTurn } from './db/turns';
import type { Throttle } from './http/rate-limits';
import type { JobQueue } from './jobs/queue';
import type { EventBus } from './realtime/bus';
import type { SocketHub } from './realtime/hub';
import type { Settings } from './settings';

/** Everything that a feature may reach. It is built once, in `server.ts`. */
export interface Context {
  settings: Settings;
  /** The address used in links, without a closing slash. */
  publicUrl: () => string;
  log: Logger;
  clock: Clock;
  db: Db;
  searchDb: Database['searchDb'];
  withoutTimeouts: Database['withoutTimeouts'];
  waitingForDb: Database['waiting'];
  inTurn: InTurn;
  bus: EventBus;
  jobs: JobQueue;
  throttle: Throttle;
  sockets: SocketHub;
  media: MediaStore;
  /** Null in production without `SMTP_URL`. */
  mailer: Mailer | null;
  /** Null without `FACEBOOK_APP_ID`. */
  facebook: Facebook | null;
  /** For open apps. */
  notifier: PushNotifier;
  /** For closed ones. Null unless `EXPO_PUSH` is on. */
  push: ExpoNotifier | null;
}

/** The signed-in parent behind a call. */
export interface Caller extends Profile {
  sessionId: string;
}
