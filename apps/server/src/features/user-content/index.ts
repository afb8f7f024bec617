import type { Tx } from '../../db/command';

/** What a report keeps, so that editing or deleting the content cannot hide it from a moderator. */
export interface Snapshot {
  /** The parent who answers for the content. */
  userId: string | null;
  itemId?: string;
  content: object;
  photoPaths: string[];
}

/** How one kind of thing that parents make is reported and erased. Each kind declares this once. */
export interface UserContent {
  /** Refuses where the reporter may not see the thing. */
  snapshot?: (tx: Tx, reporterId: string, id: string) => Promise<Snapshot>;
  /** Runs before a profile is deleted, for whatever its foreign keys do not settle. */
  erase?: (tx: Tx, userId: string) => Promise<void>;
}
