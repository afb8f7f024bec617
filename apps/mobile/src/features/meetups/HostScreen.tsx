import { fromUkClock } from '@hand-me-down/contract';
import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { api, queryKeys, useProfile } from '@/core';
import { tomorrowMorning } from '@/features/calendar';
import { offerNotifications } from '@/features/notifications';
import { Unloaded } from '@/features/unloaded';
import { newId } from '@/platform/ids';
import { toast } from '@/ui';
import { HostingNeeds } from './HostingNeeds';
import { MeetupForm } from './MeetupForm';

export function HostScreen(): ReactElement | null {
  const { district_code } = useProfile();
  const [id] = useState(newId);
  const hosting = useQuery({
    queryKey: queryKeys.hosting,
    queryFn: ({ signal }) => api.getHosting({ signal }),
    // Asked again on coming back from putting something right.
    enabled: useIsFocused(),
    staleTime: 0,
  });
  if (!district_code) return null;
  if (!hosting.data) return <Unloaded query={hosting} title="Host a meet-up" />;
  if (hosting.data.missing.length > 0) return <HostingNeeds missing={hosting.data.missing} />;

  const starts_at = fromUkClock(tomorrowMorning()).toISOString();
  return (
    <MeetupForm
      title="Host a meet-up"
      submitLabel="Post meet-up"
      slot="new"
      start={{ id, title: '', venue: '', details: '', district_code, starts_at }}
      save={(body) => api.hostMeetup({ body })}
      onSaved={(meetup) => {
        router.replace(`/meetup/${meetup.id}`);
        toast('Posted. Parents nearby can see it now.');
        offerNotifications();
      }}
    />
  );
}
