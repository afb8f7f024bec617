export { api, avatarUrl, failureMessage, mediaUrl } from './api';
export { backoffMs } from './backoff';
export { probeServer, useIsOnline } from './connectivity';
export { onLiveEvent, type LiveEvent } from './live-updates';
export { editCached, isMissing, queryClient, refetch, refetchSoon } from './query-client';
export { queryKeys } from './query-keys';
export {
  currentSession,
  holdingSession,
  onAuthStateChanged,
  setProfile,
  startSession,
  useProfile,
  useSession,
  whileSignedIn,
  type Session,
} from './session';
export { onSignOut, signOut, unsentWork } from './sign-out';
export { startCore } from './start';
export { useForm, type Form } from './use-form';
export { usePagedList, type PagedList } from './use-paged-list';
export { useUnread } from './use-unread';
export { createUserStore } from './user-store';
export { useInForeground } from './use-in-foreground';
export { timeAgo } from './time-ago';
