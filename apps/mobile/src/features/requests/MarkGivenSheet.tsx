import { liveRequestStatuses, type ItemBrief } from '@hand-me-down/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { api, avatarUrl, failureMessage } from '@/core';
import {
  Avatar,
  Button,
  ErrorState,
  Notice,
  RadioList,
  RowSkeleton,
  Sheet,
  Text,
  toast,
  useLargeText,
} from '@/ui';
import { refreshHandOver, useItemRequests } from './queries';

interface Props {
  item: Pick<ItemBrief, 'id' | 'title'>;
  visible: boolean;
  onClose: () => void;
}

export function MarkGivenSheet({ visible, ...props }: Props): ReactElement | null {
  return visible ? <OpenMarkGivenSheet {...props} /> : null;
}

function whoWillBeTold(count: number): string {
  if (count === 0) return '';
  return ` ${count} other ${count === 1 ? 'parent' : 'parents'} will be told that it has gone.`;
}

function OpenMarkGivenSheet({ item, onClose }: Omit<Props, 'visible'>): ReactElement {
  const requests = useItemRequests(item.id);
  const largeText = useLargeText();
  /** A request's id, or null for someone who did not ask. */
  const [picked, setPicked] = useState<string | null>();
  const give = useMutation({
    mutationFn: (request_id: string | null) =>
      api.markGiven({ params: { id: item.id }, body: { request_id } }),
    onSuccess: () => {
      onClose();
      toast('Given. Thank you for passing it on!');
    },
    onSettled: () => void refreshHandOver(),
  });

  // The count of parents to be told needs every page.
  useEffect(() => {
    if (!requests.error) requests.loadMore();
  }, [requests]);

  if (requests.status !== 'ready') {
    return (
      <Sheet title="Mark given" onClose={onClose}>
        {requests.status === 'loading' ? (
          <View role="progressbar" aria-label="Loading">
            <RowSkeleton />
          </View>
        ) : (
          <ErrorState message={requests.error} onRetry={() => void requests.refresh()} />
        )}
      </Sheet>
    );
  }

  const live = requests.items.filter(({ status }) => liveRequestStatuses.includes(status));
  const chosen = live.find(({ status }) => status === 'chosen');
  const mustAsk = !chosen && live.length > 0;
  const recipient = mustAsk ? picked : (chosen?.id ?? null);
  const options = live.map(({ id, requester }) => ({
    value: id,
    label: requester.display_name,
    picture: !largeText && (
      <Avatar name={requester.display_name} uri={avatarUrl(requester)} size={32} />
    ),
  }));
  const question = chosen ? `Given to ${chosen.requester.display_name}?` : 'Has it gone?';

  const footer = (
    <>
      {give.error && <Notice tone="error" message={failureMessage(give.error)} />}
      <Button
        label="Mark given"
        busy={give.isPending}
        disabled={recipient === undefined}
        onPress={() => give.mutate(recipient ?? null)}
      />
    </>
  );
  return (
    <Sheet title={mustAsk ? 'Who got it?' : question} onClose={onClose} footer={footer}>
      {mustAsk && (
        <RadioList
          label="Who got it?"
          options={[
            ...options,
            {
              value: null,
              label: 'Someone else',
              picture: !largeText && <Avatar name="?" size={32} />,
            },
          ]}
          value={picked}
          onChange={setPicked}
        />
      )}
      <Text>
        “{item.title}” will leave Browse for good.
        {recipient !== undefined && whoWillBeTold(live.filter(({ id }) => id !== recipient).length)}
      </Text>
    </Sheet>
  );
}
