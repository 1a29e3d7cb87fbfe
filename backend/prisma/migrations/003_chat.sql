-- Threads, messages, blocks and reports.

-- The guest is the passenger, or the user who asks for support. The host is the driver; in a support
-- thread it is null, and any agent takes that side. A send updates this one row, which numbers its messages.
CREATE TABLE threads (
  id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  trip_id          uuid,
  guest_id         uuid NOT NULL REFERENCES users,
  host_id          uuid REFERENCES users,
  last_seq         integer NOT NULL DEFAULT 0,
  last_at          timestamptz NOT NULL,
  guest_unread     integer NOT NULL DEFAULT 0,
  host_unread      integer NOT NULL DEFAULT 0,
  -- When a side is next due an SMS or e-mail, and the last message that one has covered.
  guest_notice_at  timestamptz,
  host_notice_at   timestamptz,
  guest_told_seq   integer NOT NULL DEFAULT 0,
  host_told_seq    integer NOT NULL DEFAULT 0,
  -- A trip thread is writable while it has a live booking, and until open_until.
  live_booking_ids uuid[] NOT NULL DEFAULT '{}',
  last_booking_id  uuid,
  open_until       timestamptz,
  -- The support queue. A conversation runs from the user's first message until an agent closes it.
  waiting_since    timestamptz,
  claimed_by       uuid REFERENCES users,
  closed           boolean NOT NULL DEFAULT true,
  CHECK ((trip_id IS NULL) = (host_id IS NULL)),
  UNIQUE NULLS NOT DISTINCT (guest_id, trip_id)
) WITH (fillfactor = 70);
CREATE INDEX threads_host ON threads (host_id);
CREATE INDEX threads_notice ON threads (least(guest_notice_at, host_notice_at))
  WHERE least(guest_notice_at, host_notice_at) IS NOT NULL;
CREATE INDEX threads_queue ON threads (waiting_since) WHERE NOT closed;

-- A system line has `line` and no body: it is worded for each reader. sender_id has no foreign key,
-- which would lock the sender's row at every send.
CREATE TABLE messages (
  thread_id uuid NOT NULL REFERENCES threads,
  seq       integer NOT NULL,
  id        uuid NOT NULL DEFAULT gen_random_uuid(),
  sender_id uuid,
  client_id uuid,
  body      text NOT NULL DEFAULT '',
  line      jsonb,
  sent_at   timestamptz NOT NULL,
  PRIMARY KEY (thread_id, seq)
);
CREATE UNIQUE INDEX messages_client ON messages (thread_id, client_id, sender_id) WHERE client_id IS NOT NULL;

-- Each time that a side read further. One row covers any number of messages.
CREATE TABLE read_marks (
  thread_id uuid NOT NULL REFERENCES threads,
  by_guest  boolean NOT NULL,
  seq       integer NOT NULL,
  read_at   timestamptz NOT NULL,
  PRIMARY KEY (thread_id, by_guest, seq)
);

-- A block works both ways, whoever made it.
CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users CHECK (blocked_id <> blocker_id),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id);

CREATE TABLE reports (
  id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind        text NOT NULL CHECK (kind IN ('user', 'message', 'driver_no_show', 'passenger_no_show', 'no_show_dispute')),
  reporter_id uuid NOT NULL REFERENCES users,
  subject_id  uuid NOT NULL REFERENCES users,
  booking_id  uuid,
  -- A copy of the reported message, since agents can't read trip threads.
  excerpt     text,
  reason      text,
  note        text NOT NULL DEFAULT '',
  status      text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'dismissed', 'warned', 'suspended')),
  created_at  timestamptz NOT NULL,
  UNIQUE (booking_id, kind)
);
CREATE INDEX reports_queue ON reports (created_at) WHERE status = 'open';
CREATE INDEX reports_subject ON reports (subject_id);

-- Opens the thread of a trip and passenger if need be, and appends a system line to it. Returns the line as
-- a `Posted`, to be announced after the commit. p_status is the booking's status after the event.
CREATE FUNCTION record_booking_event(
  p_code text, p_booking uuid, p_status text, p_trip uuid, p_driver uuid, p_passenger uuid, p_actor uuid,
  p_at timestamptz, p_details jsonb DEFAULT '{}'
) RETURNS jsonb LANGUAGE plpgsql AS $$
DECLARE
  v_sender uuid := CASE WHEN p_actor IN (p_driver, p_passenger) THEN p_actor END;
  v_to_guest boolean := v_sender IS DISTINCT FROM p_passenger;
  v_to_host boolean := v_sender IS DISTINCT FROM p_driver;
  -- Everyone in the car knows that it left or arrived; any other news goes out at once.
  v_notice_at timestamptz := CASE WHEN p_code NOT IN ('started', 'completed') THEN p_at END;
  v_line jsonb := p_details || jsonb_build_object('code', p_code, 'tripId', p_trip, 'bookingId', p_booking);
  v_id uuid := gen_random_uuid();
  v_thread uuid;
  v_seq integer;
BEGIN
  INSERT INTO threads AS t (
    trip_id, guest_id, host_id, last_seq, last_at, guest_unread, host_unread, guest_notice_at, host_notice_at,
    live_booking_ids, last_booking_id, open_until
  ) VALUES (
    p_trip, p_passenger, p_driver, 1, p_at, v_to_guest::int, v_to_host::int,
    CASE WHEN v_to_guest THEN v_notice_at END, CASE WHEN v_to_host THEN v_notice_at END,
    CASE WHEN p_status IN ('requested', 'confirmed') THEN ARRAY[p_booking] ELSE '{}' END, p_booking,
    CASE WHEN p_status = 'completed' AND p_code IN ('completed', 'passenger_no_show') THEN p_at + interval '14 days' END
  )
  ON CONFLICT (guest_id, trip_id) DO UPDATE SET
    last_seq = t.last_seq + 1,
    last_at = p_at,
    guest_unread = t.guest_unread + excluded.guest_unread,
    host_unread = t.host_unread + excluded.host_unread,
    guest_notice_at = least(t.guest_notice_at, excluded.guest_notice_at),
    host_notice_at = least(t.host_notice_at, excluded.host_notice_at),
    live_booking_ids = array_remove(t.live_booking_ids, p_booking) || excluded.live_booking_ids,
    last_booking_id = p_booking,
    open_until = coalesce(t.open_until, excluded.open_until)
  RETURNING t.id, t.last_seq INTO v_thread, v_seq;

  INSERT INTO messages (thread_id, seq, id, sender_id, line, sent_at)
  VALUES (v_thread, v_seq, v_id, v_sender, v_line, p_at);

  RETURN jsonb_build_object(
    'id', v_id, 'threadId', v_thread, 'seq', v_seq, 'senderId', v_sender, 'clientId', NULL, 'body', '',
    'line', v_line, 'sentAt', p_at, 'guestId', p_passenger, 'hostId', p_driver
  );
END $$;
