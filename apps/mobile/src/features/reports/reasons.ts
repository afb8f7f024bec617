import { dangerReasons, type ReportSubject } from '@hand-me-down/contract';

/** The one reason that says nothing without details. */
export const OTHER_REASON = 'Something else';

const aboutAParent = [
  'Reselling free items',
  'Asking for money',
  dangerReasons.threat,
  'Didn’t turn up',
  dangerReasons.childAtRisk,
  OTHER_REASON,
];

export const reasonsFor: Record<ReportSubject['kind'], readonly string[]> = {
  item: [
    dangerReasons.unsafeItem,
    'Asking for money',
    'Reselling free items',
    'Not a children’s item',
    dangerReasons.childIdentified,
    OTHER_REASON,
  ],
  thanks: [dangerReasons.threat, 'Gives away personal details', OTHER_REASON],
  wanted: [
    'Reselling free items',
    'Not a children’s item',
    dangerReasons.childIdentified,
    dangerReasons.childAtRisk,
    OTHER_REASON,
  ],
  meetup: [
    'Not a public place',
    'Selling or advertising',
    dangerReasons.threat,
    dangerReasons.childAtRisk,
    OTHER_REASON,
  ],
  user: aboutAParent,
  conversation: aboutAParent,
};
