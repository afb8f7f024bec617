import { execFileSync, spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Postgres {
  url: string;
  /** `immediate` skips the checkpoint, as a crash does, so the next start replays the log. */
  restart: (mode: keyof typeof shutdowns, downMs: number) => Promise<void>;
  stop: () => Promise<void>;
}

const DEBIAN = '/usr/lib/postgresql';
const shutdowns = { fast: 'SIGINT', immediate: 'SIGQUIT' } as const;

/** The folder that holds PostgreSQL's server programs, if they are installed. */
export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort().reverse() : [];
  return [
    ...versions.map((version) => path.join(DEBIAN, version, 'bin')),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ].find((folder) => ['initdb', 'postgres'].every((name) => existsSync(path.join(folder, name))));
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivileged(folder: string): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  chownSync(folder, id('-u'), id('-g'));
  return { uid: id('-u'), gid: id('-g') };
}

/** Resolves, once the server accepts connections, with how to end it. */
async function launch(program: string, args: string[], as: SpawnOptionsWithoutStdio) {
  const server = spawn(program, args, as);
  const exited = once(server, 'exit');

  await new Promise<void>((resolve, reject) => {
    let startLog: string | null = '';
    server.stderr.on('data', (chunk) => {
      if (startLog === null) return;
      startLog += chunk;
      if (!startLog.includes('ready to accept connections')) return;
      startLog = null;
      resolve();
    });
    void exited.then(() => reject(new Error(`PostgreSQL did not start:\n${startLog}`)));
  });

  return async (signal: NodeJS.Signals) => {
    server.kill(signal);
    await exited;
  };
}

/** A throwaway server on loopback. `settings` are PostgreSQL's own. */
export async function startPostgres(
  settings: Record<string, string> = { fsync: 'off' },
): Promise<Postgres> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed');
  const folder = mkdtempSync(path.join(tmpdir(), 'hand-me-down-postgres-'));
  const as = { ...unprivileged(folder), cwd: folder };
  const port = await freePort();

  const setUp = ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '-N'];
  execFileSync(path.join(programs, 'initdb'), setUp, as);
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  }).map(([name, value]) => `--${name}=${value}`);
  const start = () => launch(path.join(programs, 'postgres'), ['-D', folder, ...flags], as);
  let end = await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async restart(mode, downMs) {
      await end(shutdowns[mode]);
      await sleep(downMs);
      end = await start();
    },
    async stop() {
      await end(shutdowns.fast);
      rmSync(folder, { recursive: true });
    },
  };
}
