import { signOut, unsentWork } from '@/core';
import { confirm } from '@/ui';

/** Signing out erases what the parent keeps on the device, so it first says what would be lost. */
export async function confirmSignOut(): Promise<void> {
  const unsent = unsentWork();
  const confirmed = await confirm({
    title: 'Sign out?',
    message:
      unsent.length > 0
        ? `You’ll lose ${unsent.join(' and ')}, kept only on this device.`
        : 'Your items and chats will be here when you sign in again.',
    confirmLabel: 'Sign out',
    destructive: unsent.length > 0,
  });
  if (confirmed) await signOut();
}
