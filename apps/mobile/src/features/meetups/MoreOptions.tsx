import type { Meetup } from '@hand-me-down/contract';
import { useState, type ReactElement } from 'react';
import { blockAction } from '@/features/blocks';
import { ReportSheet } from '@/features/reports';
import { goBack, IconButton, showMenu, type MenuAction } from '@/ui';

export function MoreOptions({ meetup: { id, title, host } }: { meetup: Meetup }): ReactElement {
  const [reporting, setReporting] = useState(false);
  const actions: MenuAction[] = [
    { label: 'Report this meet-up', icon: 'flag-outline', onPress: () => setReporting(true) },
    blockAction(host, goBack),
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        onPress={() => showMenu({ title, actions })}
      />
      <ReportSheet
        subject={{ kind: 'meetup', id }}
        name="this meet-up"
        parent={host}
        onBlocked={goBack}
        visible={reporting}
        onClose={() => setReporting(false)}
      />
    </>
  );
}
