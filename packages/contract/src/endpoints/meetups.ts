import { byId, districtCode, pageOf, pageQuery } from '../models/fields';
import { meetup, participant } from '../models/meetup';
import { limits } from '../rules/limits';
import { hostingNeeds } from '../rules/meetups';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

const plan = {
  title: s.text({ name: 'a title', min: limits.titleMin, max: limits.titleMax }),
  venue: s.text({ name: 'a public place', min: limits.titleMin, max: limits.venue }),
  starts_at: s.timestamp(),
  ...s.partial({
    details: s.text({ name: 'details', min: 0, max: limits.description, multiline: true }),
    district_code: districtCode,
  }),
};

const onMeetup = { access: 'good-standing', params: byId, response: meetup } as const;

export const meetupEndpoints = {
  listMeetups: {
    method: 'GET',
    path: '/meetups',
    summary: 'Meet-ups that are not yet over, soonest first. Without `radius_miles`, the whole UK',
    access: 'signed-in',
    query: s.object({
      ...s.partial({ from_district: districtCode, radius_miles: s.number(0, 1000) }),
      ...pageQuery,
    }),
    response: pageOf(meetup),
  },
  listMyMeetups: {
    method: 'GET',
    path: '/me/meetups',
    summary: 'Meet-ups that the caller is hosting or going to, cancelled ones too, soonest first',
    access: 'signed-in',
    query: s.object(pageQuery),
    response: pageOf(meetup),
  },
  getHosting: {
    method: 'GET',
    path: '/me/hosting',
    summary: 'What the caller still needs before they can host a meet-up',
    access: 'signed-in',
    response: s.object({ missing: s.array(s.oneOf(hostingNeeds)) }),
  },
  hostMeetup: {
    method: 'POST',
    path: '/meetups',
    summary: 'Post a meet-up. Needs a hand-over, and a confirmed email or Facebook sign-in',
    access: 'good-standing',
    body: s.object({ id: s.uuid(), ...plan }),
    response: meetup,
  },
  getMeetup: {
    ...onMeetup,
    method: 'GET',
    path: '/meetups/:id',
    summary: 'One meet-up',
    access: 'signed-in',
  },
  editMeetup: {
    ...onMeetup,
    method: 'PATCH',
    path: '/meetups/:id',
    summary: 'Change the caller’s meet-up, and tell those going',
    body: s.object(s.partial(plan)),
  },
  cancelMeetup: {
    ...onMeetup,
    method: 'POST',
    path: '/meetups/:id/cancel',
    summary: 'Cancel the caller’s meet-up, and tell those going',
  },
  joinMeetup: {
    ...onMeetup,
    method: 'PUT',
    path: '/meetups/:id/going',
    summary: 'Say that the caller is going. The host then sees their name',
  },
  leaveMeetup: {
    ...onMeetup,
    method: 'DELETE',
    path: '/meetups/:id/going',
    summary: 'Say that the caller is not going',
  },
  listMeetupGuests: {
    method: 'GET',
    path: '/meetups/:id/going',
    summary: 'Who is going, earliest first. For the host only',
    access: 'signed-in',
    params: byId,
    query: s.object(pageQuery),
    response: pageOf(participant),
  },
} satisfies Record<string, Endpoint>;
