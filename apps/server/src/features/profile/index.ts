import type { Routes } from '../../http/handlers';
import { profileOf } from '../sessions';
import { removeAvatar, setAvatar, updateProfile } from './profile';

export { profileContent } from './profile';

export const profileRoutes: Routes<'profile'> = {
  getMe: ({ caller }) => Promise.resolve(profileOf(caller)),
  updateMe: ({ ctx, caller, body }) => updateProfile(ctx, caller, body),
  setAvatar: ({ ctx, caller, picture }) => setAvatar(ctx, caller, picture),
  removeAvatar: ({ ctx, caller }) => removeAvatar(ctx, caller),
  async registerDevice({ ctx, caller, body }) {
    await ctx.notifier.registerDevice(caller.id, body.token, body.platform, caller.sessionId);
    return { pushes: ctx.push !== null };
  },
};
