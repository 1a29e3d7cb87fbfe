// Trusted contacts, positions, shared links, safety alerts and reviews.

model TrustedContact {
  id           String   @id @default(uuid()) @db.Uuid
  userId       String   @map("user_id") @db.Uuid
  name         String
  phoneOrEmail String   @map("phone_or_email")
  createdAt    DateTime @map("created_at") @db.Timestamptz

  @@unique([userId, phoneOrEmail])
  @@map("trusted_contacts")
}

model LocationPing {
  tripId String   @map("trip_id") @db.Uuid
  at     DateTime @db.Timestamptz
  lat    Float
  lng    Float

  @@id([tripId, at])
  @@map("location_pings")
}

model TripWatch {
  tripId   String    @id @map("trip_id") @db.Uuid
  revision Int
  state    Json?     @db.Json
  endedAt  DateTime? @map("ended_at") @db.Timestamptz

  trip Trip @relation(fields: [tripId], references: [id])

  @@map("trip_watches")
}

model TripTrack {
  tripId   String @id @map("trip_id") @db.Uuid
  polyline String

  trip Trip @relation(fields: [tripId], references: [id])

  @@map("trip_tracks")
}

model LocationShare {
  id      String    @id @default(uuid()) @db.Uuid
  tripId  String    @map("trip_id") @db.Uuid
  userId  String    @map("user_id") @db.Uuid
  token   String    @unique
  revoked Boolean   @default(false)
  sentTo  String[]  @default([]) @map("sent_to") @db.Uuid
  ownLat  Float?    @map("own_lat")
  ownLng  Float?    @map("own_lng")
  ownAt   DateTime? @map("own_at") @db.Timestamptz

  trip Trip @relation(fields: [tripId], references: [id])

  @@map("location_shares")
}

model SafetyAlert {
  id     String    @id @default(uuid()) @db.Uuid
  tripId String    @map("trip_id") @db.Uuid
  userId String    @map("user_id") @db.Uuid
  kind   String
  at     DateTime  @db.Timestamptz
  lat    Float?
  lng    Float?
  fineAt DateTime? @map("fine_at") @db.Timestamptz

  isSos     Boolean   @default(dbgenerated()) @map("is_sos")
  handledAt DateTime? @map("handled_at") @db.Timestamptz

  user User @relation(fields: [userId], references: [id])
  trip Trip @relation(fields: [tripId], references: [id])

  @@map("safety_alerts")
}

model Review {
  id        String   @id @default(uuid()) @db.Uuid
  bookingId String   @map("booking_id") @db.Uuid
  authorId  String   @map("author_id") @db.Uuid
  subjectId String   @map("subject_id") @db.Uuid
  stars     Int
  text      String
  createdAt DateTime @map("created_at") @db.Timestamptz

  booking Booking @relation(fields: [bookingId], references: [id])
  author  User    @relation(fields: [authorId], references: [id])

  @@unique([bookingId, authorId])
  @@map("reviews")
}
