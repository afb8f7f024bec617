import type { FastifyInstance } from 'fastify';
import { systemClock } from './adapters/clock';
import { createExpoNotifier } from './adapters/expo-push';
import { createFacebook } from './adapters/facebook';
import { createMailer } from './adapters/mailer';
import { createMediaStore } from './adapters/choose-media-store';
import { inAppNotifier } from './adapters/push-notifier';
import type { Context } from './context';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import { createTurns } from './db/turns';
import { startFeatures, workers } from './features';
import { buildApp } from './http/app';
import { metricsServer } from './http/observe';
import { createThrottle, noThrottle } from './http/rate-limits';
import { createJobQueue } from './jobs/queue';
import { createLog } from './log';
import { createEventBus, inProcess } from './realtime/bus';
import { createSocketHub } from './realtime/hub';
import { throughPostgres } from './realtime/postgres-transport';
import type { Settings } from './settings';
import { StartupError } from './startup-error';

export interface Server {
  url: string;
  context: Context;
  stop: () => Promise<void>;
}

export interface ServerOptions {
  /** Stand-ins, such as a clock that a test can move. */
  replace?: Partial<Pick<Context, 'clock' | 'log' | 'media' | 'notifier'>>;
  /** Fails any answer that strays from the contract. */
  checkAnswers?: boolean;
}

async function listen(
  app: FastifyInstance,
  host: string,
  port: number,
  prefix = '',
): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (failure) {
    const { code } = failure as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set ${prefix}PORT.`
        : `Can't listen on ${host}:${port} (${String(code)}). Check ${prefix}HOST and ${prefix}PORT.`,
    );
  }
}

/** Connects, migrates and serves. */
export async function startServer(
  settings: Settings,
  { replace = {}, checkAnswers = false }: ServerOptions = {},
): Promise<Server> {
  const started: (() => Promise<void>)[] = [];
  const stop = async (): Promise<void> => {
    for (const stopPart of started.splice(0).reverse()) await stopPart();
  };

  try {
    const log = replace.log ?? createLog(settings);
    if (settings.production && !settings.PUBLIC_URL)
      log.warn('No PUBLIC_URL is set, so links in mail and shares will not work');
    const database = await connect(settings, log);
    started.push(database.close);
    await database.withoutTimeouts(migrate);

    const clock = replace.clock ?? systemClock;
    const transport = settings.DATABASE_URL
      ? throughPostgres(settings.DATABASE_URL, log)
      : inProcess;
    const bus = await createEventBus(transport, log);
    started.push(bus.stop);

    const sockets = createSocketHub();
    const context: Context = {
      settings,
      publicUrl: () => settings.PUBLIC_URL ?? app.listeningOrigin,
      log,
      clock,
      db: database.db,
      withoutTimeouts: database.withoutTimeouts,
      searchDb: database.searchDb,
      waitingForDb: database.waiting,
      inTurn: createTurns(),
      bus,
      jobs: createJobQueue(database, log),
      throttle: settings.RATE_LIMITS === 'on' ? createThrottle(database) : noThrottle,
      sockets,
      media: await createMediaStore(settings),
      mailer: createMailer(settings, log),
      facebook: createFacebook(settings),
      notifier: inAppNotifier(database.db, sockets),
      push:
        settings.EXPO_PUSH === 'on'
          ? await createExpoNotifier(settings, database.db, clock, log)
          : null,
      ...replace,
    };
    const app: FastifyInstance = await buildApp(context, checkAnswers);

    started.push(context.jobs.stop);
    await context.jobs.start(workers(context));
    started.push(startFeatures(context), () => app.close());
    if (settings.METRICS_PORT !== undefined) {
      const metrics = metricsServer(app, context);
      started.push(() => metrics.close());
      await listen(metrics, settings.METRICS_HOST, settings.METRICS_PORT, 'METRICS_');
    }
    return { url: await listen(app, settings.HOST, settings.PORT), context, stop };
  } catch (failure) {
    await stop();
    throw failure;
  }
}
