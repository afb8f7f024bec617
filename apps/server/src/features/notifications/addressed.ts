import type { Db } from '../../db/tables';
import { noticeNotifications, type Addressed } from '../notices';
import { messageNotifications } from './of-messages';

export interface Sources {
  messageIds?: string[];
  noticeIds?: string[];
}

export function merged(batch: Sources[]): Sources {
  return {
    messageIds: batch.flatMap(({ messageIds = [] }) => messageIds),
    noticeIds: batch.flatMap(({ noticeIds = [] }) => noticeIds),
  };
}

/** What these say, and to whom. Socket, push and email all take their words from here. */
export async function notificationsOf(
  db: Db,
  { messageIds = [], noticeIds = [] }: Sources,
): Promise<Addressed[]> {
  return [
    ...(messageIds.length > 0 ? await messageNotifications(db, messageIds) : []),
    ...(noticeIds.length > 0 ? await noticeNotifications(db, noticeIds) : []),
  ];
}
