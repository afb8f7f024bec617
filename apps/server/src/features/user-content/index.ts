import type { Tx } from '../../db/command';
import type { Db } from '../../db/tables';

/** What a report keeps, so that editing or deleting the content cannot hide it from a moderator. */
export interface Snapshot {
  /** The parent who answers for the content. */
  userId: string | null;
  itemId?: string;
  content: object;
  photoPaths: string[];
}

interface Exported {
  /** Each becomes a JSON file of that name. */
  records: Record<string, unknown>;
  photoPaths?: string[];
}

/**
 * How one kind of thing that parents make is reported, exported and erased. Each kind declares this
 * once. How it is hidden is SQL, since moderators run it: see `moderation_internal.set_item_hidden`.
 */
export interface UserContent {
  /** Refuses where the reporter may not see the thing. */
  snapshot?: (tx: Tx, reporterId: string, id: string) => Promise<Snapshot>;
  /** The most photos that a snapshot can have, if any. */
  snapshotPhotos?: number;
  export: (db: Db, userId: string) => Promise<Exported>;
  /** Runs before a profile is deleted, for whatever its foreign keys do not settle. */
  erase?: (tx: Tx, userId: string) => Promise<void>;
}
