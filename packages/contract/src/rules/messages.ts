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
] as const;
export type SystemMessageKind = (typeof systemMessageKinds)[number];

export const messageKinds = ['text', ...systemMessageKinds] as const;
export type MessageKind = (typeof messageKinds)[number];

interface Wording {
  /** Stored as the message's body, and shown when no parent made the change. */
  neutral: string;
  byMe: (other: string) => string;
  byOther: (other: string) => string;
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
};

export function systemMessageBody(kind: SystemMessageKind): string {
  return wordings[kind].neutral;
}

/** A message as one of its chat's two parents should read it. */
export function describeMessage(
  message: { kind: MessageKind; sender_id: string | null; body: string },
  reader: { id: string; otherName: string },
): string {
  if (message.kind === 'text' || message.sender_id === null) return message.body;
  const { byMe, byOther } = wordings[message.kind];
  return (message.sender_id === reader.id ? byMe : byOther)(reader.otherName);
}
