import { byId, pageOf } from '../models/fields';
import * as s from '../schema';
import type { Endpoint } from './endpoint';
import { searchFilters } from './search';

/** A saved search. Only its owner ever sees it. */
const alert = s.object({
  id: s.uuid(),
  /** What it looks for today, ready for `GET /items/search`. */
  search: searchFilters,
  grows: s.boolean(),
  created_at: s.timestamp(),
});
export type Alert = s.Infer<typeof alert>;

export const alertEndpoints = {
  saveAlert: {
    method: 'POST',
    path: '/alerts',
    summary:
      'Save a search, to be notified of each new listing that it would find. ' +
      'With `grows`, its age moves on month by month. A repeat returns the first',
    access: 'good-standing',
    body: s.object({ id: s.uuid(), ...searchFilters.shape, grows: s.optional(s.boolean()) }),
    response: alert,
  },
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    summary: 'The caller’s alerts, newest first. They always fit on one page',
    access: 'signed-in',
    response: pageOf(alert),
  },
  deleteAlert: {
    method: 'DELETE',
    path: '/alerts/:id',
    summary: 'Delete one of the caller’s alerts, if it is still there',
    access: 'good-standing',
    params: byId,
  },
} satisfies Record<string, Endpoint>;
