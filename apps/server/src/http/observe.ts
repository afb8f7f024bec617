import { sum } from 'd3-array';
import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../context';

/** Gives each call an id and a line in the log. Only the route is logged: an address may hold a search. */
export function logCalls(app: FastifyInstance, { settings }: Context): void {
  const level = settings.production ? 'info' : 'debug';
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log[level](
      { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
      'Answered',
    );
    done();
  });
}

/** Prometheus metrics, as a server of their own, so that the public port can never show them. */
export function metricsServer(app: FastifyInstance, ctx: Context): FastifyInstance {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const calls = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a call',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    calls.observe(
      { method, route: routeOptions.url ?? 'none', status: statusCode },
      elapsedTime / 1000,
    );
    done();
  });

  const gauge = (name: string, help: string, read: () => number | Promise<number>): Gauge =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });
  gauge('open_sockets', 'Open WebSockets', () => app.websocketServer.clients.size);
  gauge('database_waiting_calls', 'Calls waiting for a database connection', () =>
    sum(Object.values(ctx.waitingForDb())),
  );
  gauge('event_bus_connected', 'Whether events from other instances arrive', () =>
    Number(ctx.bus.isConnected()),
  );
  gauge('overdue_jobs', 'Jobs that have waited over a minute, on any instance', () =>
    ctx.jobs.overdue().catch(() => NaN),
  );

  return Fastify().get('/metrics', (_, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
