// Routes, trips, weekly series, route alerts and the search index's change log.

model Route {
  id          Int    @id @default(autoincrement())
  fingerprint String @unique
  distanceM   Int    @map("distance_m")
  plan        Json   @db.Json
  calls       Json   @db.Json

  trips  Trip[]
  series Series[]

  @@map("routes")
}

model Series {
  id             String    @id @default(uuid()) @db.Uuid
  driverId       String    @map("driver_id") @db.Uuid
  vehicleId      String    @map("vehicle_id") @db.Uuid
  routeId        Int       @map("route_id")
  weekdays       Int[]
  time           String
  firstDate      String    @map("first_date")
  until          String
  seatsTotal     Int       @map("seats_total")
  seatPriceCents Int       @map("seat_price_cents")
  tollCents      Int       @map("toll_cents")
  prefs          String[]
  maxDetourMin   Int       @map("max_detour_min")
  extendAt       DateTime? @map("extend_at") @db.Timestamptz
  createdAt      DateTime  @map("created_at") @db.Timestamptz

  route Route @relation(fields: [routeId], references: [id])

  @@map("series")
}

model Trip {
  id             String    @id @default(uuid()) @db.Uuid
  driverId       String    @map("driver_id") @db.Uuid
  vehicleId      String    @map("vehicle_id") @db.Uuid
  routeId        Int       @map("route_id")
  seriesId       String?   @map("series_id") @db.Uuid
  seriesDate     String?   @map("series_date")
  originId       String    @map("origin_id")
  destId         String    @map("dest_id")
  departAt       DateTime  @map("depart_at") @db.Timestamptz
  arriveAt       DateTime  @map("arrive_at") @db.Timestamptz
  addedPlaceIds  String[]  @default([]) @map("added_place_ids")
  drivenPlan     Json?     @map("driven_plan") @db.Json
  stopDelays     Json      @default("[]") @map("stop_delays") @db.Json
  seatsTotal     Int       @map("seats_total")
  seatPriceCents Int       @map("seat_price_cents")
  tollCents      Int       @map("toll_cents")
  prefs          String[]
  maxDetourMin   Int       @map("max_detour_min")
  version        Int       @default(1)
  status         String    @default("open")
  startedAt      DateTime? @map("started_at") @db.Timestamptz
  completedAt    DateTime? @map("completed_at") @db.Timestamptz
  cancelledAt    DateTime? @map("cancelled_at") @db.Timestamptz
  createdAt      DateTime  @map("created_at") @db.Timestamptz

  driver  User    @relation(fields: [driverId], references: [id])
  vehicle Vehicle @relation(fields: [vehicleId], references: [id])
  route   Route   @relation(fields: [routeId], references: [id])

  bookings Booking[]
  watch    TripWatch?
  track    TripTrack?
  shares   LocationShare[]

  safetyAlerts SafetyAlert[]
  auditEntries AuditEntry[]

  @@map("trips")
}

model RouteAlert {
  id      String    @id @default(uuid()) @db.Uuid
  userId  String    @map("user_id") @db.Uuid
  fromId  String    @map("from_id")
  toId    String    @map("to_id")
  date    String
  seats   Int
  firedAt DateTime? @map("fired_at") @db.Timestamptz

  @@unique([userId, fromId, toId, date])
  @@map("route_alerts")
}

model IndexChange {
  xactId   BigInt   @default(dbgenerated("((pg_current_xact_id())::text)::bigint")) @map("xact_id")
  id       BigInt   @default(autoincrement())
  tripId   String?  @map("trip_id") @db.Uuid
  userId   String?  @map("user_id") @db.Uuid
  loggedAt DateTime @default(dbgenerated("clock_timestamp()")) @map("logged_at") @db.Timestamptz

  @@id([xactId, id])
  @@map("index_changes")
}
