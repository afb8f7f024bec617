import type { Context } from '../../context';
import type { Routes } from '../../http/handlers';
import type { Workers } from '../../jobs/queue';
import { joinMeetup, leaveMeetup } from './going';
import { cancelMeetup, editMeetup, hostMeetup, missingToHost } from './hosting';
import { getMeetup, listGuests, listMine, listNearby } from './meetups.queries';
import { sendMeetupReminders } from './telling';

export * from './safety';

export const meetupRoutes: Routes<'meetups'> = {
  listMeetups: ({ ctx, caller, query }) => listNearby(ctx, caller, query),
  listMyMeetups: ({ ctx, caller, query }) => listMine(ctx, caller, query),
  getHosting: async ({ ctx, caller }) => ({
    missing: await missingToHost(ctx.db, caller.id, ctx.clock.now()),
  }),
  hostMeetup: ({ ctx, caller, body }) => hostMeetup(ctx, caller, body),
  getMeetup: ({ ctx, caller, params }) => getMeetup(ctx.db, caller, params.id),
  editMeetup: ({ ctx, caller, params, body }) => editMeetup(ctx, caller, params.id, body),
  cancelMeetup: ({ ctx, caller, params }) => cancelMeetup(ctx, caller, params.id),
  joinMeetup: ({ ctx, caller, params }) => joinMeetup(ctx, caller, params.id),
  leaveMeetup: ({ ctx, caller, params }) => leaveMeetup(ctx, caller, params.id),
  listMeetupGuests: ({ ctx, caller, params, query }) =>
    listGuests(ctx.db, caller, params.id, query),
};

export function meetupWorkers(ctx: Context): Pick<Workers, 'send-meetup-reminders'> {
  return {
    'send-meetup-reminders': { run: () => sendMeetupReminders(ctx), schedule: '* * * * *' },
  };
}
