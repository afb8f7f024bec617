import type { Item } from '@hand-me-down/contract';
import { useRef, type ReactElement } from 'react';
import { useIsOnline } from '@/core';
import { discardDraft, useDrafts, type Draft } from '@/features/drafts';
import {
  Button,
  goBack,
  Header,
  IconButton,
  Notice,
  OfflineNotice,
  Screen,
  showMenu,
  toast,
  toastError,
  useLargeText,
  type ScrollerRef,
} from '@/ui';
import { ItemForm } from './ItemForm';
import { useEditor } from './use-editor';

interface Props {
  start: Draft;
  onSaved: (item: Item) => void;
}

const wording = {
  give: {
    title: 'Give something',
    save: 'Publish',
    offline: 'save a draft, and publish when you’re back',
  },
  edit: {
    title: 'Edit item',
    save: 'Save changes',
    offline: 'save a draft, and finish when you’re back',
  },
};

/** Every change is already on its way to the disk, so this only waits for it and says so. */
function leaveWithDraft(): void {
  useDrafts.saved().then(
    () => {
      toast('Draft saved in My items');
      goBack();
    },
    () => toastError('The draft couldn’t be saved. Free some space on this device.'),
  );
}

export function EditorScreen({ start, onSaved }: Props): ReactElement {
  const online = useIsOnline();
  const scroller = useRef<ScrollerRef>(null);
  const editor = useEditor({
    start,
    onSaved,
    onInvalid: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  });
  const words = wording[start.published ? 'edit' : 'give'];

  function discard(): void {
    discardDraft(start.id);
    goBack();
  }

  function close(): void {
    if (!editor.changed || editor.saving) {
      goBack();
      return;
    }
    showMenu({
      title: 'Keep this for later?',
      actions: [
        { label: 'Save draft', icon: 'bookmark-outline', onPress: leaveWithDraft },
        { label: 'Discard', icon: 'trash-outline', destructive: true, onPress: discard },
      ],
    });
  }

  const saving = {
    label: 'Save draft',
    disabled: !editor.changed || editor.saving,
    onPress: leaveWithDraft,
  };
  const saveDraft = useLargeText() ? (
    <IconButton {...saving} icon="bookmark-outline" colour="primary" />
  ) : (
    <Button {...saving} variant="plain" compact />
  );
  const footer = (
    <>
      {!online && <OfflineNotice detail={words.offline} />}
      {online && editor.failure && <Notice tone="error" message={editor.failure} />}
      <Button
        label={words.save}
        busy={editor.saving}
        disabled={!online || editor.picking}
        onPress={editor.save}
      />
    </>
  );
  return (
    <Screen
      scroll
      scrollRef={scroller}
      header={<Header title={words.title} leading="close" onLeave={close} trailing={saveDraft} />}
      footer={footer}
    >
      <ItemForm editor={editor} />
    </Screen>
  );
}
