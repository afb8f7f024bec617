import { api, holdingSession, signOut, unsentWork } from '@/core';
import { confirm, toast } from '@/ui';

function signOutAfter(call: () => Promise<unknown>): Promise<void> {
  return holdingSession(() => call().then(signOut));
}

export async function confirmSignOutEverywhere(): Promise<void> {
  const unsent = unsentWork();
  const loss = unsent.length > 0 ? ` You’ll lose ${unsent.join(' and ')}, kept only here.` : '';
  const confirmed = await confirm({
    title: 'Sign out everywhere?',
    message: `This signs you out on every phone and browser, this one included.${loss}`,
    confirmLabel: 'Sign out everywhere',
    destructive: true,
  });
  if (confirmed) await signOutAfter(api.signOutEverywhere);
}

export async function confirmDeleteAccount(): Promise<void> {
  const confirmed = await confirm({
    title: 'Delete your account?',
    message:
      'Your profile, items, photos and likes will be deleted for good, and your requests cancelled. Messages that you’ve sent will remain, shown as from “Deleted user”.',
    confirmLabel: 'Delete my account',
    cancelLabel: 'Keep my account',
    destructive: true,
  });
  if (!confirmed) return;
  await signOutAfter(api.deleteMe);
  toast('Your account has been deleted');
}
