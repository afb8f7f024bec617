import type { Parent, ReportSubject } from '@hand-me-down/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { blockAction } from '@/features/blocks';
import type { MenuAction } from '@/ui';
import { ReportSheet } from './ReportSheet';

export interface SafetyOptions {
  /** What can be reported. Each name follows the word "Report". */
  reportable: (ReportSubject & { name: string })[];
  /** Whose it is. Unless they have gone, they can be blocked, now or after a report. */
  parent?: Pick<Parent, 'id' | 'display_name'>;
  onBlocked?: () => void;
}

interface SafetyMenu {
  actions: MenuAction[];
  /** Opens the report of the first subject, without the menu. */
  report: () => void;
  /** They stay mounted once closed, so that a stray tap beside one loses no words. */
  sheets: ReactElement[];
}

/** Report and Block, for the menu of anything that another parent made. */
export function useSafetyMenu({ reportable, parent, onBlocked }: SafetyOptions): SafetyMenu {
  const [open, setOpen] = useState<number>();
  const report = useCallback(() => setOpen(0), []);
  const blockable = parent?.id ? { ...parent, id: parent.id } : undefined;

  const actions = reportable.map(({ name }, index): MenuAction => ({
    label: `Report ${name}`,
    icon: 'flag-outline',
    onPress: () => setOpen(index),
  }));
  if (blockable) actions.push(blockAction(blockable, onBlocked));

  const sheets = reportable.map(({ name, ...subject }, index) => (
    <ReportSheet
      key={subject.id}
      subject={subject}
      name={name}
      parent={blockable}
      onBlocked={onBlocked}
      visible={open === index}
      onClose={() => setOpen(undefined)}
    />
  ));
  return { actions, report, sheets };
}
