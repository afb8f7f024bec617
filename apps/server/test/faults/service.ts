import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, renameSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { startExpoStandIn } from '../expo-stand-in';
import { freePort, startPostgres } from '../postgres';
import { newFolder } from '../storage';
import { startBalancer } from './balancer';

const main = path.join(import.meta.dirname, '../../src/main.ts');

/** Resolves, once the instance is serving, with how to `kill -9` it. */
async function launch(env: Record<string, string>, log: string[]) {
  const child = spawn(process.execPath, ['--import', import.meta.resolve('tsx'), main], {
    cwd: env.DATA_DIR,
    env,
  });
  const exited = once(child, 'exit');
  const kill = async () => void (child.kill('SIGKILL'), await exited);
  onTestFinished(kill);
  await new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) =>
        line.includes('running at') ? resolve() : log.push(line),
      );
    }
    void exited.then(() => reject(new Error(`An instance did not start:\n${log.slice(-20)}`)));
  });
  return { kill, isRunning: () => child.exitCode === null && child.signalCode === null };
}

/** The media folder is a link, which can be pointed in one step at something that is no folder. */
function mediaLink(dataDir: string) {
  const inData = (name: string) => path.join(dataDir, name);
  mkdirSync(inData('working'));
  writeFileSync(inData('broken'), '');
  const pointAt = (target: 'working' | 'broken') => {
    symlinkSync(target, inData('next'));
    renameSync(inData('next'), inData('media'));
  };
  pointAt('working');
  return pointAt;
}

/** Two instances in processes of their own, all that they depend on, and the ways to break it. */
export async function startService() {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const expo = await startExpoStandIn();
  onTestFinished(expo.stop);
  const DATA_DIR = newFolder();
  const pointMediaAt = mediaLink(DATA_DIR);

  const ports = [await freePort()];
  do ports[1] = await freePort();
  while (ports[0] === ports[1]);
  const log: string[] = [];
  const settings = {
    ...expo.settings,
    EXPO_TIMEOUT_MS: '2000',
    DATABASE_URL: postgres.url,
    DATA_DIR,
    WEB_DIR: 'none',
    LOG_LEVEL: 'error',
  };
  const start = (port: number) => launch({ ...settings, PORT: String(port) }, log);
  const instances = await Promise.all(ports.map(start));
  const balancer = await startBalancer(ports);
  onTestFinished(balancer.stop);

  /** Each lasts about `ms`. `variant` is any whole number. */
  const faults: Record<string, (ms: number, variant: number) => Promise<void>> = {
    async 'kill -9'(ms, variant) {
      const which = variant % ports.length;
      await instances[which].kill();
      await sleep(ms);
      instances[which] = await start(ports[which]);
    },
    'fast restart of PostgreSQL': (ms) => postgres.restart('fast', ms),
    'immediate restart of PostgreSQL': (ms) => postgres.restart('immediate', ms),
    'cut connections': balancer.cut,
    async 'media store failing'(ms) {
      pointMediaAt('broken');
      await sleep(ms);
      pointMediaAt('working');
    },
    async 'push service failing'(ms, variant) {
      const failure = ([500, 503, 429, 'hang'] as const)[variant % 4];
      expo.failures.push(...Array(1000).fill(failure));
      await sleep(ms);
      expo.failures.length = 0;
    },
  };

  return {
    url: balancer.url,
    answers: balancer.answers,
    expo,
    faults,
    log,
    allRunning: () => instances.every(({ isRunning }) => isRunning()),
    /** Each instance's own answer to `GET /ready`. */
    readiness: () =>
      Promise.all(
        ports.map(async (port) => (await fetch(`http://127.0.0.1:${port}/ready`)).status),
      ),
    async sql(text: string) {
      const client = new pg.Client(postgres.url);
      await client.connect();
      return (await client.query(text).finally(() => client.end())).rows;
    },
  };
}

export type Service = Awaited<ReturnType<typeof startService>>;
