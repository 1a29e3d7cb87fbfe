// Promos, payment steps, the ledger, payouts, saved cards, and the sandbox processor's own records.

model Promo {
  code             String    @id
  kind             String
  percentOff       Int?      @map("percent_off")
  amountOffCents   Int?      @map("amount_off_cents")
  validUntil       DateTime? @map("valid_until") @db.Timestamptz
  maxUses          Int?      @map("max_uses")
  usedCount        Int       @default(0) @map("used_count")
  minSubtotalCents Int       @default(0) @map("min_subtotal_cents")
  fromCityId       String?   @map("from_city_id")
  toCityId         String?   @map("to_city_id")
  listed           Boolean   @default(false)
  ownerId          String?   @map("owner_id") @db.Uuid
  milestone        Int?
  createdAt        DateTime  @map("created_at") @db.Timestamptz

  @@unique([ownerId, milestone])
  @@map("promos")
}

model PromoUse {
  userId String @map("user_id") @db.Uuid
  code   String
  stepId String @map("step_id") @db.Uuid

  @@id([userId, code])
  @@map("promo_uses")
}

model PaymentStep {
  id          String   @id @default(uuid()) @db.Uuid
  kind        String
  subjectId   String   @map("subject_id") @db.Uuid
  tripId      String?  @map("trip_id") @db.Uuid
  userId      String   @map("user_id") @db.Uuid
  target      String
  amountCents Int      @map("amount_cents")
  tries       Int      @default(0)
  dueAt       DateTime @map("due_at") @db.Timestamptz

  @@map("payment_steps")
}

model Payout {
  id          String   @id @default(uuid()) @db.Uuid
  driverId    String   @map("driver_id") @db.Uuid
  amountCents Int      @map("amount_cents")
  status      String
  failure     String?
  createdAt   DateTime @map("created_at") @db.Timestamptz

  @@map("payouts")
}

model LedgerEntry {
  id          BigInt   @id @default(autoincrement())
  kind        String
  debit       String
  credit      String
  cents       Int
  bookingId   String?  @map("booking_id") @db.Uuid
  payoutId    String?  @map("payout_id") @db.Uuid
  passengerId String?  @map("passenger_id") @db.Uuid
  driverId    String   @map("driver_id") @db.Uuid
  month       String
  postedAt    DateTime @map("posted_at") @db.Timestamptz
  booking     Booking? @relation(fields: [bookingId], references: [id])

  @@map("ledger_entries")
}

model LedgerTotal {
  driverId String @map("driver_id") @db.Uuid
  month    String
  account  String
  cents    Int

  @@id([driverId, month, account])
  @@map("ledger_totals")
}

model Card {
  id          String   @id @default(uuid()) @db.Uuid
  userId      String   @map("user_id") @db.Uuid
  token       String
  brand       String
  last4       String
  expiryMonth Int      @map("expiry_month")
  expiryYear  Int      @map("expiry_year")
  createdAt   DateTime @map("created_at") @db.Timestamptz

  @@unique([userId, brand, last4, expiryMonth, expiryYear], name: "sameCard")
  @@map("cards")
}

model ProcessorIntent {
  id              String  @id
  position        BigInt  @default(autoincrement())
  customerId      String  @map("customer_id")
  token           String
  authorisedCents Int     @map("authorised_cents")
  capturedCents   Int     @default(0) @map("captured_cents")
  refundedCents   Int     @default(0) @map("refunded_cents")
  released        Boolean @default(false)

  @@map("processor_intents")
}

model ProcessorTransfer {
  key   String @id
  kind  String
  cents Int

  @@map("processor_transfers")
}
