import * as s from '../schema';
import type { Endpoint } from './endpoint';

const webPage = { method: 'GET', access: 'public', produces: 'text/html' } as const;

export const pageEndpoints = {
  getTerms: { ...webPage, path: '/terms', summary: 'The terms of use' },
  getPrivacy: { ...webPage, path: '/privacy', summary: 'The privacy notice' },
  getDeleteAccount: {
    ...webPage,
    path: '/delete-account',
    summary: 'How to delete an account without the phone app',
  },
  getSharedItem: {
    ...webPage,
    path: '/share/:id',
    summary: 'A link to an item, with a preview for messaging apps and nothing about its giver',
    params: s.object({ id: s.uuid() }),
  },
} satisfies Record<string, Endpoint>;
