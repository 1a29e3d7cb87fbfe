-- The installation itself, accounts, and the queues that every area uses.

CREATE TABLE installation (
  id              boolean PRIMARY KEY DEFAULT true CHECK (id),
  mode            text NOT NULL CHECK (mode IN ('sandbox', 'live')),
  -- Only a sandbox keeps its secret here; live mode takes it from the settings.
  sandbox_secret  text,
  clock_offset_ms bigint NOT NULL DEFAULT 0
);

CREATE TABLE photos (
  id   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  jpeg bytea NOT NULL
);

-- Deleting an account empties its row and keeps it, since the ledger and past trips refer to it.
CREATE TABLE users (
  id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_uid          uuid NOT NULL DEFAULT gen_random_uuid(),
  contact           text UNIQUE,
  name              text NOT NULL DEFAULT '',
  photo_id          uuid REFERENCES photos ON DELETE SET NULL,
  roles             text[] NOT NULL DEFAULT '{passenger}',
  prefs             text[] NOT NULL DEFAULT '{}',
  language          text NOT NULL DEFAULT 'en',
  outside_notices   boolean NOT NULL DEFAULT true,
  id_status         text NOT NULL DEFAULT 'none' CHECK (id_status IN ('none', 'pending', 'verified', 'failed')),
  id_failure        text,
  id_tries_left     integer NOT NULL CHECK (id_tries_left >= 0),
  rating_sum        integer NOT NULL DEFAULT 0,
  rating_count      integer NOT NULL DEFAULT 0,
  payout_account_id text,
  strikes           integer NOT NULL DEFAULT 0,
  is_agent          boolean NOT NULL DEFAULT false,
  suspended_at      timestamptz,
  deleted_at        timestamptz,
  -- Set while a suspension or deletion has bookings to settle. The sweep takes over from then on.
  settle_at         timestamptz,
  created_at        timestamptz NOT NULL
);
CREATE INDEX users_settling ON users (settle_at) WHERE settle_at IS NOT NULL;
CREATE INDEX users_photo ON users (photo_id) WHERE photo_id IS NOT NULL;

-- Keyed hashes of contacts and ID photos. They outlive an account, so that its record follows the person.
CREATE TABLE user_marks (
  user_id uuid NOT NULL REFERENCES users,
  hash    text NOT NULL,
  kind    text NOT NULL CHECK (kind IN ('contact', 'id_photo')),
  PRIMARY KEY (user_id, hash)
);
CREATE INDEX user_marks_hash ON user_marks (hash);

CREATE TABLE sign_in_codes (
  contact_hash text PRIMARY KEY,
  code_hash    text NOT NULL,
  tries_left   integer NOT NULL,
  expires_at   timestamptz NOT NULL
);

CREATE TABLE sessions (
  id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id      uuid NOT NULL REFERENCES users,
  refresh_hash text NOT NULL UNIQUE,
  expires_at   timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_expiry ON sessions (expires_at);

-- Encrypted photos that wait for an agent. The row goes once the check is decided.
CREATE TABLE identity_checks (
  user_id         uuid PRIMARY KEY REFERENCES users,
  sealed_document bytea NOT NULL,
  sealed_selfie   bytea NOT NULL,
  consented_at    timestamptz NOT NULL
);

CREATE TABLE vehicles (
  id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id   uuid NOT NULL REFERENCES users,
  make       text NOT NULL,
  model      text NOT NULL,
  colour     text NOT NULL,
  plate      text NOT NULL,
  seats      integer NOT NULL CHECK (seats BETWEEN 1 AND 7),
  removed_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX vehicles_owner ON vehicles (owner_id);

-- First results of POSTs that carried an Idempotency-Key. A null reply is still being worked on.
CREATE TABLE idempotent_replies (
  key_hash     text PRIMARY KEY,
  request_hash text NOT NULL,
  sealed_reply bytea,
  started_at   timestamptz NOT NULL
);
CREATE INDEX idempotent_replies_age ON idempotent_replies (started_at);

-- SMS and e-mail that wait to be sent.
CREATE TABLE deliveries (
  id        bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  recipient text NOT NULL,
  subject   text NOT NULL,
  body      text NOT NULL,
  urgent    boolean NOT NULL DEFAULT false,
  tries     integer NOT NULL DEFAULT 0,
  due_at    timestamptz NOT NULL DEFAULT 'epoch'
);
CREATE INDEX deliveries_due ON deliveries (due_at);

-- What the sandbox's delivery port has sent.
CREATE TABLE sandbox_outbox (
  id        bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  recipient text NOT NULL,
  body      text NOT NULL,
  sent_at   timestamptz NOT NULL
);
CREATE INDEX sandbox_outbox_recipient ON sandbox_outbox (recipient, id);
