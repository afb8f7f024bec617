import { s } from '@hand-me-down/contract';
import { MOST_CORRECTIONS } from './readings';

const word = s.matching(/^[a-z]{1,30}$/);

/** The last row's position, and how the first page read the query, so later pages read it alike. */
export const searchKey = s.object({
  in_title: s.boolean(),
  distance: s.integer(-1),
  created_at: s.timestamp(),
  id: s.uuid(),
  /** Null in a list that fell back on limited results. */
  reading: s.nullable(
    s.object({
      unfinished: s.boolean(),
      corrections: s.where(
        s.array(s.object({ typed: word, meant: word, keep: s.boolean() })),
        ({ length }) => length <= MOST_CORRECTIONS,
        'Too many corrections',
      ),
    }),
  ),
});

export type SearchKey = s.Infer<typeof searchKey>;
