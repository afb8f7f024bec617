import * as s from '../schema';
import type { Endpoint } from './endpoint';

export const mediaEndpoints = {
  getMedia: {
    method: 'GET',
    path: '/media/*',
    summary: 'A listing’s photo, a profile photo or a thumbnail of either',
    access: 'public',
    params: s.object({ '*': s.text({ name: 'a path', min: 0, max: 200 }) }),
    produces: 'image/jpeg',
  },
} satisfies Record<string, Endpoint>;

export const serviceEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 once the server can reach its database',
    access: 'public',
    response: s.object({ status: s.oneOf(['ok']) }),
  },
  getReadiness: {
    method: 'GET',
    path: '/ready',
    summary: 'Answers 200 while a load balancer should send this instance calls',
    access: 'public',
    response: s.object({ status: s.oneOf(['ok']) }),
  },
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'public',
    produces: 'application/json',
  },
} satisfies Record<string, Endpoint>;
