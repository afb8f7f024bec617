import { sql, type RawBuilder } from 'kysely';
import type { Param } from '../../../db/prepared';
import type { Stem } from './estimate';
import type { Probe, Scan } from './probe';

// The keys are those that `search_keys` makes, in the search migration.

function keyOf(word: string, field: Stem['field'], area?: Scan['area']): string {
  if (area) return `'${word}${field === 't' ? '@' : '/'}${area.code}'`;
  return field === 't' ? `'${word}'` : `'${word}/':*`;
}

function plannedKeys({ scans, clues, days }: Probe): string[] {
  return scans.map(({ area, districts }) => {
    const needs = clues.map(({ stems }) =>
      stems.map(({ word, field }) => keyOf(word, field, area)),
    );
    if (days.length > 0) needs.push(days.map((day) => keyOf(`@${day}`, 't', area)));
    if (districts) needs.push(districts.map(({ code }) => code));
    return needs.map((keys) => `(${keys.join('|')})`).join('&');
  });
}

/**
 * An array with a tsquery for each scan, and one for each stray that turns out to be listed. Between
 * them they find every match, and some other listings.
 */
export function keysFor<Query extends { probe: Probe }>(param: Param<Query>): RawBuilder<unknown> {
  const strays = param('text[]', ({ probe }) => probe.clues.flatMap((clue) => clue.strays));
  const anywhere = sql.lit(`${keyOf('%1$s', 't')}|${keyOf('%1$s', 'd')}`);
  return sql`${param('tsquery[]', ({ probe }) => plannedKeys(probe))} || ARRAY(
    SELECT format(${anywhere}, word)::tsquery FROM search_words WHERE word = ANY (${strays})
  )`;
}
