import path from 'node:path';
import { execa, type Options } from 'execa';

export const rootFolder = path.resolve(import.meta.dirname, '../..');
export const appFolder = path.join(rootFolder, 'apps/mobile');

/** Runs an installed tool in this terminal, and says whether it succeeded. */
export async function run(tool: string, args: string[], options: Options = {}): Promise<boolean> {
  const result = await execa(tool, args, {
    cwd: rootFolder,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    ...options,
  });
  if (result.code === 'ENOENT') console.error(result.shortMessage);
  return !result.failed;
}

export type Steps = Record<string, () => Promise<boolean>>;

/** Runs every step even after a failure, so that one run shows all that is wrong. */
export async function runSteps(steps: Steps): Promise<void> {
  const summary = [];
  for (const [name, step] of Object.entries(steps)) {
    console.log(`\n▸ ${name}`);
    const started = performance.now();
    const passed = await step();
    const seconds = Math.round((performance.now() - started) / 1000);
    summary.push(`${passed ? '✓' : '✗'} ${name} (${seconds} s)`);
    if (!passed) process.exitCode = 1;
  }
  console.log(`\n${summary.join('\n')}`);
}

/** The step that the command line names, or all of them when it names none. */
export function chooseSteps(steps: Steps, name: string | undefined): Steps {
  if (name === undefined) return steps;
  const step = steps[name];
  return step
    ? { [name]: step }
    : fail(`“${name}” is not one of ${Object.keys(steps).join(', ')}.`);
}

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}
