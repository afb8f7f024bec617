import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { appFolder, run } from './support/run';

if (existsSync('.env')) process.loadEnvFile();

function localNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  const outward = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return outward?.address ?? 'localhost';
}

const { EXPO_PUBLIC_API_URL, PUBLIC_URL, PORT = '3000' } = process.env;
const address = EXPO_PUBLIC_API_URL ?? PUBLIC_URL ?? `http://${localNetworkAddress()}:${PORT}`;
console.log(`The app will call the server at ${address}`);
console.log('For a phone to reach it, start it in another terminal: HOST=0.0.0.0 npm run demo');

const env = { EXPO_PUBLIC_API_URL: address };
if (!(await run('expo', ['start', ...process.argv.slice(2)], { cwd: appFolder, env }))) {
  process.exitCode = 1;
}
