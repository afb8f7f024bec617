import { foldText } from '@hand-me-down/contract';
import { createUserStore } from '@/core';

const KEPT = 8;

/** Latest first. They stay on this device. */
export const useRecentSearches = createUserStore<{ searches: string[] }>('recent-searches', {
  searches: [],
});

export function rememberSearch(words: string): void {
  const folded = foldText(words);
  if (folded.length < 2) return;
  const others = useRecentSearches.getState().searches.filter((old) => foldText(old) !== folded);
  useRecentSearches.setState({ searches: [words, ...others].slice(0, KEPT) });
}

export function forgetSearches(): void {
  useRecentSearches.setState({ searches: [] });
}
