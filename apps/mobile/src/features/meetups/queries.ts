import type { Meetup } from '@hand-me-down/contract';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, failureMessage, queryClient, queryKeys, refetch } from '@/core';
import { toastError } from '@/ui';

export function useMeetup(id: string): UseQueryResult<Meetup> {
  return useQuery({
    queryKey: queryKeys.meetup(id),
    queryFn: ({ signal }) => api.getMeetup({ params: { id }, signal }),
    // Nobody is told when another parent says that they are going.
    staleTime: 0,
  });
}

export function rememberMeetup(meetup: Meetup): void {
  queryClient.setQueryData(queryKeys.meetup(meetup.id), meetup);
  void refetch(queryKeys.meetupLists);
}

/** Going, not going or cancelling. A refusal may mean that it has changed, so it is fetched again. */
export function useMeetupStep(
  step: 'joinMeetup' | 'leaveMeetup' | 'cancelMeetup',
  id: string,
  onDone?: () => unknown,
): { busy: boolean; run: () => void } {
  const { isPending, mutate } = useMutation({
    mutationFn: () => api[step]({ params: { id } }),
    onSuccess: (meetup) => {
      rememberMeetup(meetup);
      onDone?.();
    },
    onError: (failure) => {
      toastError(failureMessage(failure));
      void refetch(queryKeys.meetups);
    },
  });
  return { busy: isPending, run: mutate };
}
