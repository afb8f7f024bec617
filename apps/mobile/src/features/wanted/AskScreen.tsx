import {
  districtLabel,
  endpoints,
  limits,
  readAge,
  startingRadius,
  suitsAge,
  wantedSearch,
  type AgeRange,
} from '@hand-me-down/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { api, createUserStore, queryKeys, useForm, useIsOnline, useProfile } from '@/core';
import { AgeField } from '@/features/items';
import { offerNotifications } from '@/features/notifications';
import { ContactWarning } from '@/features/safety';
import { newId } from '@/platform/ids';
import { Button, Header, Notice, OfflineNotice, Screen, Text, TextField, toast } from '@/ui';
import { ItemRows } from './ItemRows';
import { openPost, refreshPosts } from './queries';
import { usePaused } from './use-paused';

interface Asking {
  id: string;
  title: string;
  description: string;
  /** Left out, it is read from the title. */
  age?: AgeRange | null;
}

/** Typing is kept until it is posted, so leaving the form loses nothing. */
const useUnsent = createUserStore<{ asking?: Asking }>('unsent-wanted-post', {});

const SHOWN_WHILE_TYPING = 3;

function AlreadyListed(props: { title: string; age: AgeRange | null; home: string }): ReactElement {
  const title = usePaused(props.title.trim());
  const radius_miles = useMemo(() => startingRadius(props.home), [props.home]);
  const query = wantedSearch({ title, district_code: props.home, radius_miles });
  const named = title.length >= limits.titleMin && !!query.query;
  const { data } = useQuery({
    queryKey: [...queryKeys.wanted, 'already-listed', query],
    queryFn: ({ signal }) => api.searchItems({ query, signal }),
    enabled: named,
    placeholderData: keepPreviousData,
    meta: { memoryOnly: true },
  });
  const items = (named ? (data?.items ?? []) : [])
    .filter((item) => !item.is_mine && suitsAge(props.age, item.age))
    .slice(0, SHOWN_WHILE_TYPING);
  return <ItemRows heading="Already on offer nearby" items={items} />;
}

export function AskScreen(): ReactElement {
  const { title = '' } = useLocalSearchParams<{ title?: string }>();
  const online = useIsOnline();
  const home = useProfile().district_code;
  const [initial] = useState<Asking>(() => {
    const { asking } = useUnsent.getState();
    return asking && (!title || title === asking.title)
      ? asking
      : { id: newId(), title, description: '' };
  });
  const form = useForm({
    schema: endpoints.postWanted.body,
    initial,
    async onSubmit(body) {
      const post = await api.postWanted({ body });
      useUnsent.setState({ asking: undefined });
      void refreshPosts();
      openPost(post, 'replace');
      toast('Posted for parents nearby');
      offerNotifications();
    },
  });
  const { values } = form;
  useEffect(() => {
    if (values !== initial) useUnsent.setState({ asking: values });
  }, [values, initial]);
  const { age = readAge(values.title) } = values;

  const footer = (
    <>
      {!online && <OfflineNotice detail="what you type is kept until you’re back" />}
      {online && form.failure && (
        <Notice
          tone="error"
          message={form.failure}
          action={{ label: 'My posts', onPress: () => router.push('/want/mine') }}
        />
      )}
      <Button label="Post" busy={form.submitting} disabled={!online} onPress={form.submit} />
    </>
  );
  return (
    <Screen scroll header={<Header title="Ask for something" leading="close" />} footer={footer}>
      <TextField
        label="What do you need?"
        placeholder="Such as “Travel cot”"
        hint="Just name the thing. We’ll tell you when one is listed."
        autoComplete="off"
        {...form.field('title')}
      />
      <TextField
        label="Details (optional)"
        placeholder="Any colour is fine, and I can collect"
        multiline
        {...form.field('description')}
      />
      <ContactWarning text={`${values.title}\n${values.description}`} />
      <AgeField
        value={age}
        source={age && values.age === undefined ? 'suggested from your title' : undefined}
        onChange={form.field('age').onChangeText}
      />
      {home && (
        <>
          <Text variant="small" colour="muted">
            {`Parents around ${districtLabel(home)} will see all of this, with your name, for ${limits.wantedDays} days. Leave out children’s names.`}
          </Text>
          <AlreadyListed title={values.title} age={age} home={home} />
        </>
      )}
    </Screen>
  );
}
