import type { ReportSubject } from '@hand-me-down/contract';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { blockAction, type Blockable } from '@/features/blocks';
import { goBack, IconButton, showMenu, type MenuAction } from '@/ui';
import { ReportSheet } from './ReportSheet';

interface Props extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  title: string;
  /** Each is offered as "Report" and its name. */
  reportable: { subject: ReportSubject; name: string }[];
  /** Whose it is. Blocking them leaves the screen. */
  parent: Blockable | undefined;
}

/** The menu on a screen that shows something of another parent's. */
export function ReportMenu({ title, reportable, parent, variant }: Props): ReactElement {
  const [reporting, setReporting] = useState<string>();
  const actions: MenuAction[] = reportable.map(({ subject, name }) => ({
    label: `Report ${name}`,
    icon: 'flag-outline',
    onPress: () => setReporting(subject.id),
  }));
  if (parent) actions.push(blockAction(parent, goBack));
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        variant={variant}
        onPress={() => showMenu({ title, actions })}
      />
      {/* A closed sheet stays mounted, so that a stray tap beside it loses no words. */}
      {reportable.map(({ subject, name }) => (
        <ReportSheet
          key={subject.id}
          {...{ subject, name, parent }}
          onBlocked={goBack}
          visible={reporting === subject.id}
          onClose={() => setReporting(undefined)}
        />
      ))}
    </>
  );
}
