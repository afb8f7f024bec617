import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { canCompileBytecode, exportApp } from './support/expo';
import { chooseSteps, rootFolder, runSteps } from './support/run';
import { firstScripts } from './support/service-worker';
import { ensureWebBuild, webFolder } from './support/web-build';

const PHONE_BUDGET = 5_000_000;
const WEB_BUDGET = 800_000;

function withinBudget(what: string, files: Buffer[], budget: number): boolean {
  const bytes = files.reduce((sum, file) => sum + file.length, 0);
  console.log(`${what}: ${Math.ceil(bytes / 1000)} KB, of ${budget / 1000} KB allowed`);
  return bytes > 0 && bytes <= budget;
}

async function phoneBundle(platform: 'ios' | 'android'): Promise<boolean> {
  const folder = path.join(rootFolder, 'apps/mobile/.expo/bundles', platform);
  if (!(await exportApp(platform, folder))) return false;
  if (!canCompileBytecode) {
    console.warn('Exported as JavaScript. The bytecode budget cannot be checked on Linux on Arm.');
    return true;
  }
  const files = globSync('**/*.hbc', { cwd: folder });
  const bytecode = files.map((file) => readFileSync(path.join(folder, file)));
  return withinBudget('Hermes bytecode', bytecode, PHONE_BUDGET);
}

async function webBundle(): Promise<boolean> {
  await ensureWebBuild();
  const scripts = firstScripts(webFolder).map((file) => readFileSync(path.join(webFolder, file)));
  const gzipped = scripts.map((script) => gzipSync(script));
  return withinBudget('Gzipped JavaScript before the first screen', gzipped, WEB_BUDGET);
}

const bundles = {
  ios: () => phoneBundle('ios'),
  android: () => phoneBundle('android'),
  web: webBundle,
};

await runSteps(chooseSteps(bundles, process.argv[2]));
