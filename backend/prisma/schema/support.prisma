// The support console's audit log.

model AuditEntry {
  id          Int      @id @default(autoincrement())
  agentId     String   @map("agent_id") @db.Uuid
  action      String
  userId      String?  @map("user_id") @db.Uuid
  tripId      String?  @map("trip_id") @db.Uuid
  bookingId   String?  @map("booking_id") @db.Uuid
  promoCode   String?  @map("promo_code")
  amountCents Int?     @map("amount_cents")
  reason      String?
  at          DateTime @db.Timestamptz

  agent User  @relation("agent", fields: [agentId], references: [id])
  user  User? @relation("concerned", fields: [userId], references: [id])
  trip  Trip? @relation(fields: [tripId], references: [id])

  @@map("audit_entries")
}
