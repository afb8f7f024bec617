import { once } from 'node:events';
import { rm } from 'node:fs/promises';

export default async function stopServer() {
  const { server, dataFolder, facebook } = globalThis.testServer;
  await facebook.stop();
  if (server.kill()) await once(server, 'exit');
  await rm(dataFolder, { recursive: true, force: true });
}
