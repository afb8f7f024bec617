export const moderationConsole = /* sql */ `
-- Everything in this schema is for moderators, and nothing outside it is. docs/moderation.md is its
-- manual. The helpers that it calls are in moderation_internal.
CREATE SCHEMA moderation;
CREATE SCHEMA moderation_internal;

CREATE TABLE moderation_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  moderator text NOT NULL,
  login text NOT NULL DEFAULT session_user,
  action text NOT NULL,
  subject_id uuid,
  user_id uuid REFERENCES profiles ON DELETE SET NULL,
  why text NOT NULL
);
CREATE INDEX moderation_log_by_user ON moderation_log (user_id);

-- A deleted account's id must not live on as the subject of its own entries.
CREATE FUNCTION moderation_internal.audit(
  action text, subject uuid, parent uuid, why text, who text
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF coalesce(btrim(why), '') = '' THEN RAISE 'Say why: it goes in the log'; END IF;
  INSERT INTO moderation_log (moderator, action, subject_id, user_id, why)
  VALUES (coalesce(nullif(btrim(who), ''), session_user), action, nullif(subject, parent), parent, why);
END $$;

CREATE FUNCTION moderation_internal.tell(parent uuid, body text, link text) RETURNS void
LANGUAGE sql AS $$
  WITH notice AS (
    INSERT INTO notices (user_id, kind, title, body, link)
    VALUES (parent, 'moderation', 'From the Hand-Me-Down team', body, link)
    RETURNING id
  )
  INSERT INTO moderation_follow_ups (action, subject_id) SELECT 'notice_added', id FROM notice
$$;

-- Each kind of content that can be hidden has one function like this, named set_KIND_hidden. It
-- returns no row when there was nothing to change.
CREATE FUNCTION moderation_internal.set_item_hidden(subject uuid, hidden boolean)
RETURNS TABLE (parent uuid, name text, link text) LANGUAGE sql AS $$
  UPDATE items
  SET status = CASE
    WHEN hidden THEN 'hidden'
    WHEN given_at IS NOT NULL THEN 'given'
    WHEN reserved_for IS NOT NULL THEN 'reserved'
    -- It was paused, or its owner has since filled its place. They can relist it.
    WHEN confirmation_asked_at < now() - interval '7 days' OR 50 <= (
      SELECT count(*) FROM items AS live
      WHERE live.owner_id = items.owner_id AND live.status IN ('available', 'reserved')
    ) THEN 'paused'
    ELSE 'available'
  END::item_status
  WHERE id = subject AND (status = 'hidden') <> hidden
  RETURNING owner_id, format('Your listing “%s”', title), '/item/' || id
$$;

CREATE FUNCTION moderation_internal.set_hidden(
  kind text, subject uuid, hidden boolean, why text, who text
) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  setter regproc := to_regproc(format('moderation_internal.%I', 'set_' || kind || '_hidden'));
  action text := CASE WHEN hidden THEN 'hide' ELSE 'restore' END;
  changed record;
BEGIN
  IF setter IS NULL THEN RAISE '% is not a kind of content that can be hidden', kind; END IF;
  EXECUTE format('SELECT * FROM %s($1, $2)', setter) INTO changed USING subject, hidden;
  IF changed.parent IS NULL THEN RAISE 'There is no % % to %', kind, subject, action; END IF;

  PERFORM moderation_internal.audit(action || ' ' || kind, subject, changed.parent, why, who);
  PERFORM moderation_internal.tell(
    changed.parent,
    changed.name || CASE
      WHEN hidden THEN ' was hidden because it may break our rules. If that is a mistake, you can appeal.'
      ELSE ' is visible again.'
    END,
    changed.link
  );
  RETURN 'done';
END $$;

CREATE FUNCTION moderation_internal.set_suspended(parent uuid, stop boolean, why text, who text)
RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  action text := CASE WHEN stop THEN 'suspend' ELSE 'reinstate' END;
BEGIN
  UPDATE profiles SET suspended = stop WHERE id = parent AND suspended <> stop;
  IF NOT FOUND THEN RAISE 'There is no parent % to %', parent, action; END IF;
  PERFORM moderation_internal.audit(action, parent, parent, why, who);
  PERFORM moderation_internal.tell(
    parent,
    CASE
      WHEN stop THEN 'Your account has been restricted. If that is a mistake, write to us in Feedback and help.'
      ELSE 'Your account is no longer restricted.'
    END,
    '/profile'
  );
  RETURN 'done';
END $$;

-- What moderators can do. "who" is for a shared login; the login itself is always recorded too.

CREATE FUNCTION moderation.hide(kind text, id uuid, why text, who text DEFAULT NULL) RETURNS text
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp
AS $$ SELECT moderation_internal.set_hidden(kind, id, true, why, who) $$;

CREATE FUNCTION moderation.restore(kind text, id uuid, why text, who text DEFAULT NULL) RETURNS text
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp
AS $$ SELECT moderation_internal.set_hidden(kind, id, false, why, who) $$;

CREATE FUNCTION moderation.suspend(parent uuid, why text, who text DEFAULT NULL) RETURNS text
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp
AS $$ SELECT moderation_internal.set_suspended(parent, true, why, who) $$;

CREATE FUNCTION moderation.reinstate(parent uuid, why text, who text DEFAULT NULL) RETURNS text
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp
AS $$ SELECT moderation_internal.set_suspended(parent, false, why, who) $$;

CREATE FUNCTION moderation.clear_profile(parent uuid, why text, who text DEFAULT NULL) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- The daily sweep removes the files.
  UPDATE photos SET state = 'unattached' WHERE path = (SELECT avatar_path FROM profiles WHERE id = parent);
  UPDATE profiles SET display_name = 'Parent', avatar_path = NULL WHERE id = parent;
  IF NOT FOUND THEN RAISE 'There is no parent %', parent; END IF;
  PERFORM moderation_internal.audit('clear profile', parent, parent, why, who);
  PERFORM moderation_internal.tell(
    parent, 'Your name and photo were removed because they may break our rules. You can set new ones.', '/profile'
  );
  RETURN 'done';
END $$;

CREATE FUNCTION moderation.reply(parent uuid, message text, why text, who text DEFAULT NULL)
RETURNS text LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM profiles WHERE id = parent) THEN RAISE 'There is no parent %', parent; END IF;
  PERFORM moderation_internal.audit('reply', parent, parent, why, who);
  PERFORM moderation_internal.tell(parent, message, '/updates');
  RETURN 'done';
END $$;

-- Takes the id of a report, of a piece of feedback, or of a subject (closing all reports about it).
CREATE FUNCTION moderation.resolve(target uuid, why text, who text DEFAULT NULL) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  closed record;
  total integer := 0;
BEGIN
  FOR closed IN
    WITH closed_reports AS (
      UPDATE reports SET resolved_at = now()
      WHERE target IN (id, subject_id) AND resolved_at IS NULL RETURNING id, user_id
    ), closed_feedback AS (
      UPDATE feedback SET resolved_at = now()
      WHERE id = target AND resolved_at IS NULL RETURNING id, user_id
    )
    SELECT * FROM closed_reports UNION ALL SELECT * FROM closed_feedback
  LOOP
    PERFORM moderation_internal.audit('resolve', closed.id, closed.user_id, why, who);
    total := total + 1;
  END LOOP;
  IF total = 0 THEN RAISE 'There is no open report or feedback for %', target; END IF;
  RETURN total || ' resolved';
END $$;

-- What moderators can see. A chat shows only as a report's snapshot.

CREATE VIEW moderation.log AS SELECT * FROM moderation_log ORDER BY id DESC;

CREATE VIEW moderation.user_history AS
SELECT
  profiles.id AS user_id, display_name, suspended, created_at AS joined_at,
  (SELECT count(*) FROM items WHERE owner_id = profiles.id) AS listed,
  (SELECT count(*) FROM items WHERE owner_id = profiles.id AND given_at IS NOT NULL) AS given,
  (
    SELECT count(*) FROM requests JOIN items ON items.id = item_id
    WHERE requester_id = profiles.id AND requests.status = 'chosen' AND given_at IS NOT NULL
  ) AS received,
  (SELECT count(*) FROM reports WHERE user_id = profiles.id) AS reports_about,
  (SELECT count(*) FROM reports WHERE reporter_id = profiles.id) AS reports_made,
  (
    SELECT string_agg(format('%s %s: %s', created_at::date, action, why), E'\\n' ORDER BY id)
    FROM moderation_log WHERE user_id = profiles.id AND action <> 'resolve'
  ) AS past_actions
FROM profiles;

CREATE VIEW moderation.report_queue AS
SELECT
  reports.id AS report_id,
  (
    SELECT count(DISTINCT coalesce(other.reporter_id, other.id)) FROM reports AS other
    WHERE other.subject_id = reports.subject_id AND other.resolved_at IS NULL
  ) AS times_reported,
  danger, subject_kind, subject_id, reason, reporter_id, reports.created_at, snapshot, photo_paths,
  item_id, reports.user_id, display_name, suspended, reports_about, past_actions
FROM reports LEFT JOIN moderation.user_history USING (user_id)
WHERE resolved_at IS NULL
ORDER BY times_reported DESC, danger DESC, subject_id, reports.created_at;

CREATE VIEW moderation.reported_chats AS
SELECT
  reports.id AS report_id, (message ->> 'seq')::integer AS seq,
  (message ->> 'created_at')::timestamptz AS sent_at,
  CASE WHEN message ->> 'sender_id' = snapshot ->> 'reporter_id' THEN 'reporter' ELSE 'other' END AS sender,
  message ->> 'kind' AS kind, message ->> 'body' AS body
FROM reports, jsonb_array_elements(snapshot -> 'messages') AS message
ORDER BY report_id, seq;

CREATE VIEW moderation.feedback_queue AS
SELECT
  feedback.id AS feedback_id, (appeal_id IS NOT NULL OR suspended) AS is_appeal, text, appeal_kind,
  appeal_id, feedback.created_at, user_id, display_name, suspended, past_actions
FROM feedback JOIN moderation.user_history USING (user_id)
WHERE resolved_at IS NULL
ORDER BY is_appeal DESC, feedback.created_at;

CREATE FUNCTION moderation_internal.grant_console(role_name text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('GRANT USAGE ON SCHEMA moderation TO %I', role_name);
  EXECUTE format('GRANT SELECT ON ALL TABLES IN SCHEMA moderation TO %I', role_name);
  EXECUTE format('GRANT EXECUTE ON ALL FUNCTIONS IN SCHEMA moderation TO %I', role_name);
END $$;

-- Roles belong to the whole server: it may exist already, or this user may not be allowed to make it.
-- A restore runs this again.
CREATE FUNCTION moderation_internal.set_up_role() RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  REVOKE ALL ON ALL FUNCTIONS IN SCHEMA moderation, moderation_internal FROM PUBLIC;
  BEGIN
    CREATE ROLE hand_me_down_moderator NOLOGIN;
  EXCEPTION WHEN duplicate_object OR unique_violation OR insufficient_privilege THEN NULL;
  END;
  IF to_regrole('hand_me_down_moderator') IS NOT NULL THEN
    PERFORM moderation_internal.grant_console('hand_me_down_moderator');
  END IF;
END $$;

SELECT moderation_internal.set_up_role();
`;
