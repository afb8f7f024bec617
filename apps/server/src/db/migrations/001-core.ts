export const core = /* sql */ `
-- Times are kept to the millisecond, so that they survive a trip through a paging cursor.

CREATE TABLE districts (
  code text PRIMARY KEY,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  place text NOT NULL
);

CREATE TABLE categories (
  id text PRIMARY KEY,
  label text NOT NULL
);

-- Accounts

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 40),
  avatar_path text,
  district_code text REFERENCES districts,
  suspended boolean NOT NULL DEFAULT false,
  terms_version text,
  notify_requests boolean NOT NULL DEFAULT true,
  notify_messages boolean NOT NULL DEFAULT true,
  notify_outcomes boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX profiles_suspended ON profiles (id) WHERE suspended;

CREATE TABLE credentials (
  user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  email text UNIQUE,
  email_confirmed_at timestamptz(3),
  password_hash text,
  facebook_id text UNIQUE,
  CHECK (facebook_id IS NOT NULL OR (email IS NOT NULL AND password_hash IS NOT NULL))
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE email_codes (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('confirm', 'reset')),
  code_hash bytea NOT NULL,
  wrong_tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (code_hash, user_id, purpose)
);
CREATE INDEX email_codes_by_user ON email_codes (user_id);

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android'))
);
CREATE INDEX push_tokens_by_user ON push_tokens (user_id);
CREATE INDEX push_tokens_by_session ON push_tokens (session_id);

-- What a suspended account leaves behind when it is deleted.
CREATE TABLE barred_identities (
  identity_hash bytea PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE server_keys (
  name text PRIMARY KEY,
  key text NOT NULL DEFAULT gen_random_uuid()::text || gen_random_uuid()::text
);
INSERT INTO server_keys (name) VALUES ('barred_identities');

-- Items

-- The app makes an item's id, and the first upload claims it for good.
CREATE TABLE item_claims (
  item_id uuid PRIMARY KEY,
  owner_id uuid REFERENCES profiles ON DELETE SET NULL
);
CREATE INDEX item_claims_by_owner ON item_claims (owner_id);

CREATE TABLE photos (
  path text PRIMARY KEY,
  owner_id uuid REFERENCES profiles ON DELETE SET NULL,
  item_id uuid REFERENCES item_claims,
  digest bytea NOT NULL,
  state text NOT NULL CHECK (state IN ('unattached', 'attached', 'removed')),
  uploaded_at timestamptz(3) NOT NULL
);
CREATE INDEX photos_by_owner ON photos (owner_id, state);
CREATE INDEX photos_by_item ON photos (item_id);
CREATE INDEX photos_unattached ON photos (uploaded_at) WHERE state = 'unattached';

-- Committed before a photo's files are written, so that they can be found if its row never is.
CREATE TABLE upload_attempts (
  path text PRIMARY KEY,
  started_at timestamptz(3) NOT NULL
);

-- Drafts live on the device, so no row is ever a draft.
CREATE TYPE item_status AS ENUM ('available', 'reserved', 'paused', 'given', 'hidden', 'deleted');

CREATE TABLE items (
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES profiles ON DELETE SET NULL,
  title text NOT NULL,
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 1000),
  category_id text NOT NULL DEFAULT 'other' REFERENCES categories,
  photo_paths text[] NOT NULL,
  district_code text REFERENCES districts,
  lat double precision,
  lng double precision,
  status item_status NOT NULL DEFAULT 'available',
  reserved_for uuid REFERENCES profiles ON DELETE SET NULL,
  given_at timestamptz(3),
  -- Null until the owner first confirms the item; the listed date stands in for it.
  confirmed_at timestamptz(3),
  confirmation_asked_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT listing_is_whole CHECK (
    status = 'deleted' OR (
      num_nulls(owner_id, district_code, lat, lng) = 0
      AND char_length(title) BETWEEN 3 AND 60
      AND cardinality(photo_paths) BETWEEN 1 AND 4
    )
  ),
  CONSTRAINT stub_is_bare CHECK (status <> 'deleted' OR (description = '' AND photo_paths = '{}')),
  CONSTRAINT reserved_for_someone CHECK (status <> 'reserved' OR reserved_for IS NOT NULL),
  CONSTRAINT available_to_all CHECK (status <> 'available' OR reserved_for IS NULL),
  CONSTRAINT not_reserved_for_owner CHECK (reserved_for <> owner_id)
);
CREATE INDEX items_by_owner ON items (owner_id, status, created_at, id);
CREATE INDEX items_given_by ON items (owner_id) WHERE given_at IS NOT NULL;
CREATE INDEX items_by_recipient ON items (reserved_for) WHERE reserved_for IS NOT NULL;

CREATE TABLE likes (
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  item_id uuid NOT NULL REFERENCES items ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, item_id)
);
CREATE INDEX likes_latest ON likes (user_id, created_at DESC, item_id DESC);

-- Requests and chat

CREATE TYPE request_status AS ENUM ('open', 'chosen', 'declined', 'withdrawn', 'lapsed');

CREATE TABLE requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  item_id uuid NOT NULL REFERENCES items,
  requester_id uuid REFERENCES profiles ON DELETE SET NULL,
  status request_status NOT NULL DEFAULT 'open',
  -- Which message of its chat holds the note that came with the request.
  note_seq integer,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (item_id, requester_id)
);
CREATE UNIQUE INDEX one_chosen_request ON requests (item_id) WHERE status = 'chosen';
CREATE INDEX requests_by_requester ON requests (requester_id, status);

CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_id uuid NOT NULL UNIQUE REFERENCES requests ON DELETE CASCADE,
  owner_id uuid REFERENCES profiles ON DELETE SET NULL,
  requester_id uuid REFERENCES profiles ON DELETE SET NULL,
  last_seq integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (owner_id <> requester_id)
);
CREATE INDEX conversations_by_owner ON conversations (owner_id);
CREATE INDEX conversations_by_requester ON conversations (requester_id);

-- Each parent's own line for a chat, so that Messages and its badge each read one index.
CREATE TABLE inbox (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  read_seq integer NOT NULL DEFAULT 0,
  unread_count integer NOT NULL DEFAULT 0 CHECK (unread_count >= 0),
  last_message_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX inbox_latest ON inbox (user_id, last_message_at DESC, conversation_id DESC);
CREATE INDEX inbox_unread ON inbox (user_id) WHERE unread_count > 0;

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  seq integer NOT NULL CHECK (seq > 0),
  kind text NOT NULL,
  sender_id uuid REFERENCES profiles ON DELETE SET NULL,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  read_at timestamptz(3),
  UNIQUE (conversation_id, seq)
);
CREATE INDEX messages_by_sender ON messages (sender_id);

-- Support and moderation

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid REFERENCES profiles ON DELETE SET NULL,
  subject_kind text NOT NULL,
  subject_id uuid NOT NULL,
  item_id uuid REFERENCES items,
  user_id uuid REFERENCES profiles ON DELETE SET NULL,
  reason text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 1000),
  snapshot jsonb NOT NULL,
  photo_paths text[] NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  resolved_at timestamptz(3)
);
CREATE INDEX reports_by_reporter ON reports (reporter_id);
CREATE INDEX reports_by_user ON reports (user_id);

CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 4000),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX feedback_by_user ON feedback (user_id);

-- Moderators use bare UPDATEs. These triggers note each one, and the server follows it up (releasing
-- reservations, telling parents) before it answers its next signed-in call.
CREATE TABLE moderation_follow_ups (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  action text NOT NULL CHECK (action IN ('item_hidden', 'user_suspended')),
  subject_id uuid NOT NULL
);

CREATE FUNCTION note_moderation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO moderation_follow_ups (action, subject_id) VALUES (TG_ARGV[0], NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER item_hidden AFTER UPDATE OF status ON items FOR EACH ROW
  WHEN (NEW.status = 'hidden' AND OLD.status <> 'hidden')
  EXECUTE FUNCTION note_moderation('item_hidden');

CREATE TRIGGER user_suspended AFTER UPDATE OF suspended ON profiles FOR EACH ROW
  WHEN (NEW.suspended AND NOT OLD.suspended)
  EXECUTE FUNCTION note_moderation('user_suspended');

-- Hiding all of a parent's items must not trip over the stubs of those they deleted.
CREATE FUNCTION skip_row() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RETURN NULL; END $$;

CREATE TRIGGER deleted_stays_deleted BEFORE UPDATE OF status ON items FOR EACH ROW
  WHEN (OLD.status = 'deleted' AND NEW.status <> 'deleted')
  EXECUTE FUNCTION skip_row();
`;
