import type { Context } from '../../context';
import { command } from '../../db/command';
import type { Routes } from '../../http/handlers';
import type { Workers } from '../../jobs/queue';
import { endSessions } from '../sessions';
import { changeEmail, changePassword, signIn, signUp } from './accounts';
import {
  confirmEmail,
  forgotPassword,
  mailCode,
  resendConfirmation,
  resetPassword,
} from './email-codes';

export { accountContent, createAccount } from './accounts';

export const authRoutes: Routes<'auth'> = {
  signUp: ({ ctx, body }) => signUp(ctx, body),
  signIn: ({ ctx, body }) => signIn(ctx, body),
  signOut: ({ ctx, caller }) =>
    command(ctx, caller, (tx) => endSessions(tx, caller.id, { only: caller.sessionId })),
  signOutEverywhere: ({ ctx, caller }) => command(ctx, caller, (tx) => endSessions(tx, caller.id)),
  confirmEmail: ({ ctx, caller, body }) => confirmEmail(ctx, caller, body.code),
  resendConfirmation: ({ ctx, caller }) => resendConfirmation(ctx, caller),
  forgotPassword: ({ ctx, body }) => forgotPassword(ctx, body.email),
  resetPassword: ({ ctx, body }) => resetPassword(ctx, body),
  changePassword: ({ ctx, caller, body }) => changePassword(ctx, caller, body),
  changeEmail: ({ ctx, caller, body }) => changeEmail(ctx, caller, body),
};

export function authWorkers(
  ctx: Context,
): Pick<Workers, 'mail-confirmation-code' | 'mail-reset-code'> {
  return {
    'mail-confirmation-code': { run: ({ userId }) => mailCode(ctx, userId, 'confirm') },
    'mail-reset-code': { run: ({ userId }) => mailCode(ctx, userId, 'reset') },
  };
}
