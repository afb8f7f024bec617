import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { freePort } from './postgres';

/** SeaweedFS, from where `.ci/run` installs it or from the PATH. */
export const weed = [
  path.join(import.meta.dirname, '../../../.tools/seaweedfs/bin'),
  ...(process.env.PATH ?? '').split(path.delimiter),
]
  .map((folder) => path.join(folder, 'weed'))
  .find((file) => existsSync(file));

/** A real S3-compatible store on loopback, with one private bucket. */
export async function startSeaweed() {
  const folder = mkdtempSync(path.join(tmpdir(), 'hand-me-down-s3-'));
  const [accessKey, secretKey, Bucket] = ['hand-me-down', 'not-a-real-secret', 'photos'];
  const identity = {
    name: 'app',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write'],
  };
  writeFileSync(path.join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) {
      do ports[flag] = await freePort();
      while (new Set(Object.values(ports)).size < Object.keys(ports).length);
    }
  }
  const flags = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 16,
    'volume.max': 50,
    'volume.minFreeSpace': '10MiB',
  };
  const args = Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`);
  const server = spawn(weed!, ['server', ...args], { cwd: folder, stdio: 'ignore' });
  const exited = once(server, 'exit');
  const stop = async () => {
    server.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true, force: true });
  };

  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const client = new S3Client({
    endpoint,
    region: 'eu-west-2',
    forcePathStyle: true,
    maxAttempts: 1,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  });
  for (let tries = 0; ; tries++) {
    try {
      await client.send(new CreateBucketCommand({ Bucket })).catch(() => undefined);
      await client.send(new PutObjectCommand({ Bucket, Key: 'ready', Body: 'x'.repeat(9999) }));
      break;
    } catch (failure) {
      if (tries === 300 || server.exitCode !== null) throw await stop().then(() => failure);
      await sleep(250);
    }
  }
  return {
    settings: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    stop,
  };
}
