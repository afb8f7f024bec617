import type { Meetup } from '@hand-me-down/contract';
import type { ReactElement } from 'react';
import { ReportMenu } from '@/features/reports';

export function MoreOptions({ meetup: { id, title, host } }: { meetup: Meetup }): ReactElement {
  const reportable = [{ subject: { kind: 'meetup', id }, name: 'this meet-up' } as const];
  return <ReportMenu title={title} reportable={reportable} parent={host} />;
}
