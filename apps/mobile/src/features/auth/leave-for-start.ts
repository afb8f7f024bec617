import { router } from 'expo-router';
import { useSession } from '@/core';

/** No guard closes a screen that is open to everyone, so it leaves by itself when it is done. */
export function leaveForStart(): void {
  const { session, profile } = useSession.getState();
  if (!session) router.dismissTo('/welcome');
  else router.dismissTo(profile?.district_code ? '/' : '/location');
}
