import type { Routes } from '../../http/handlers';
import { deleteAccountPage, privacyPage, termsPage } from './legal';
import { sharedItemPage } from './share';

export { gonePage, sharePage } from './share';

export const pageRoutes: Routes<'pages'> = {
  getTerms: ({ ctx }) => Promise.resolve(termsPage(ctx.settings.CONTACT_EMAIL)),
  getPrivacy: ({ ctx }) => Promise.resolve(privacyPage(ctx.settings.CONTACT_EMAIL)),
  getDeleteAccount: ({ ctx }) => Promise.resolve(deleteAccountPage(ctx.settings.CONTACT_EMAIL)),
  getSharedItem: ({ ctx, params }) => sharedItemPage(ctx, params.id),
};
