/** Changes of state are stored in the chat, so that a parent who was offline still hears of them. */
export const systemMessageKinds = [
  'requested',
  'chosen',
  'unreserved',
  'declined',
  'withdrawn',
  'given',
  'given_elsewhere',
  'removed',
  'paused',
  'lapsed',
  'displaced',
  'pickup_proposed',
  'pickup_agreed',
  'pickup_cancelled',
  'pickup_missed',
  'thanked',
] as const;
export type SystemMessageKind = (typeof systemMessageKinds)[number];

/** What a parent sent. `unsent` is what stays when they remove it. */
const parentMessageKinds = ['text', 'photo', 'unsent'] as const;

export const messageKinds = [...parentMessageKinds, ...systemMessageKinds] as const;
export type MessageKind = (typeof messageKinds)[number];

/** All that is left of a message that its sender removed, on the server and on each device. */
export const unsent = { kind: 'unsent', body: 'Message removed', photo_path: null } as const;

interface Wording {
  /** Stored as the message's body, and shown when no parent made the change. */
  neutral: string;
  byMe?: (other: string) => string;
  byOther?: (other: string) => string;
}

const wordings: Record<SystemMessageKind, Wording> = {
  requested: {
    neutral: 'This item was requested',
    byMe: () => 'You requested this item',
    byOther: (other) => `${other} requested this item`,
  },
  chosen: {
    neutral: 'This item was reserved',
    byMe: (other) => `You chose ${other}`,
    byOther: (other) => `${other} chose you`,
  },
  unreserved: {
    neutral: 'The reservation was cancelled',
    byMe: () => 'You cancelled the reservation',
    byOther: (other) => `${other} cancelled the reservation`,
  },
  declined: {
    neutral: 'The request was declined',
    byMe: () => 'You declined this request',
    byOther: (other) => `${other} declined your request`,
  },
  withdrawn: {
    neutral: 'The request was withdrawn',
    byMe: () => 'You withdrew your request',
    byOther: (other) => `${other} withdrew their request`,
  },
  given: {
    neutral: 'This item was handed over',
    byMe: (other) => `You gave this to ${other}`,
    byOther: (other) => `${other} gave this to you`,
  },
  given_elsewhere: {
    neutral: 'This item has gone to another parent',
    byMe: () => 'You gave this to another parent',
    byOther: () => 'This item has gone to another parent',
  },
  removed: {
    neutral: 'This item was removed',
    byMe: () => 'You removed this item',
    byOther: (other) => `${other} removed this item`,
  },
  paused: { neutral: 'This listing was paused, so the request has closed' },
  lapsed: { neutral: 'The request lapsed after two weeks without an answer' },
  displaced: { neutral: 'The request lapsed while this item couldn’t be seen' },
  pickup_proposed: {
    neutral: 'Proposed',
    byMe: () => 'You proposed',
    byOther: (other) => `${other} proposed`,
  },
  pickup_agreed: {
    neutral: 'Agreed',
    byMe: () => 'You agreed to',
    byOther: (other) => `${other} agreed to`,
  },
  pickup_cancelled: {
    neutral: 'Cancelled',
    byMe: () => 'You cancelled',
    byOther: (other) => `${other} cancelled`,
  },
  pickup_missed: {
    neutral: 'The pickup was missed',
    byMe: (other) => `You said that ${other} didn’t turn up`,
    byOther: (other) => `${other} said that the pickup was missed, and has closed your request`,
  },
  thanked: {
    neutral: 'A thank-you was left',
    byMe: () => 'You left a thank-you',
    byOther: (other) => `${other} left you a thank-you`,
  },
};

const withDetail = (line: string, detail?: string | null): string =>
  detail ? `${line} ${detail}` : line;

export function systemMessageBody(kind: SystemMessageKind, detail?: string): string {
  return withDetail(wordings[kind].neutral, detail);
}

export function isSystemKind(kind: MessageKind): kind is SystemMessageKind {
  return kind in wordings;
}

/** A message as one of its chat's two parents should read it. */
export function describeMessage(
  {
    kind,
    sender_id,
    body,
    detail,
  }: { kind: MessageKind; sender_id: string | null; body: string; detail: string | null },
  reader: { id: string; otherName: string },
): string {
  if (!isSystemKind(kind) || sender_id === null) return body;
  const word = wordings[kind][sender_id === reader.id ? 'byMe' : 'byOther'];
  return word ? withDetail(word(reader.otherName), detail) : body;
}
