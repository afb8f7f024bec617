import { pino, type Logger } from 'pino';
import type { Settings } from './settings';

/** Postgres errors quote the failing row in `detail`, and a row may hold a message or an address. */
function describeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLog({ LOG_LEVEL, production }: Settings): Logger {
  const readable = { target: 'pino-pretty', options: { ignore: 'pid,hostname' } };
  return pino({
    level: LOG_LEVEL,
    serializers: { err: describeError },
    transport: !production && process.stdout.isTTY ? readable : undefined,
  });
}
