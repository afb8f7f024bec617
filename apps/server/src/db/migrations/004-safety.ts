export const safety = /* sql */ `
CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);

CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 4000),
  link text NOT NULL,
  item_id uuid REFERENCES items,
  -- Another parent whose words it repeats. It goes with their account, and hides while they cannot
  -- be seen.
  about_user_id uuid REFERENCES profiles ON DELETE CASCADE,
  -- Names the occasion, so that a job which runs twice tells a parent once.
  occasion text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  read_at timestamptz(3),
  UNIQUE (user_id, occasion)
);
CREATE INDEX notices_latest ON notices (user_id, created_at DESC, id DESC);
CREATE INDEX notices_unread ON notices (user_id) WHERE read_at IS NULL;
CREATE INDEX notices_by_subject ON notices (about_user_id) WHERE about_user_id IS NOT NULL;

-- The shape that rate-limiter-flexible expects. Counts are not worth the cost of the write-ahead log.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

ALTER TABLE reports
  ADD danger boolean NOT NULL DEFAULT false,
  ADD mailed_at timestamptz(3);
CREATE INDEX reports_open ON reports (subject_id) WHERE resolved_at IS NULL;

ALTER TABLE feedback
  ADD appeal_kind text,
  ADD appeal_id uuid,
  ADD mailed_at timestamptz(3),
  ADD resolved_at timestamptz(3);

CREATE INDEX sessions_by_expiry ON sessions (expires_at);

ALTER TABLE moderation_follow_ups DROP CONSTRAINT moderation_follow_ups_action_check;

CREATE TRIGGER item_restored AFTER UPDATE OF status ON items FOR EACH ROW
  WHEN (OLD.status = 'hidden' AND NEW.status IN ('available', 'reserved', 'paused'))
  EXECUTE FUNCTION note_moderation('item_restored');

CREATE TRIGGER user_reinstated AFTER UPDATE OF suspended ON profiles FOR EACH ROW
  WHEN (OLD.suspended AND NOT NEW.suspended)
  EXECUTE FUNCTION note_moderation('user_reinstated');
`;
