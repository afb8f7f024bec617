import { core } from './001-core';

/** Run in the order of their names. A released migration is never edited: add another. */
export const migrations: Record<string, string> = {
  '001-core': core,
};
