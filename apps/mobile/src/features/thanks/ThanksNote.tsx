import type { Thanks } from '@hand-me-down/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { api, failureMessage } from '@/core';
import { ReportSheet } from '@/features/reports';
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
  await refreshThanks();
}

export function ThanksNote({ thanks }: { thanks: Thanks }): ReactElement {
  const { id, text, removable } = thanks;
  const [reporting, setReporting] = useState(false);
  const report: MenuAction = {
    label: 'Report',
    icon: 'flag-outline',
    onPress: () => setReporting(true),
  };
  const remove: MenuAction = {
    label: 'Remove',
    icon: 'trash-outline',
    destructive: true,
    onPress: () =>
      void confirmRemove(id).catch((failure: unknown) => toastError(failureMessage(failure))),
  };
  const actions = removable ? [report, remove] : [report];

  return (
    <Card style={styles.note}>
      <Icon name="heart" size={20} colour="accent" />
      <Text style={styles.words}>“{text}”</Text>
      <IconButton
        icon="ellipsis-horizontal"
        label="Options for this thank-you"
        colour="muted"
        onPress={() => showMenu({ title: 'Thank-you', actions })}
      />
      <ReportSheet
        subject={{ kind: 'thanks', id }}
        name="this thank-you"
        visible={reporting}
        onClose={() => setReporting(false)}
      />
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
  words: { flex: 1, paddingVertical: space.sm },
});
