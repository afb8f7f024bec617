import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useProfile } from '@/core';
import { Notice } from '@/ui';

/** It shows the address, so that a typing slip gets noticed. */
export function UnconfirmedEmail(): ReactElement | null {
  const { email, email_confirmed, suspended } = useProfile();
  if (!email || email_confirmed || suspended) return null;
  return (
    <Notice
      icon="mail-unread-outline"
      message={`Please confirm ${email}`}
      action={{ label: 'Enter code', onPress: () => router.push('/settings/confirm-email') }}
    />
  );
}
