-- The change log that every process's search index follows, and the database's own check of a leg.

-- Triggers write it in the transaction of each change. Readers follow it by transaction id and snapshot, because
-- row ids can commit out of order. logged_at is real time, for pruning only.
CREATE TABLE index_changes (
  xact_id   bigint NOT NULL DEFAULT pg_current_xact_id()::text::bigint,
  id        bigint GENERATED ALWAYS AS IDENTITY,
  trip_id   uuid,
  user_id   uuid,
  logged_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (xact_id, id)
);

CREATE FUNCTION log_trip() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO index_changes (trip_id) VALUES (coalesce(NEW.id, OLD.id));
  RETURN NULL;
END $$;
CREATE TRIGGER trips_log AFTER INSERT OR UPDATE OR DELETE ON trips FOR EACH ROW EXECUTE FUNCTION log_trip();

-- Bookings need no trigger: one that becomes or stops being live changes its claims, and a stop it adds changes its trip.
CREATE FUNCTION log_claim() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO index_changes (trip_id) VALUES (coalesce(NEW.trip_id, OLD.trip_id));
  RETURN NULL;
END $$;
CREATE TRIGGER seat_claims_log AFTER INSERT OR UPDATE OR DELETE ON seat_claims FOR EACH ROW EXECUTE FUNCTION log_claim();

CREATE FUNCTION log_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO index_changes (user_id) VALUES (NEW.id);
  IF (NEW.suspended_at, NEW.deleted_at) IS DISTINCT FROM (OLD.suspended_at, OLD.deleted_at) THEN
    INSERT INTO index_changes (trip_id) SELECT id FROM trips WHERE driver_id = NEW.id AND status IN ('open', 'full');
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER users_log
  AFTER UPDATE OF name, photo_id, id_status, rating_sum, rating_count, prefs, suspended_at, deleted_at ON users
  FOR EACH ROW EXECUTE FUNCTION log_user();

CREATE FUNCTION log_block() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO index_changes (user_id)
  VALUES (coalesce(NEW.blocker_id, OLD.blocker_id)), (coalesce(NEW.blocked_id, OLD.blocked_id));
  RETURN NULL;
END $$;
CREATE TRIGGER blocks_log AFTER INSERT OR DELETE ON blocks FOR EACH ROW EXECUTE FUNCTION log_block();

-- Locks a trip and says whether a leg can still be requested or accepted: 'ok', 'closed', 'changed' (edited since
-- p_version, if one is given) or 'detour'. A stop that several live bookings use counts once against the budget.
CREATE FUNCTION check_leg(
  p_trip uuid, p_version integer, p_pickup text, p_pickup_min integer, p_dropoff text, p_dropoff_min integer
) RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  v_trip record;
BEGIN
  SELECT status, version, max_detour_min INTO v_trip FROM trips WHERE id = p_trip FOR NO KEY UPDATE;
  IF NOT FOUND OR v_trip.status NOT IN ('open', 'full') THEN RETURN 'closed'; END IF;
  IF v_trip.version <> p_version THEN RETURN 'changed'; END IF;
  IF p_pickup_min + p_dropoff_min = 0 THEN RETURN 'ok'; END IF;
  IF v_trip.max_detour_min < (
    SELECT sum(minutes) FROM (
      SELECT stop.* FROM bookings,
        LATERAL (VALUES (pickup_place_id, pickup_detour_min), (dropoff_place_id, dropoff_detour_min)) stop
      WHERE trip_id = p_trip AND status IN ('requested', 'confirmed')
      UNION VALUES (p_pickup, p_pickup_min), (p_dropoff, p_dropoff_min)
    ) stops (place_id, minutes)
  ) THEN RETURN 'detour'; END IF;
  RETURN 'ok';
END $$;
