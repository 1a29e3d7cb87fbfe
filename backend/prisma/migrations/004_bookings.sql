-- Holds, seat claims and bookings. Locks are always taken in one order: the trip, then people, then campaigns.

CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A checkout in progress. The booking that comes of it takes over its id and its claims.
CREATE TABLE holds (
  id               uuid PRIMARY KEY,
  trip_id          uuid NOT NULL,
  passenger_id     uuid NOT NULL,
  pickup_place_id  text NOT NULL,
  dropoff_place_id text NOT NULL,
  seat_numbers     integer[] NOT NULL,
  -- As the passenger saw it, in case the driver edits the trip.
  depart_at        timestamptz NOT NULL,
  expires_at       timestamptz NOT NULL,
  -- The authorisation that is being asked for, if any.
  step_id          uuid
) WITH (fillfactor = 70);
CREATE UNIQUE INDEX holds_passenger ON holds (passenger_id, trip_id);
CREATE INDEX holds_expiry ON holds (expires_at);

-- One seat over a range of metres along the route as published. A claim is deleted when it stops holding.
CREATE TABLE seat_claims (
  -- A hold, and then its booking.
  owner_id     uuid NOT NULL,
  seat         integer NOT NULL CHECK (seat >= 1),
  trip_id      uuid NOT NULL REFERENCES trips,
  passenger_id uuid NOT NULL,
  leg          int4range NOT NULL CHECK (NOT isempty(leg)),
  -- Null once it belongs to a booking.
  expires_at   timestamptz,
  PRIMARY KEY (owner_id, seat),
  CONSTRAINT seat_claims_no_overlap EXCLUDE USING gist (trip_id WITH =, seat WITH =, leg WITH &&)
) WITH (fillfactor = 80);

CREATE TABLE bookings (
  id                 uuid PRIMARY KEY,
  trip_id            uuid NOT NULL REFERENCES trips,
  passenger_id       uuid NOT NULL REFERENCES users,
  driver_id          uuid NOT NULL REFERENCES users,
  thread_id          uuid NOT NULL,
  status             text NOT NULL CHECK (status IN ('requested', 'confirmed', 'declined', 'cancelled', 'completed', 'refunded')),
  seat_numbers       integer[] NOT NULL,
  pickup_place_id    text NOT NULL,
  dropoff_place_id   text NOT NULL,
  pickup_detour_min  integer NOT NULL,
  dropoff_detour_min integer NOT NULL,
  depart_at          timestamptz NOT NULL,
  pickup_at          timestamptz NOT NULL,
  dropoff_at         timestamptz NOT NULL,
  -- The pickup time at checkout, and the latest one that the passenger was told of since.
  promised_pickup_at timestamptz NOT NULL,
  told_pickup_at     timestamptz,
  subtotal_cents     integer NOT NULL,
  fee_cents          integer NOT NULL,
  discount_cents     integer NOT NULL,
  total_cents        integer NOT NULL,
  promo_code         text,
  payment_intent_id  text NOT NULL,
  payment_label      text,
  -- Decided refunds. The ledger shows each one once the processor has made it.
  refunded_cents     integer NOT NULL DEFAULT 0,
  earning_cents      integer NOT NULL DEFAULT 0 CHECK (earning_cents >= 0),
  -- The ledger account that holds the earning. Null until the payment is captured.
  earning_state      text CHECK (earning_state IN ('booked', 'upcoming', 'held', 'due')),
  earning_due_at     timestamptz,
  answer_by          timestamptz NOT NULL,
  -- On a request, it means that the payment is being captured.
  accepted_at        timestamptz,
  completed_at       timestamptz,
  ended_at           timestamptz,
  ending             text,
  ending_reason      text,
  driver_no_show     text CHECK (driver_no_show IN ('reported', 'dismissed')),
  passenger_no_show  text CHECK (passenger_no_show IN ('reported', 'dismissed')),
  -- The trip was never started, and the passenger has yet to say whether the ride took place.
  ride_in_doubt      boolean NOT NULL DEFAULT false,
  created_at         timestamptz NOT NULL,
  CONSTRAINT bookings_price CHECK (
    total_cents = subtotal_cents + fee_cents - discount_cents
    AND discount_cents BETWEEN 0 AND subtotal_cents
    AND refunded_cents BETWEEN 0 AND total_cents
  )
);
CREATE INDEX bookings_trip ON bookings (trip_id);
CREATE INDEX bookings_passenger ON bookings (passenger_id, status, pickup_at, id);
CREATE INDEX bookings_past ON bookings (passenger_id, pickup_at, id) WHERE status NOT IN ('requested', 'confirmed');
CREATE INDEX bookings_unanswered ON bookings (answer_by) WHERE status = 'requested';
CREATE INDEX bookings_earned ON bookings (driver_id, depart_at, trip_id) WHERE earning_cents > 0 AND earning_state <> 'booked';
CREATE INDEX bookings_falling_due ON bookings (earning_due_at) WHERE earning_state = 'upcoming';
CREATE INDEX bookings_held ON bookings (depart_at) WHERE earning_state = 'held';

CREATE INDEX trips_driver_upcoming ON trips (driver_id, depart_at, id) WHERE status IN ('open', 'full', 'started');
CREATE INDEX trips_driver_past ON trips (driver_id, depart_at, id) WHERE status IN ('completed', 'cancelled');
CREATE INDEX trips_unfinished ON trips (arrive_at) WHERE status IN ('open', 'full', 'started');

-- Guards what a person has across trips: their limits, promos, loyalty count and balance.
CREATE FUNCTION lock_person(p_user uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(uuid_hash_extended(p_user, 0));
END $$;

-- Why a passenger can't take a seat with a driver, or null. The caller holds the passenger's lock, which blocking,
-- suspending and deleting also take before they look for bookings to cancel.
CREATE FUNCTION find_bar(p_passenger uuid, p_driver uuid) RETURNS text LANGUAGE plpgsql AS $$
BEGIN
  RETURN (
    SELECT 'barred' WHERE EXISTS (
      SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((p_passenger, p_driver), (p_driver, p_passenger))
    ) OR EXISTS (
      SELECT FROM users WHERE id IN (p_passenger, p_driver) AND (suspended_at IS NOT NULL OR deleted_at IS NOT NULL)
    )
  );
END $$;

-- Takes a hold in one statement. Returns 'ok', or why not; a refusal leaves the passenger's earlier hold standing.
CREATE FUNCTION hold_seats(
  p_id uuid, p_trip uuid, p_version integer, p_passenger uuid, p_pickup text, p_dropoff text, p_seats integer[],
  p_leg int4range, p_now timestamptz, p_expires timestamptz, p_max_holds integer
) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  v_trip record;
  v_bar text;
BEGIN
  SELECT status, version, driver_id, depart_at INTO v_trip FROM trips WHERE id = p_trip FOR NO KEY UPDATE;
  IF v_trip.status NOT IN ('open', 'full') THEN RETURN 'closed'; END IF;
  IF v_trip.version <> p_version THEN RETURN 'changed'; END IF;
  PERFORM lock_person(p_passenger);
  v_bar := find_bar(p_passenger, v_trip.driver_id);
  IF v_bar IS NOT NULL THEN RETURN v_bar; END IF;

  IF EXISTS (
    SELECT FROM seat_claims
    WHERE trip_id = p_trip AND seat = ANY (p_seats) AND leg && p_leg
      AND (expires_at IS NULL OR (expires_at > p_now AND passenger_id <> p_passenger))
  ) THEN RETURN 'seat_taken'; END IF;
  IF p_max_holds IS NOT NULL AND p_max_holds <= (
    SELECT count(*) FROM holds WHERE passenger_id = p_passenger AND trip_id <> p_trip AND expires_at > p_now
  ) THEN RETURN 'too_many_holds'; END IF;

  DELETE FROM seat_claims
  WHERE trip_id = p_trip AND (expires_at <= p_now OR (expires_at IS NOT NULL AND passenger_id = p_passenger));
  INSERT INTO holds (id, trip_id, passenger_id, pickup_place_id, dropoff_place_id, seat_numbers, depart_at, expires_at)
  VALUES (p_id, p_trip, p_passenger, p_pickup, p_dropoff, p_seats, v_trip.depart_at, p_expires)
  ON CONFLICT (passenger_id, trip_id) DO UPDATE SET
    id = p_id, pickup_place_id = p_pickup, dropoff_place_id = p_dropoff, seat_numbers = p_seats,
    depart_at = v_trip.depart_at, expires_at = p_expires, step_id = NULL;
  INSERT INTO seat_claims (owner_id, seat, trip_id, passenger_id, leg, expires_at)
  SELECT p_id, unnest(p_seats), p_trip, p_passenger, p_leg, p_expires;
  RETURN 'ok';
END $$;
