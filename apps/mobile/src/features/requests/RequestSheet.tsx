import { characterCount, endpoints, limits, Refusal, type Item } from '@hand-me-down/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { api, useForm, useIsOnline } from '@/core';
import { offerNotifications } from '@/features/notifications';
import { Button, Notice, OfflineNotice, Sheet, TextField } from '@/ui';
import { refreshHandOver } from './queries';

interface Props {
  item: Item;
  visible: boolean;
  onClose: () => void;
}

/** Keep it mounted while it is closed, and the note is still there when it opens again. */
export function RequestSheet({ item, visible, onClose }: Props): ReactElement {
  const online = useIsOnline();
  const [atLimit, setAtLimit] = useState(false);
  const form = useForm({
    schema: endpoints.requestItem.body,
    initial: { message: '' },
    onSubmit: async (body) => {
      try {
        const request = await api.requestItem({ params: { id: item.id }, body });
        leaveFor(`/chat/${request.conversation_id}`);
        offerNotifications();
      } catch (failure) {
        setAtLimit(failure instanceof Refusal && failure.code === 'request_limit');
        throw failure;
      } finally {
        void refreshHandOver();
      }
    },
  });

  function leaveFor(path: string): void {
    onClose();
    router.push(path);
  }

  const footer = (
    <>
      {!online && <OfflineNotice detail="you can request this when you’re back" />}
      {online && form.failure && <Notice tone="error" message={form.failure} />}
      {atLimit && (
        <Button
          label="See open requests"
          variant="soft"
          onPress={() => leaveFor('/open-requests')}
        />
      )}
      <Button
        label="Send request"
        busy={form.submitting}
        disabled={!online}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet visible={visible} title={`Request ${item.title}`} onClose={onClose} footer={footer}>
      <TextField
        label={`Message to ${item.owner.display_name} (optional)`}
        placeholder="Say hello, and when you could collect"
        hint={`${characterCount(form.values.message.trim())} of ${limits.requestNote} characters`}
        multiline
        {...form.field('message')}
      />
    </Sheet>
  );
}
