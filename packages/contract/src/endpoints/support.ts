import { limits } from '../rules/limits';
import * as s from '../schema';
import type { Endpoint } from './endpoint';

const reportSubject = s.object({
  kind: s.oneOf(['item', 'user', 'conversation', 'thanks', 'wanted', 'meetup']),
  id: s.uuid(),
});
export type ReportSubject = s.Infer<typeof reportSubject>;

export const supportEndpoints = {
  sendReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a `subject` to the moderators. `item_id` and `user_id` are short forms of it',
    access: 'signed-in',
    body: s.object({
      id: s.uuid(),
      reason: s.text({ name: 'a reason', max: limits.reportReason, multiline: true }),
      ...s.partial({ subject: reportSubject, item_id: s.uuid(), user_id: s.uuid() }),
    }),
  },
  sendFeedback: {
    method: 'POST',
    path: '/feedback',
    summary: 'Send feedback, ask for help, or `appeal` against something being hidden',
    access: 'signed-in',
    body: s.object({
      id: s.uuid(),
      text: s.text({ name: 'a message', max: limits.feedback, multiline: true }),
      appeal: s.optional(reportSubject),
    }),
  },
} satisfies Record<string, Endpoint>;
