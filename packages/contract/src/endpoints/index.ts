import { alertEndpoints } from './alerts';
import { authEndpoints } from './auth';
import { blockEndpoints } from './blocks';
import { conversationEndpoints } from './conversations';
import type { Input } from './endpoint';
import { facebookEndpoints } from './facebook';
import { impactEndpoints } from './impact';
import { itemEndpoints } from './items';
import { likeEndpoints } from './likes';
import { meetupEndpoints } from './meetups';
import { noticeEndpoints } from './notices';
import { notificationEndpoints } from './notifications';
import { pageEndpoints } from './pages';
import { parentEndpoints } from './parents';
import { pickupEndpoints } from './pickups';
import { profileEndpoints } from './profile';
import { requestEndpoints } from './requests';
import { rightsEndpoints } from './rights';
import { searchEndpoints } from './search';
import { mediaEndpoints, serviceEndpoints } from './service';
import { supportEndpoints } from './support';
import { wantedEndpoints } from './wanted';

export const endpointGroups = {
  auth: authEndpoints,
  facebook: facebookEndpoints,
  profile: profileEndpoints,
  items: itemEndpoints,
  search: searchEndpoints,
  alerts: alertEndpoints,
  wanted: wantedEndpoints,
  likes: likeEndpoints,
  requests: requestEndpoints,
  conversations: conversationEndpoints,
  pickups: pickupEndpoints,
  parents: parentEndpoints,
  meetups: meetupEndpoints,
  impact: impactEndpoints,
  notices: noticeEndpoints,
  notifications: notificationEndpoints,
  blocks: blockEndpoints,
  support: supportEndpoints,
  rights: rightsEndpoints,
  media: mediaEndpoints,
  pages: pageEndpoints,
  service: serviceEndpoints,
};

export type EndpointGroups = typeof endpointGroups;

type Intersection<U> = (U extends unknown ? (part: U) => void : never) extends (
  whole: infer I,
) => void
  ? I
  : never;

export type Endpoints = Intersection<EndpointGroups[keyof EndpointGroups]>;
export type EndpointName = keyof Endpoints;

/** The whole API: the one source of validation, access rules, the client and OpenAPI. */
export const endpoints = Object.assign({}, ...Object.values(endpointGroups)) as Endpoints;

/** The JSON that a call takes. */
export type Body<Name extends EndpointName> =
  Input<Endpoints[Name]> extends { body: infer B } ? B : never;
