import { babyAndNursery } from './baby-and-nursery';
import { clothesAndKit } from './clothes-and-kit';
import { toysAndBooks } from './toys-and-books';

export type { Listing } from './listing';

/** Newest first. */
export const listings = [...toysAndBooks, ...clothesAndKit, ...babyAndNursery].sort(
  (a, b) => a.hoursAgo - b.hoursAgo,
);
