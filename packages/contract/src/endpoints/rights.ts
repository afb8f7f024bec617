import { profile } from '../models/profile';
import type { Endpoint } from './endpoint';

export const rightsEndpoints = {
  exportMe: {
    method: 'GET',
    path: '/me/export',
    summary: 'A zip of the caller’s data, as JSON, and their photos',
    access: 'signed-in',
    produces: 'application/zip',
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account. Sent messages remain, from “Deleted user”',
    access: 'signed-in',
    response: profile,
  },
} satisfies Record<string, Endpoint>;
