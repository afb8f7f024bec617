import { endpoints } from '@hand-me-down/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/handlers';
import type { Workers } from '../../jobs/queue';
import { deleteForFacebook, deletionTime, signInWithFacebook } from './accounts';
import { sweepAttempts } from './attempts';
import { browserFlow } from './browser-flow';
import { deletionPage } from './pages';

export const facebookRoutes: Routes<'facebook'> = {
  ...browserFlow,
  getFacebookStatus: ({ ctx }) => Promise.resolve({ configured: ctx.facebook !== null }),
  signInWithFacebook: ({ ctx, body }) => signInWithFacebook(ctx, body),
  async requestFacebookDeletion({ ctx, body }) {
    const code = await deleteForFacebook(ctx, body.signed_request);
    const url = `${ctx.publicUrl()}${endpoints.getFacebookDeletion.path}?code=${code}`;
    return { url, confirmation_code: code };
  },
  getFacebookDeletion: async ({ ctx, query: { code = '' } }) =>
    deletionPage(code, await deletionTime(ctx, code)),
};

export function facebookWorkers(ctx: Context): Pick<Workers, 'sweep-facebook-attempts'> {
  return { 'sweep-facebook-attempts': { run: () => sweepAttempts(ctx), schedule: '*/15 * * * *' } };
}
