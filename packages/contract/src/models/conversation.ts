import { roles } from '../rules/hand-over';
import { messageKinds } from '../rules/messages';
import * as s from '../schema';
import { itemBrief } from './item';
import { parent } from './profile';
import { itemRequest } from './request';

export const message = s.object({
  id: s.uuid(),
  conversation_id: s.uuid(),
  /** Counts from 1 in each conversation, without gaps. */
  seq: s.integer(1),
  kind: s.oneOf(messageKinds),
  /** Null when the sender has deleted their account, or a moderator caused the change. */
  sender_id: s.nullable(s.uuid()),
  body: s.string(),
  /** What a system message is about, such as a pickup's time. */
  detail: s.nullable(s.string()),
  /** Follows `/media/`, and needs the session of one of the chat's parents. */
  photo_path: s.nullable(s.string()),
  created_at: s.timestamp(),
  read_at: s.nullable(s.timestamp()),
});
export type Message = s.Infer<typeof message>;

export const conversation = s.object({
  id: s.uuid(),
  /** The caller's part in it. */
  role: s.oneOf(roles),
  item: itemBrief,
  other: parent,
  request: itemRequest,
  last_message: message,
  unread_count: s.integer(),
  needs_answer: s.boolean(),
  /** The other parent has gone, or one has blocked the other. */
  read_only: s.boolean(),
  blocked_by_me: s.boolean(),
});
export type Conversation = s.Infer<typeof conversation>;
