import { core } from './001-core';
import { facebook } from './002-facebook';
import { search } from './003-search';
import { safety } from './004-safety';
import { moderationConsole } from './005-moderation-console';
import { recalls } from './006-recalls';
import { handOvers } from './007-hand-overs';
import { alertsAndWanted } from './008-alerts-and-wanted';
import { meetups } from './009-meetups';
import { outreach } from './010-outreach';

/** Run in the order of their names. A released migration is never edited: add another. */
export const migrations: Record<string, string> = {
  '001-core': core,
  '002-facebook': facebook,
  '003-search': search,
  '004-safety': safety,
  '005-moderation-console': moderationConsole,
  '006-recalls': recalls,
  '007-hand-overs': handOvers,
  '008-alerts-and-wanted': alertsAndWanted,
  '009-meetups': meetups,
  '010-outreach': outreach,
};
