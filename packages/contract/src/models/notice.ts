import * as s from '../schema';

export const noticeKinds = [
  'moderation',
  'alert',
  'wanted_offer',
  'wanted_nearby',
  'wanted_closed',
  'pickup_reminder',
  'pickup_check',
  'missed_pickups',
  'meetup_reminder',
  'meetup_changed',
  'meetup_cancelled',
  'still_available',
  'paused',
  'recall',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];

/** These reach an open app at once, but a closed one in batches, and never at night. */
export const batchedNoticeKinds: readonly NoticeKind[] = [
  'alert',
  'wanted_offer',
  'wanted_nearby',
  'wanted_closed',
];

/** Something that a parent is told outside any chat. It is kept, so being offline loses nothing. */
export const notice = s.object({
  id: s.uuid(),
  kind: s.oneOf(noticeKinds),
  title: s.string(),
  body: s.string(),
  /** The app's route that it opens. */
  link: s.string(),
  item_id: s.nullable(s.uuid()),
  created_at: s.timestamp(),
  read_at: s.nullable(s.timestamp()),
});
export type Notice = s.Infer<typeof notice>;
