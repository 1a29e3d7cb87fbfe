-- Routes, trips, weekly series and route alerts.

-- One row for each distinct route, shared by all its trips and never changed: legs are ranges of its metres.
CREATE TABLE routes (
  id          integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  fingerprint text NOT NULL UNIQUE,
  distance_m  integer NOT NULL,
  -- The route as the planner gave it.
  plan        json NOT NULL,
  -- Every place where the car can call, in driving order: [place id, metres, minutes, detour minutes, metres off the route].
  calls       json NOT NULL
);

CREATE TABLE series (
  id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  driver_id        uuid NOT NULL REFERENCES users,
  vehicle_id       uuid NOT NULL REFERENCES vehicles,
  route_id         integer NOT NULL REFERENCES routes,
  weekdays         integer[] NOT NULL,
  -- Times and dates are those of the origin, as HH:mm and YYYY-MM-DD.
  time             text NOT NULL,
  first_date       text NOT NULL,
  until            text NOT NULL,
  seats_total      integer NOT NULL,
  seat_price_cents integer NOT NULL,
  toll_cents       integer NOT NULL,
  prefs            text[] NOT NULL,
  max_detour_min   integer NOT NULL,
  -- When the sweep next looks at it; null once it has ended.
  extend_at        timestamptz,
  created_at       timestamptz NOT NULL
);
CREATE INDEX series_driver ON series (driver_id) WHERE extend_at IS NOT NULL;
CREATE INDEX series_due ON series (extend_at) WHERE extend_at IS NOT NULL;

CREATE TABLE trips (
  id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  driver_id        uuid NOT NULL REFERENCES users,
  vehicle_id       uuid NOT NULL REFERENCES vehicles,
  route_id         integer NOT NULL REFERENCES routes,
  series_id        uuid REFERENCES series,
  -- The day of its series that it stands for, so that a cancelled one is not created again.
  series_date      text,
  origin_id        text NOT NULL,
  dest_id          text NOT NULL,
  depart_at        timestamptz NOT NULL,
  -- This ETA, the added stops and the driven plan follow the confirmed bookings. The plan is null with no added stop.
  arrive_at        timestamptz NOT NULL,
  added_place_ids  text[] NOT NULL DEFAULT '{}',
  driven_plan      json,
  seats_total      integer NOT NULL CHECK (seats_total BETWEEN 1 AND 7),
  seat_price_cents integer NOT NULL CHECK (seat_price_cents > 0),
  toll_cents       integer NOT NULL,
  prefs            text[] NOT NULL,
  max_detour_min   integer NOT NULL,
  -- Counts edits, so that a booking priced before one is refused.
  version          integer NOT NULL DEFAULT 1,
  status           text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'full', 'started', 'completed', 'cancelled')),
  started_at       timestamptz,
  completed_at     timestamptz,
  cancelled_at     timestamptz,
  created_at       timestamptz NOT NULL
);
CREATE INDEX trips_driver ON trips (driver_id, depart_at);
CREATE INDEX trips_offered ON trips (id) WHERE status IN ('open', 'full');
CREATE UNIQUE INDEX trips_series ON trips (series_id, series_date) WHERE series_id IS NOT NULL;

CREATE TABLE route_alerts (
  id        uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id   uuid NOT NULL REFERENCES users,
  from_id   text NOT NULL,
  to_id     text NOT NULL,
  date      text NOT NULL,
  seats     integer NOT NULL,
  fired_at  timestamptz,
  UNIQUE (user_id, from_id, to_id, date)
);
CREATE INDEX route_alerts_date ON route_alerts (date);
