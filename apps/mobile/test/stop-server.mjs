import { once } from 'node:events';
import { rm } from 'node:fs/promises';

export default async function stopServer() {
  const { server, dataFolder } = globalThis.testServer;
  if (server.kill()) await once(server, 'exit');
  await rm(dataFolder, { recursive: true, force: true });
}
