import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { api, isMissing } from '@/core';
import { goBack, toast } from '@/ui';
import { MeetupForm } from './MeetupForm';
import { MeetupScreen } from './MeetupScreen';
import { useMeetup } from './queries';

export function EditMeetupScreen(): ReactElement {
  const query = useMeetup(useLocalSearchParams<{ id: string }>().id);
  if (query.data?.role !== 'host' || isMissing(query)) return <MeetupScreen />;
  const { id, title, venue, details, district_code, starts_at, going_count } = query.data;
  return (
    <MeetupForm
      title="Edit meet-up"
      submitLabel={going_count > 0 ? 'Save and tell those going' : 'Save changes'}
      slot={id}
      start={{ id, title, venue, details, district_code, starts_at }}
      save={({ id, ...body }) => api.editMeetup({ params: { id }, body })}
      onSaved={() => {
        goBack();
        toast('Changes saved');
      }}
    />
  );
}
