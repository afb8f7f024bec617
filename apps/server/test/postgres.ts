import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface Postgres {
  url: string;
  stop: () => Promise<void>;
}

const DEBIAN = '/usr/lib/postgresql';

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
  const server = spawn(path.join(programs, 'postgres'), ['-D', folder, ...flags], as);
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

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async stop() {
      server.kill('SIGINT');
      await exited;
      rmSync(folder, { recursive: true });
    },
  };
}
