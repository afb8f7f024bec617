import { ensureChromium } from './support/chromium';
import { appFolder, chooseSteps, run, runSteps } from './support/run';

const [suite, ...args] = process.argv.slice(2);

const suites = {
  server: () => run('vitest', ['run', ...args]),
  app: () => run('npm', ['test', '--', ...args], { cwd: appFolder }),
  browser: async () => (await ensureChromium()) && run('playwright', ['test', ...args]),
};

await runSteps(chooseSteps(suites, suite));
