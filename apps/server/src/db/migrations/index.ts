import { core } from './001-core';
import { search } from './003-search';

/** Run in the order of their names. A released migration is never edited: add another. */
export const migrations: Record<string, string> = {
  '001-core': core,
  '003-search': search,
};
