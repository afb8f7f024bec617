import type { Context } from '../../context';
import type { Routes } from '../../http/handlers';
import type { Workers } from '../../jobs/queue';
import { refreshSearchWords } from './planning/known-words';
import { searchItems } from './search';

export { matchesSearch, matchesSearchParam, matchesStoredSearch } from './condition';
export {
  cuesOfListing,
  cuesOfSearch,
  isSettled,
  mayBeCorrectedTo,
  possibleReadings,
  wordsOfAnyReading,
} from './forecast';
export {
  correctedQuery,
  parseSearch,
  type ParsedSearch,
  type PlacedFilters,
} from './language/parse';
export { vocabularyVersion } from './language/vocabulary';
export { toTsquery } from './language/terms';
export { filterTerms } from './planning/estimate';
export { keepCommonWords } from './planning/common-words';
export { areasWithin, boxAround, distanceFrom, growingRadiuses } from './planning/geography';
export { placeFilters, understandSearch } from './search';
export { refreshSearchWords, searchItems };

export const searchRoutes: Routes<'search'> = {
  searchItems: ({ ctx, caller, query }) => searchItems(ctx, caller, query),
};

export function searchWorkers(ctx: Context): Pick<Workers, 'refresh-search-words'> {
  return {
    'refresh-search-words': {
      run: () => ctx.withoutTimeouts(refreshSearchWords),
      schedule: '40 3 * * *',
    },
  };
}
