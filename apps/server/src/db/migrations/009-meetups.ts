export const meetups = /* sql */ `
CREATE TABLE meetups (
  id uuid PRIMARY KEY,
  host_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 60),
  venue text NOT NULL CHECK (char_length(venue) BETWEEN 3 AND 100),
  details text NOT NULL DEFAULT '' CHECK (char_length(details) <= 1000),
  district_code text NOT NULL REFERENCES districts,
  starts_at timestamptz(3) NOT NULL,
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'cancelled', 'hidden')),
  reminded boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX meetups_by_host ON meetups (host_id, starts_at);
CREATE INDEX meetups_by_time ON meetups (starts_at, id);
CREATE INDEX meetups_by_district ON meetups (district_code, starts_at) WHERE status = 'scheduled';

CREATE TABLE meetup_guests (
  meetup_id uuid NOT NULL REFERENCES meetups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (meetup_id, user_id)
);
CREATE INDEX meetup_guests_by_user ON meetup_guests (user_id);

CREATE TRIGGER meetup_hidden AFTER UPDATE OF status ON meetups FOR EACH ROW
  WHEN (NEW.status = 'hidden' AND OLD.status <> 'hidden')
  EXECUTE FUNCTION note_moderation('meetup_hidden');

-- Those going have been told that it is off, so a restored meet-up stays cancelled.
CREATE FUNCTION moderation_internal.set_meetup_hidden(subject uuid, hidden boolean)
RETURNS TABLE (parent uuid, name text, link text) LANGUAGE sql AS $$
  UPDATE meetups SET status = CASE WHEN hidden THEN 'hidden' ELSE 'cancelled' END
  WHERE id = subject AND (status = 'hidden') <> hidden
  RETURNING
    host_id,
    format('Your %s “%s”', CASE WHEN hidden THEN 'meet-up' ELSE 'cancelled meet-up' END, title),
    '/meetup/' || id
$$;

-- Hand-overs by district and UK month. A deleted listing forgets its district, so they are counted
-- as they happen; and reading a neighbourhood's total costs the same however many there have been.
CREATE TABLE rehomed_counts (
  month text NOT NULL,
  district_code text NOT NULL REFERENCES districts,
  count integer NOT NULL,
  PRIMARY KEY (month, district_code)
);

CREATE FUNCTION uk_month(at timestamptz) RETURNS text LANGUAGE sql STABLE
AS $$ SELECT to_char(at AT TIME ZONE 'Europe/London', 'YYYY-MM') $$;

CREATE FUNCTION count_rehomed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE rehomed_counts SET count = count - 1
  WHERE month = uk_month(OLD.given_at) AND district_code = OLD.district_code;
  INSERT INTO rehomed_counts
  SELECT uk_month(NEW.given_at), NEW.district_code, 1
  WHERE NEW.given_at IS NOT NULL AND NEW.district_code IS NOT NULL
  ON CONFLICT (month, district_code) DO UPDATE SET count = rehomed_counts.count + 1;
  RETURN NULL;
END $$;

CREATE TRIGGER item_rehomed AFTER UPDATE OF given_at ON items FOR EACH ROW
  WHEN (NEW.given_at IS DISTINCT FROM OLD.given_at)
  EXECUTE FUNCTION count_rehomed();
`;
