import * as s from '../schema';
import type { Endpoint } from './endpoint';

export const impactEndpoints = {
  getImpact: {
    method: 'GET',
    path: '/me/impact',
    summary: 'How many things the caller has passed on, and how many were rehomed near them',
    access: 'signed-in',
    response: s.object({
      given_count: s.integer(),
      /** In this UK calendar month. Null until the caller has a district. */
      nearby: s.nullable(s.object({ rehomed_count: s.integer(), radius_miles: s.integer() })),
    }),
  },
} satisfies Record<string, Endpoint>;
