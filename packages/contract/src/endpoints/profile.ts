import { displayName, districtCode } from '../models/fields';
import { notificationSettings, profile } from '../models/profile';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

export const profileEndpoints = {
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in parent',
    access: 'signed-in',
    response: profile,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Edit the profile. `move_listings` moves live listings to the profile’s district',
    access: 'good-standing',
    body: s.object(
      s.partial({
        display_name: displayName,
        district_code: districtCode,
        move_listings: s.boolean(),
        notifications: s.object(s.partial(notificationSettings.shape)),
      }),
    ),
    response: profile,
  },
  setAvatar: {
    method: 'PUT',
    path: '/me/avatar',
    summary: 'Set the profile photo',
    access: 'good-standing',
    upload: true,
    response: profile,
  },
  removeAvatar: {
    method: 'DELETE',
    path: '/me/avatar',
    summary: 'Remove the profile photo',
    access: 'good-standing',
    response: profile,
  },
  registerDevice: {
    method: 'PUT',
    path: '/me/device',
    summary: 'Register this session’s push token. `pushes` says whether this server sends any',
    access: 'good-standing',
    body: s.object({
      token: s.text({ name: 'a push token', max: 500 }),
      platform: s.oneOf(['ios', 'android']),
    }),
    response: s.object({ pushes: s.boolean() }),
  },
} satisfies Record<string, Endpoint>;
