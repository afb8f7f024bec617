import pg from 'pg';

/** Lost connections, lack of resources, and a server that is stopping or has cancelled a slow query. */
const POSTGRES_CLASSES = /^(08|53|57)/;
const NETWORK_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'EAI_AGAIN',
];
/** `pg` gives its own errors no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout)|is not queryable$/;

/** Whether a failure is the database being away or overloaded, which a retry may cure, and not a bug. */
export function isOutage(failure: unknown): boolean {
  if (failure instanceof pg.DatabaseError) return POSTGRES_CLASSES.test(failure.code ?? '');
  if (!(failure instanceof Error)) return false;
  const { code = '', message } = failure as NodeJS.ErrnoException;
  return NETWORK_CODES.includes(code) || DRIVER_MESSAGES.test(message);
}
