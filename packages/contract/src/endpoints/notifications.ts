import * as s from '../schema';
import type { Endpoint } from './endpoint';

const fromMail = {
  path: '/unsubscribe/:token',
  access: 'public',
  params: s.object({ token: s.uuid() }),
  produces: 'text/html',
} as const;

export const notificationEndpoints = {
  getUnsubscribe: { ...fromMail, method: 'GET', summary: 'The page that a mail’s last link opens' },
  unsubscribe: {
    ...fromMail,
    method: 'POST',
    summary: 'Stop notification emails, in one click (RFC 8058)',
    form: true,
  },
} satisfies Record<string, Endpoint>;
