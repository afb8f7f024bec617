import { unattendedExpo } from './support/expo';
import { chooseSteps, run, runSteps } from './support/run';

const checks = {
  format: () => run('prettier', ['--check', '.']),
  lint: () => run('eslint', ['--max-warnings', '0', '.']),
  types: async () => {
    const results = [await run('tsc', ['-p', '.']), await run('tsc', ['-p', 'apps/mobile'])];
    return results.every(Boolean);
  },
  imports: () => run('depcruise', ['apps', 'packages']),
  unused: () => run('knip', [], { env: unattendedExpo }),
};

await runSteps(chooseSteps(checks, process.argv[2]));
