export const outreach = /* sql */ `
ALTER TABLE profiles ADD notify_email boolean NOT NULL DEFAULT true;
ALTER TABLE notices ADD mailed_at timestamptz(3);
ALTER TABLE credentials ADD unsubscribe_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();

-- Pushes that Expo has accepted, until their receipts say whether the token is still alive.
CREATE TABLE push_tickets (
  id text PRIMARY KEY,
  token text NOT NULL REFERENCES push_tokens ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX push_tickets_by_token ON push_tickets (token);

-- How far each kind of batch has told a parent.
CREATE TABLE digest_marks (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  channel text NOT NULL CHECK (channel IN ('push', 'email')),
  until timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, channel)
);

CREATE INDEX inbox_unread_lately ON inbox (last_message_at) WHERE unread_count > 0;
CREATE INDEX notices_unread_lately ON notices (created_at) WHERE read_at IS NULL;
`;
