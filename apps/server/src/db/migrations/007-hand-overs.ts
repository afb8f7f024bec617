export const handOvers = /* sql */ `
-- A pickup belongs to two parents, and covers everything that one has reserved for the other.
CREATE TABLE pickups (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  requester_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  proposed_by uuid NOT NULL CHECK (proposed_by IN (owner_id, requester_id)),
  at timestamptz(3) NOT NULL,
  method text NOT NULL CHECK (method IN ('collection', 'delivery')),
  status text NOT NULL DEFAULT 'proposed'
    CHECK (status IN ('proposed', 'agreed', 'replaced', 'cancelled', 'collected', 'missed')),
  reminded boolean NOT NULL DEFAULT false,
  followed_up boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX one_live_pickup ON pickups (owner_id, requester_id, status)
  WHERE status IN ('proposed', 'agreed');
CREATE INDEX pickups_by_owner ON pickups (owner_id);
CREATE INDEX pickups_by_requester ON pickups (requester_id, status);
CREATE INDEX pickups_by_conversation ON pickups (conversation_id);
CREATE INDEX pickups_due ON pickups (at) WHERE status = 'agreed' AND NOT followed_up;

-- A removed thank-you keeps its row without its text, so that it cannot be posted again.
CREATE TABLE thanks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  request_id uuid NOT NULL UNIQUE REFERENCES requests ON DELETE CASCADE,
  giver_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  text text CHECK (char_length(text) BETWEEN 1 AND 200),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX thanks_by_giver ON thanks (giver_id, created_at DESC);
CREATE INDEX thanks_by_author ON thanks (author_id);

CREATE FUNCTION moderation_internal.set_thanks_hidden(subject uuid, hide boolean)
RETURNS TABLE (parent uuid, name text, link text) LANGUAGE sql AS $$
  UPDATE thanks SET hidden = hide WHERE id = subject AND hidden <> hide
  RETURNING author_id, 'A thank-you that you wrote', '/settings/help'
$$;

ALTER TABLE messages
  ADD detail text,
  ADD photo_path text,
  ADD CONSTRAINT photo_has_path CHECK ((kind = 'photo') = (photo_path IS NOT NULL));
CREATE INDEX messages_unsent ON messages (conversation_id) WHERE kind = 'unsent';

DROP INDEX conversations_by_owner;
CREATE INDEX conversations_by_pair ON conversations (owner_id, requester_id);

ALTER TABLE requests ADD waiting_since timestamptz(3) NOT NULL DEFAULT now();
CREATE INDEX requests_waiting ON requests (waiting_since) WHERE status = 'open';
`;
