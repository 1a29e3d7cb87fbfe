-- Trusted contacts, positions, shared links, safety alerts and reviews.

CREATE TABLE trusted_contacts (
  id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id        uuid NOT NULL REFERENCES users,
  name           text NOT NULL,
  phone_or_email text NOT NULL,
  created_at     timestamptz NOT NULL,
  UNIQUE (user_id, phone_or_email)
);

-- The driver's raw positions. They are erased with their trip's watch.
CREATE TABLE location_pings (
  trip_id uuid NOT NULL,
  at      timestamptz NOT NULL,
  lat     double precision NOT NULL,
  lng     double precision NOT NULL,
  PRIMARY KEY (trip_id, at)
);

-- What a trip's pings add up to so far, so that the next one is checked without reading them again.
CREATE TABLE trip_watches (
  trip_id  uuid PRIMARY KEY REFERENCES trips,
  -- Counts changes, so that two processes can't both build on the same state.
  revision integer NOT NULL,
  state    json,
  -- When the trip ended. Set once its track is kept.
  ended_at timestamptz
) WITH (fillfactor = 50);
CREATE INDEX trip_watches_ended ON trip_watches (ended_at);

-- The simplified path of a past trip, which outlives its pings.
CREATE TABLE trip_tracks (
  trip_id  uuid PRIMARY KEY REFERENCES trips,
  polyline text NOT NULL
);

CREATE TABLE location_shares (
  id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  trip_id    uuid NOT NULL REFERENCES trips,
  user_id    uuid NOT NULL REFERENCES users,
  token      text NOT NULL UNIQUE,
  revoked    boolean NOT NULL DEFAULT false,
  -- The trusted contacts who have been sent the link.
  sent_to    uuid[] NOT NULL DEFAULT '{}',
  -- The last position of the user's own phone. No earlier one is kept.
  own_lat    double precision,
  own_lng    double precision,
  own_at     timestamptz
);
CREATE INDEX location_shares_user ON location_shares (user_id, trip_id);

-- One row for each person whom an alert concerns.
CREATE TABLE safety_alerts (
  id      uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  trip_id uuid NOT NULL REFERENCES trips,
  user_id uuid NOT NULL REFERENCES users,
  kind    text NOT NULL CHECK (kind IN ('sos', 'offroute', 'stopped')),
  at      timestamptz NOT NULL,
  lat     double precision,
  lng     double precision,
  fine_at timestamptz
);
CREATE INDEX safety_alerts_trip ON safety_alerts (trip_id);
CREATE INDEX safety_alerts_user ON safety_alerts (user_id);

CREATE TABLE reviews (
  id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  author_id  uuid NOT NULL REFERENCES users,
  subject_id uuid NOT NULL REFERENCES users,
  stars      integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text       text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (booking_id, author_id)
);
CREATE INDEX reviews_subject ON reviews (subject_id, created_at, id);
CREATE INDEX reviews_author ON reviews (author_id);
