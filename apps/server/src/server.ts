import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { systemClock } from './adapters/clock';
import { createFacebook } from './adapters/facebook';
import { createMailer } from './adapters/mailer';
import { diskMediaStore } from './adapters/media-store';
import { inAppNotifier } from './adapters/push-notifier';
import type { Context } from './context';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import { createTurns } from './db/turns';
import { startFeatures, workers } from './features';
import { buildApp } from './http/app';
import { createThrottle, noThrottle } from './http/rate-limits';
import { createJobQueue } from './jobs/queue';
import { createLog } from './log';
import { createEventBus } from './realtime/bus';
import { createSocketHub } from './realtime/hub';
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

async function listen(app: FastifyInstance, { HOST, PORT }: Settings): Promise<string> {
  try {
    return await app.listen({ host: HOST, port: PORT });
  } catch (failure) {
    const { code } = failure as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is already in use. Stop what is using it, or set PORT.`
        : `Can't listen on ${HOST}:${PORT} (${String(code)}). Check HOST and PORT.`,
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
    const database = await connect(settings, log);
    started.push(database.close);
    await migrate(database.db);

    const sockets = createSocketHub();
    const context: Context = {
      settings,
      publicUrl: () => settings.PUBLIC_URL ?? app.listeningOrigin,
      log,
      clock: systemClock,
      db: database.db,
      inTurn: createTurns(),
      bus: createEventBus(log),
      jobs: createJobQueue(database, log),
      throttle: settings.RATE_LIMITS === 'on' ? createThrottle(database) : noThrottle,
      sockets,
      media: diskMediaStore(path.join(settings.DATA_DIR, 'media')),
      mailer: createMailer(settings, log),
      facebook: createFacebook(settings),
      notifier: inAppNotifier(database.db, sockets),
      ...replace,
    };
    const app: FastifyInstance = await buildApp(context, checkAnswers);

    started.push(context.bus.settled, context.jobs.stop);
    await context.jobs.start(workers(context));
    started.push(startFeatures(context), () => app.close());
    return { url: await listen(app, settings), context, stop };
  } catch (failure) {
    await stop();
    throw failure;
  }
}
