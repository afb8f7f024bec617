#!/usr/bin/env node
import path from 'node:path';
import { backUp, restore } from './backup/backup';
import { loadSettings } from './settings';
import { exitWith, StartupError } from './startup-error';

const USAGE = `Usage: hand-me-down [COMMAND]

  serve            Migrate, then serve the API and the web app (the default)
  sql [SQL]        Run SQL on the database, or open a console
  backup FOLDER    Copy the database and its photos into a new folder
  restore FOLDER   Copy a backup into an empty database and the media store

Settings come from the environment, or from .env in this folder.`;

// What follows the command is left in place for it to read.
const [command = 'serve'] = process.argv.splice(2, 1);
const [folder] = process.argv.slice(2);

try {
  if (command === 'serve') {
    await import('./main');
  } else if (command === 'sql') {
    await import('./sql-console');
  } else if (command === 'backup' && folder) {
    console.log(
      `Backed up the database and ${await backUp(loadSettings(), path.resolve(folder))} files.`,
    );
  } else if (command === 'restore' && folder) {
    console.log(
      `Restored the database and ${await restore(loadSettings(), path.resolve(folder))} files.`,
    );
  } else if (['help', '--help', '-h'].includes(command)) {
    console.log(USAGE);
  } else {
    throw new StartupError(USAGE);
  }
} catch (failure) {
  exitWith(failure);
}
