import type { ReportSubject } from '@hand-me-down/contract';

/** The one reason that says nothing without details. */
export const OTHER_REASON = 'Something else';

const aboutAParent = [
  'Reselling free items',
  'Asking for money',
  'Rude or threatening',
  'Didn’t turn up',
  'Worried about a child’s safety',
  OTHER_REASON,
];

export const reasonsFor: Record<ReportSubject['kind'], readonly string[]> = {
  item: [
    'Unsafe or recalled',
    'Asking for money',
    'Reselling free items',
    'Not a children’s item',
    'A child can be identified',
    OTHER_REASON,
  ],
  user: aboutAParent,
  conversation: aboutAParent,
};
