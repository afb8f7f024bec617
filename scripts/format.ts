import { run } from './support/run';

if (!(await run('prettier', ['--write', '--list-different', '.']))) process.exitCode = 1;
