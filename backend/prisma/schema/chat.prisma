// Threads, messages, blocks and reports.

model Thread {
  id             String    @id @default(uuid()) @db.Uuid
  tripId         String?   @map("trip_id") @db.Uuid
  guestId        String    @map("guest_id") @db.Uuid
  hostId         String?   @map("host_id") @db.Uuid
  lastSeq        Int       @default(0) @map("last_seq")
  lastAt         DateTime  @map("last_at") @db.Timestamptz
  guestUnread    Int       @default(0) @map("guest_unread")
  hostUnread     Int       @default(0) @map("host_unread")
  guestNoticeAt  DateTime? @map("guest_notice_at") @db.Timestamptz
  hostNoticeAt   DateTime? @map("host_notice_at") @db.Timestamptz
  guestToldSeq   Int       @default(0) @map("guest_told_seq")
  hostToldSeq    Int       @default(0) @map("host_told_seq")
  liveBookingIds String[]  @default([]) @map("live_booking_ids") @db.Uuid
  lastBookingId  String?   @map("last_booking_id") @db.Uuid
  openUntil      DateTime? @map("open_until") @db.Timestamptz
  waitingSince   DateTime? @map("waiting_since") @db.Timestamptz
  claimedBy      String?   @map("claimed_by") @db.Uuid
  closed         Boolean   @default(true)

  guest   User  @relation("guest", fields: [guestId], references: [id])
  claimer User? @relation("claimer", fields: [claimedBy], references: [id])

  @@unique([guestId, tripId])
  @@map("threads")
}

model Message {
  threadId String   @map("thread_id") @db.Uuid
  seq      Int
  id       String   @default(uuid()) @db.Uuid
  senderId String?  @map("sender_id") @db.Uuid
  clientId String?  @map("client_id") @db.Uuid
  body     String   @default("")
  line     Json?
  sentAt   DateTime @map("sent_at") @db.Timestamptz

  @@id([threadId, seq])
  @@map("messages")
}

model ReadMark {
  threadId String   @map("thread_id") @db.Uuid
  byGuest  Boolean  @map("by_guest")
  seq      Int
  readAt   DateTime @map("read_at") @db.Timestamptz

  @@id([threadId, byGuest, seq])
  @@map("read_marks")
}

model Block {
  blockerId String   @map("blocker_id") @db.Uuid
  blockedId String   @map("blocked_id") @db.Uuid
  createdAt DateTime @map("created_at") @db.Timestamptz
  blocked   User     @relation(fields: [blockedId], references: [id])

  @@id([blockerId, blockedId])
  @@map("blocks")
}

model Report {
  id         String   @id @default(uuid()) @db.Uuid
  kind       String
  reporterId String   @map("reporter_id") @db.Uuid
  subjectId  String   @map("subject_id") @db.Uuid
  bookingId  String?  @map("booking_id") @db.Uuid
  excerpt    String?
  reason     String?
  note       String   @default("")
  status     String   @default("open")
  createdAt  DateTime @map("created_at") @db.Timestamptz

  reporter User     @relation("reporter", fields: [reporterId], references: [id])
  subject  User     @relation("subject", fields: [subjectId], references: [id])
  booking  Booking? @relation(fields: [bookingId], references: [id])

  @@unique([bookingId, kind])
  @@map("reports")
}
