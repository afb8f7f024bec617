import { districtLabel, meetupEnd, type Meetup } from '@hand-me-down/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { avatarUrl, isMissing, useIsOnline } from '@/core';
import { addToCalendar, timeLabel } from '@/features/calendar';
import { ReportMenu } from '@/features/reports';
import { Unloaded } from '@/features/unloaded';
import {
  Avatar,
  Badge,
  Beside,
  Card,
  Header,
  ListRow,
  OfflineNotice,
  Screen,
  space,
  Text,
} from '@/ui';
import { DateTile } from './DateTile';
import { Guests } from './Guests';
import { badgeOf, goingLabel, isOn, placeLabel } from './labels';
import { actionsFor } from './MeetupActions';
import { useMeetup } from './queries';

function saveToCalendar({ id, title, details, venue, district_code, starts_at }: Meetup): void {
  void addToCalendar({
    id,
    title,
    start: new Date(starts_at),
    end: meetupEnd(starts_at),
    location: `${venue}, ${districtLabel(district_code)}`,
    notes: `${details}\n\nA Hand-Me-Down meet-up. Check the app for changes.`.trim(),
  });
}

function Facts({ meetup }: { meetup: Meetup }): ReactElement {
  const on = isOn(meetup);
  return (
    <Card list>
      <ListRow icon="time-outline" title={timeLabel(meetup.starts_at)} />
      <ListRow icon="location-outline" title={meetup.venue} subtitle={placeLabel(meetup)} />
      {on && meetup.role !== 'host' && (
        <ListRow
          icon="people-outline"
          title={goingLabel(meetup.going_count)}
          subtitle="Only the host sees names"
        />
      )}
      {on && (
        <ListRow
          icon="calendar-outline"
          title="Add to calendar"
          onPress={() => saveToCalendar(meetup)}
        />
      )}
    </Card>
  );
}

function Host({ meetup: { host } }: { meetup: Meetup }): ReactElement {
  return (
    <Card list>
      <ListRow
        leading={<Avatar name={host.display_name} uri={avatarUrl(host)} />}
        title={host.display_name}
        subtitle="Host"
        onPress={() => router.push(`/parent/${host.id}`)}
      />
    </Card>
  );
}

export function MeetupScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const online = useIsOnline();
  const query = useMeetup(id);
  const meetup = query.data;
  if (!meetup || isMissing(query)) {
    const whyGone = 'This meet-up has been cancelled or taken down.';
    return <Unloaded query={query} title="Meet-up" whyGone={whyGone} />;
  }

  const hosting = meetup.role === 'host';
  const badge = badgeOf(meetup);
  const menu = (
    <ReportMenu
      title={meetup.title}
      reportable={[{ kind: 'meetup', id, name: 'this meet-up' }]}
      parent={meetup.host}
    />
  );
  return (
    <Screen
      scroll
      header={<Header title="Meet-up" trailing={!hosting && menu} />}
      footer={actionsFor(meetup)}
    >
      {!online && <OfflineNotice detail="this may have changed" />}
      <Beside picture={<DateTile meetup={meetup} />} gap={space.xs}>
        <Text role="heading" variant="title">
          {meetup.title}
        </Text>
        {badge && <Badge {...badge} />}
      </Beside>
      <Facts meetup={meetup} />
      {meetup.details ? <Text selectable>{meetup.details}</Text> : null}
      {hosting ? isOn(meetup) && <Guests meetup={meetup} /> : <Host meetup={meetup} />}
    </Screen>
  );
}
