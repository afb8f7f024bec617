export const facebook = /* sql */ `
-- A sign-in on its way from the app, through Facebook, and back.
CREATE TABLE facebook_attempts (
  state_hash bytea PRIMARY KEY,
  cookie_hash bytea NOT NULL,
  challenge text NOT NULL,
  app_state text NOT NULL,
  return_to text NOT NULL,
  called_back boolean NOT NULL DEFAULT false,
  facebook_id text,
  display_name text,
  ticket_hash bytea UNIQUE,
  ticket_expires_at timestamptz(3),
  expires_at timestamptz(3) NOT NULL,
  CHECK ((facebook_id IS NULL) = (display_name IS NULL)),
  CHECK (ticket_hash IS NULL OR facebook_id IS NOT NULL)
);

-- Names nobody. It feeds the status page, and stops a replayed request from deleting again.
CREATE TABLE facebook_deletions (
  code_hash bytea PRIMARY KEY,
  created_at timestamptz(3) NOT NULL
);
`;
