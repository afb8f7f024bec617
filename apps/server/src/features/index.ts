import type { Context } from '../context';
import type { AllRoutes } from '../http/handlers';
import type { Workers } from '../jobs/queue';
import { alertRoutes, alertWorkers } from './alerts';
import { announcementWorkers } from './announcements';
import { authRoutes, authWorkers } from './auth';
import { blockRoutes } from './blocks';
import { conversationRoutes, relayToSockets } from './conversations';
import { facebookRoutes, facebookWorkers } from './facebook';
import { impactRoutes } from './impact';
import { itemRoutes } from './items';
import { likeRoutes } from './likes';
import { meetupRoutes, meetupWorkers } from './meetups';
import { watchModeration } from './moderation';
import { noticeRoutes } from './notices';
import { notificationRoutes, notificationWorkers, notifyOpenApps } from './notifications';
import { pageRoutes } from './pages';
import { parentRoutes } from './parents';
import { mediaRoutes, photoWorkers } from './photos';
import { pickupRoutes, pickupWorkers } from './pickups';
import { profileRoutes } from './profile';
import { recallWorkers } from './recalls';
import { requestRoutes } from './requests';
import { rightsRoutes, rightsWorkers } from './rights';
import { keepCommonWords, searchRoutes, searchWorkers } from './search';
import { serviceRoutes } from './service';
import { supportRoutes, supportWorkers } from './support';
import { upkeepWorkers } from './upkeep';
import { wantedRoutes, wantedWorkers } from './wanted';

/** An endpoint without a handler, like a job without a worker, fails the type check. */
export const routes: AllRoutes = {
  auth: authRoutes,
  facebook: facebookRoutes,
  profile: profileRoutes,
  items: itemRoutes,
  search: searchRoutes,
  alerts: alertRoutes,
  wanted: wantedRoutes,
  likes: likeRoutes,
  requests: requestRoutes,
  conversations: conversationRoutes,
  pickups: pickupRoutes,
  parents: parentRoutes,
  meetups: meetupRoutes,
  impact: impactRoutes,
  notices: noticeRoutes,
  notifications: notificationRoutes,
  blocks: blockRoutes,
  support: supportRoutes,
  rights: rightsRoutes,
  media: mediaRoutes,
  pages: pageRoutes,
  service: serviceRoutes,
};

export function workers(ctx: Context): Workers {
  return {
    ...authWorkers(ctx),
    ...facebookWorkers(ctx),
    ...notificationWorkers(ctx),
    ...photoWorkers(ctx),
    ...alertWorkers(ctx),
    ...wantedWorkers(ctx),
    ...announcementWorkers(ctx),
    ...pickupWorkers(ctx),
    ...meetupWorkers(ctx),
    ...upkeepWorkers(ctx),
    ...searchWorkers(ctx),
    ...supportWorkers(ctx),
    ...rightsWorkers(ctx),
    ...recallWorkers(ctx),
  };
}

/** Starts what runs outside calls and jobs, and returns how to stop it. */
export function startFeatures(ctx: Context): () => Promise<void> {
  ctx.bus.subscribe((event) => relayToSockets(ctx, event));
  ctx.bus.subscribe(notifyOpenApps(ctx));
  const stops = [watchModeration(ctx), keepCommonWords(ctx)];
  return async () => {
    for (const stop of stops) await stop();
  };
}
