import { spawn } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { tsImport } from 'tsx/esm/api';

/** One real server for the whole run, on a free port and an embedded database of its own. */
export default async function startServer() {
  const dataFolder = await mkdtemp(path.join(tmpdir(), 'hmd-app-'));
  const standIn = await tsImport('../../server/test/facebook.ts', import.meta.url);
  const facebook = await standIn.startFacebookStandIn();
  const settings = { PORT: '0', DATA_DIR: dataFolder, RATE_LIMITS: 'off', LOG_LEVEL: 'error' };
  const main = path.join(import.meta.dirname, '../../server/src/main.ts');
  const tsx = import.meta.resolve('tsx');
  // It starts in its data folder with a bare environment, so no developer's settings reach it.
  const server = spawn(process.execPath, ['--import', tsx, main], {
    cwd: dataFolder,
    env: { ...settings, ...facebook.settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.testServer = { server, dataFolder, facebook };

  process.env.EXPO_PUBLIC_API_URL = await new Promise((resolve, reject) => {
    server.once('exit', () => reject(new Error('The server stopped before it was ready')));
    server.stdout.on('data', (output) => {
      const address = /running at (http\S+)/.exec(output)?.[1];
      if (address) resolve(address);
      else process.stdout.write(output);
    });
  });
  facebook.register(process.env.EXPO_PUBLIC_API_URL);
  // Expo's own fetch is native code, which Jest replaces with a silent stub.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
}
