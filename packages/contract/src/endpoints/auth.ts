import { currentPassword, displayName, newPassword } from '../models/fields';
import { profile, signedIn } from '../models/profile';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

function mailedCode(pattern: RegExp, problem: string): s.Schema<string> {
  return s.parsed(
    'The code from the email. Case, spaces and hyphens are ignored.',
    (typed) => pattern.exec(typed.replace(/[\s-]/g, '').toUpperCase())?.[0],
    () => problem,
  );
}

export const authEndpoints = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account, and mail a code to confirm its address',
    access: 'public',
    body: s.object({ display_name: displayName, email: s.email(), password: newPassword }),
    response: signedIn,
    once: true,
  },
  signIn: {
    method: 'POST',
    path: '/auth/signin',
    summary: 'Start a session',
    access: 'public',
    body: s.object({ email: s.email(), password: currentPassword }),
    response: signedIn,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'End this session',
    access: 'signed-in',
  },
  signOutEverywhere: {
    method: 'POST',
    path: '/auth/signout-everywhere',
    summary: 'End every session, this one included',
    access: 'signed-in',
  },
  confirmEmail: {
    method: 'POST',
    path: '/auth/confirm-email',
    summary: 'Confirm the email address with the mailed code',
    access: 'good-standing',
    body: s.object({ code: mailedCode(/^\d{6}$/, 'Enter the six-digit code from the email') }),
    response: profile,
    once: true,
  },
  resendConfirmation: {
    method: 'POST',
    path: '/auth/confirm-email/resend',
    summary: 'Mail a new confirmation code',
    access: 'good-standing',
    once: true,
  },
  forgotPassword: {
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Mail a reset code. The answer is the same for an unknown address',
    access: 'public',
    body: s.object({ email: s.email() }),
    once: true,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a password with the mailed code, end every session and start a new one',
    access: 'public',
    body: s.object({
      code: mailedCode(/^[A-Z\d]{12}$/, 'Enter the 12-character code from the email'),
      password: newPassword,
    }),
    response: signedIn,
    once: true,
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Change the password, and end every other session',
    access: 'good-standing',
    body: s.object({ current_password: currentPassword, new_password: newPassword }),
    once: true,
  },
  changeEmail: {
    method: 'PUT',
    path: '/me/email',
    summary: 'Change or add the email address. An account with a password must give it',
    access: 'good-standing',
    body: s.object({ email: s.email(), password: s.optional(currentPassword) }),
    response: profile,
  },
} satisfies Record<string, Endpoint>;
