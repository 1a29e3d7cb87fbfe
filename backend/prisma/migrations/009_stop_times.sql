-- [{ placeId, delayMin }]: added stops that the car reaches later than the sum of the detours before them says.
ALTER TABLE trips ADD COLUMN stop_delays json NOT NULL DEFAULT '[]';

-- The drop-off time that the passenger last heard. Null until the booking is first retimed.
ALTER TABLE bookings ADD COLUMN told_dropoff_at timestamptz;
