// npm runs `prepare` when it packs this project or installs it from git, which need the build, but also
// after every install in a checkout, which does not.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const startedInside = !path.relative('.', process.env.INIT_CWD ?? '.').startsWith('..');
if (!startedInside || ['pack', 'publish'].includes(process.env.npm_command)) {
  // On stderr, because `npm pack` prints the tarball's name on stdout.
  const options = { stdio: ['ignore', 2, 2] };
  process.exitCode =
    spawnSync(process.execPath, ['scripts/launch.js', 'scripts/build.ts'], options).status ?? 1;
}
