import { pageOf, pageQuery } from '../models/fields';
import { notice } from '../models/notice';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

export const noticeEndpoints = {
  listNotices: {
    method: 'GET',
    path: '/notices',
    summary: 'What the caller has been told outside chats, latest first',
    access: 'signed-in',
    query: s.object(pageQuery),
    response: pageOf(notice),
  },
  markNoticesRead: {
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark notices read, up to and including those made at `until`',
    access: 'signed-in',
    body: s.object({ until: s.timestamp() }),
  },
} satisfies Record<string, Endpoint>;
