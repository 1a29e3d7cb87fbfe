// Holds, seat claims and bookings.

model Hold {
  id             String   @id @db.Uuid
  tripId         String   @map("trip_id") @db.Uuid
  passengerId    String   @map("passenger_id") @db.Uuid
  pickupPlaceId  String   @map("pickup_place_id")
  dropoffPlaceId String   @map("dropoff_place_id")
  seatNumbers    Int[]    @map("seat_numbers")
  departAt       DateTime @map("depart_at") @db.Timestamptz
  expiresAt      DateTime @map("expires_at") @db.Timestamptz
  stepId         String?  @map("step_id") @db.Uuid

  @@unique([passengerId, tripId])
  @@map("holds")
}

model SeatClaim {
  ownerId     String                   @map("owner_id") @db.Uuid
  seat        Int
  tripId      String                   @map("trip_id") @db.Uuid
  passengerId String                   @map("passenger_id") @db.Uuid
  leg         Unsupported("int4range")
  expiresAt   DateTime?                @map("expires_at") @db.Timestamptz

  @@id([ownerId, seat])
  @@map("seat_claims")
}

model Booking {
  id               String    @id @db.Uuid
  tripId           String    @map("trip_id") @db.Uuid
  passengerId      String    @map("passenger_id") @db.Uuid
  driverId         String    @map("driver_id") @db.Uuid
  threadId         String    @map("thread_id") @db.Uuid
  status           String
  seatNumbers      Int[]     @map("seat_numbers")
  pickupPlaceId    String    @map("pickup_place_id")
  dropoffPlaceId   String    @map("dropoff_place_id")
  pickupDetourMin  Int       @map("pickup_detour_min")
  dropoffDetourMin Int       @map("dropoff_detour_min")
  departAt         DateTime  @map("depart_at") @db.Timestamptz
  pickupAt         DateTime  @map("pickup_at") @db.Timestamptz
  dropoffAt        DateTime  @map("dropoff_at") @db.Timestamptz
  promisedPickupAt DateTime  @map("promised_pickup_at") @db.Timestamptz
  toldPickupAt     DateTime? @map("told_pickup_at") @db.Timestamptz
  toldDropoffAt    DateTime? @map("told_dropoff_at") @db.Timestamptz
  subtotalCents    Int       @map("subtotal_cents")
  feeCents         Int       @map("fee_cents")
  discountCents    Int       @map("discount_cents")
  totalCents       Int       @map("total_cents")
  promoCode        String?   @map("promo_code")
  paymentIntentId  String    @map("payment_intent_id")
  paymentLabel     String?   @map("payment_label")
  refundedCents    Int       @default(0) @map("refunded_cents")
  earningCents     Int       @default(0) @map("earning_cents")
  earningState     String?   @map("earning_state")
  earningDueAt     DateTime? @map("earning_due_at") @db.Timestamptz
  answerBy         DateTime  @map("answer_by") @db.Timestamptz
  acceptedAt       DateTime? @map("accepted_at") @db.Timestamptz
  completedAt      DateTime? @map("completed_at") @db.Timestamptz
  endedAt          DateTime? @map("ended_at") @db.Timestamptz
  ending           String?
  endingReason     String?   @map("ending_reason")
  driverNoShow     String?   @map("driver_no_show")
  passengerNoShow  String?   @map("passenger_no_show")
  rideInDoubt      Boolean   @default(false) @map("ride_in_doubt")
  createdAt        DateTime  @map("created_at") @db.Timestamptz

  trip      Trip          @relation(fields: [tripId], references: [id])
  passenger User          @relation("passenger", fields: [passengerId], references: [id])
  driver    User          @relation("driver", fields: [driverId], references: [id])
  entries   LedgerEntry[]
  reviews   Review[]

  reports Report[]

  @@map("bookings")
}
