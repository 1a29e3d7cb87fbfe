-- The support console: its audit log, and the indexes behind its queues and its search.

-- It holds ids rather than names, so that deleting an account needs no change here.
CREATE TABLE audit_entries (
  id           integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  agent_id     uuid NOT NULL REFERENCES users,
  action       text NOT NULL,
  user_id      uuid REFERENCES users,
  trip_id      uuid REFERENCES trips,
  booking_id   uuid REFERENCES bookings,
  promo_code   text,
  amount_cents integer,
  reason       text,
  at           timestamptz NOT NULL
);
CREATE INDEX audit_entries_user ON audit_entries (user_id, id);

CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The audit log is append-only';
END $$;
CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_audit_change();

-- Replies take the path of every other message, so they are logged here, in the statement that stores them.
CREATE FUNCTION audit_replies() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO audit_entries (agent_id, action, user_id, at)
  SELECT sender_id, 'chat_replied', NEW.guest_id, sent_at FROM messages
  WHERE thread_id = NEW.id AND seq > OLD.last_seq AND sender_id <> NEW.guest_id ORDER BY seq;
  RETURN NULL;
END $$;
CREATE TRIGGER threads_audit_replies AFTER UPDATE OF last_seq ON threads
  FOR EACH ROW WHEN (NEW.host_id IS NULL) EXECUTE FUNCTION audit_replies();

ALTER TABLE safety_alerts
  ADD is_sos boolean NOT NULL GENERATED ALWAYS AS (kind = 'sos') STORED,
  ADD handled_at timestamptz;
CREATE INDEX safety_alerts_queue ON safety_alerts (is_sos, fine_at, at, id) WHERE handled_at IS NULL;

CREATE INDEX identity_checks_queue ON identity_checks (consented_at);

-- The words of a name, without accents, case or punctuation.
CREATE FUNCTION split_name(p_name text) RETURNS tsvector LANGUAGE sql IMMUTABLE
  RETURN to_tsvector(
    'simple', regexp_replace(regexp_replace(normalize(p_name, NFKD), '[\u0300-\u036f]', '', 'g'), '[[:punct:]’]', ' ', 'g')
  );
CREATE INDEX users_name ON users USING gin (split_name(name));
