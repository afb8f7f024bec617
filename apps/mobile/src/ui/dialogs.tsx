import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null for a notice that has only one answer. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

export interface MenuAction {
  label: string;
  icon: IconName;
  destructive?: boolean;
  onPress: () => void;
}

interface Menu {
  title: string;
  message?: string;
  actions: MenuAction[];
  /** Called when the menu closes with nothing chosen. */
  onDismiss?: () => void;
}

type Dialog = (Question | Menu) & { settle?: (confirmed: boolean) => void };

const useDialog = create<{ open: Dialog | null }>(() => ({ open: null }));

function replaceDialog(next: Dialog | null, confirmed = false): void {
  useDialog.getState().open?.settle?.(confirmed);
  useDialog.setState({ open: next });
}

/** Stands in for `Alert.alert`, which does nothing on the web. Dismissing it answers no. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((settle) => replaceDialog({ ...question, settle }));
}

export function showMenu(menu: Menu): void {
  replaceDialog({ ...menu, settle: (chosen) => !chosen && menu.onDismiss?.() });
}

export function dismissDialog(): void {
  replaceDialog(null);
}

export function DialogHost(): ReactElement | null {
  const { open } = useDialog();
  if (!open) return null;

  if ('actions' in open) {
    return (
      <Sheet key={open.title} title={open.title} onClose={dismissDialog}>
        {open.message && <Text>{open.message}</Text>}
        <Card list>
          {open.actions.map(({ label, icon, destructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              destructive={destructive}
              trailing={null}
              onPress={() => {
                replaceDialog(null, true);
                onPress();
              }}
            />
          ))}
        </Card>
      </Sheet>
    );
  }

  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = open;
  const answers = (
    <>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={() => replaceDialog(null, true)}
      />
      {cancelLabel && <Button label={cancelLabel} variant="secondary" onPress={dismissDialog} />}
    </>
  );
  return (
    <Sheet key={title} title={title} onClose={dismissDialog} footer={answers}>
      <Text selectable>{message}</Text>
    </Sheet>
  );
}
