import type { ComponentProps, ReactElement } from 'react';
import { goBack, IconButton, showMenu } from '@/ui';
import { useSafetyMenu, type SafetyOptions } from './use-safety-menu';

interface Props extends Omit<SafetyOptions, 'onBlocked'> {
  title: string;
  variant?: ComponentProps<typeof IconButton>['variant'];
}

/** The menu on a screen that shows something of another parent's. A block leaves the screen. */
export function ReportMenu({ title, variant, ...options }: Props): ReactElement {
  const { actions, sheets } = useSafetyMenu({ ...options, onBlocked: goBack });
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        variant={variant}
        onPress={() => showMenu({ title, actions })}
      />
      {sheets}
    </>
  );
}
