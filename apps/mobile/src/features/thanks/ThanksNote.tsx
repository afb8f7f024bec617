import type { Thanks } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { api, failureMessage } from '@/core';
import { useSafetyMenu } from '@/features/reports';
import {
  Card,
  confirm,
  Icon,
  IconButton,
  showMenu,
  space,
  Text,
  toast,
  toastError,
  useLargeText,
  type MenuAction,
} from '@/ui';
import { refreshThanks } from './refresh';

async function confirmRemove(id: string): Promise<void> {
  const confirmed = await confirm({
    title: 'Remove this thank-you?',
    message: 'Nobody will see it any more, and it can’t be written again.',
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (!confirmed) return;
  await api.removeThanks({ params: { id } });
  toast('Thank-you removed');
  refreshThanks();
}

export function ThanksNote({ thanks }: { thanks: Thanks }): ReactElement {
  const { id, text, removable, is_mine } = thanks;
  const safety = useSafetyMenu({ reportable: [{ kind: 'thanks', id, name: 'this thank-you' }] });
  const remove: MenuAction = {
    label: 'Remove',
    icon: 'trash-outline',
    destructive: true,
    onPress: () =>
      void confirmRemove(id).catch((failure: unknown) => toastError(failureMessage(failure))),
  };
  const actions = [...(is_mine ? [] : safety.actions), ...(removable ? [remove] : [])];
  const largeText = useLargeText();

  return (
    <Card style={[styles.note, largeText && styles.stacked]}>
      {!largeText && <Icon name="heart" size={20} colour="accent" />}
      <Text style={[styles.words, largeText && styles.wholeLine]}>“{text}”</Text>
      <IconButton
        icon="ellipsis-horizontal"
        label="Options for this thank-you"
        colour="muted"
        onPress={() => showMenu({ title: 'Thank-you', actions })}
      />
      {safety.sheets}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingRight: space.xs,
  },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end', gap: 0 },
  wholeLine: { flexBasis: '100%' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingVertical: space.sm },
});
