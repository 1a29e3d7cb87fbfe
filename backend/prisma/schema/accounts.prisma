// The client's view of the tables. The SQL migrations are what builds them; a test holds the two together.
generator client {
  provider            = "prisma-client"
  output              = "../../src/generated"
  moduleFormat        = "esm"
  importFileExtension = ""
}

datasource db {
  provider = "postgresql"
}

model Installation {
  id            Boolean @id @default(true)
  mode          String
  sandboxSecret String? @map("sandbox_secret")
  clockOffsetMs BigInt  @default(0) @map("clock_offset_ms")

  @@map("installation")
}

model Photo {
  id   String @id @default(uuid()) @db.Uuid
  jpeg Bytes

  @@map("photos")
}

model User {
  id              String    @id @default(uuid()) @db.Uuid
  authUid         String    @default(uuid()) @map("auth_uid") @db.Uuid
  contact         String?   @unique
  name            String    @default("")
  photoId         String?   @map("photo_id") @db.Uuid
  roles           String[]  @default(["passenger"])
  prefs           String[]  @default([])
  language        String    @default("en")
  outsideNotices  Boolean   @default(true) @map("outside_notices")
  idStatus        String    @default("none") @map("id_status")
  idFailure       String?   @map("id_failure")
  idTriesLeft     Int       @map("id_tries_left")
  ratingSum       Int       @default(0) @map("rating_sum")
  ratingCount     Int       @default(0) @map("rating_count")
  payoutAccountId String?   @map("payout_account_id")
  strikes         Int       @default(0)
  isAgent         Boolean   @default(false) @map("is_agent")
  suspendedAt     DateTime? @map("suspended_at") @db.Timestamptz
  deletedAt       DateTime? @map("deleted_at") @db.Timestamptz
  settleAt        DateTime? @map("settle_at") @db.Timestamptz
  createdAt       DateTime  @map("created_at") @db.Timestamptz

  marks     UserMark[]
  blockedBy Block[]
  sessions  Session[]
  trips     Trip[]
  reviews   Review[]

  bookings       Booking[] @relation("passenger")
  drivenBookings Booking[] @relation("driver")

  guestThreads   Thread[]       @relation("guest")
  claimedThreads Thread[]       @relation("claimer")
  reportsMade    Report[]       @relation("reporter")
  reportsAgainst Report[]       @relation("subject")
  agentEntries   AuditEntry[]   @relation("agent")
  auditEntries   AuditEntry[]   @relation("concerned")
  safetyAlerts   SafetyAlert[]
  identityCheck  IdentityCheck?

  @@map("users")
}

model UserMark {
  userId String @map("user_id") @db.Uuid
  hash   String
  kind   String
  user   User   @relation(fields: [userId], references: [id])

  @@id([userId, hash])
  @@map("user_marks")
}

model SignInCode {
  contactHash String   @id @map("contact_hash")
  codeHash    String   @map("code_hash")
  triesLeft   Int      @map("tries_left")
  expiresAt   DateTime @map("expires_at") @db.Timestamptz

  @@map("sign_in_codes")
}

model Session {
  id          String   @id @default(uuid()) @db.Uuid
  userId      String   @map("user_id") @db.Uuid
  refreshHash String   @unique @map("refresh_hash")
  expiresAt   DateTime @map("expires_at") @db.Timestamptz
  user        User     @relation(fields: [userId], references: [id])

  @@map("sessions")
}

model IdentityCheck {
  userId         String   @id @map("user_id") @db.Uuid
  sealedDocument Bytes    @map("sealed_document")
  sealedSelfie   Bytes    @map("sealed_selfie")
  consentedAt    DateTime @map("consented_at") @db.Timestamptz

  user User @relation(fields: [userId], references: [id])

  @@map("identity_checks")
}

model Vehicle {
  id        String    @id @default(uuid()) @db.Uuid
  ownerId   String    @map("owner_id") @db.Uuid
  make      String
  model     String
  colour    String
  plate     String
  seats     Int
  removedAt DateTime? @map("removed_at") @db.Timestamptz
  createdAt DateTime  @map("created_at") @db.Timestamptz

  trips Trip[]

  @@map("vehicles")
}

model IdempotentReply {
  keyHash     String   @id @map("key_hash")
  requestHash String   @map("request_hash")
  sealedReply Bytes?   @map("sealed_reply")
  startedAt   DateTime @map("started_at") @db.Timestamptz

  @@map("idempotent_replies")
}

model Delivery {
  id        BigInt   @id @default(autoincrement())
  recipient String
  subject   String
  body      String
  urgent    Boolean  @default(false)
  tries     Int      @default(0)
  dueAt     DateTime @default(dbgenerated("'epoch'")) @map("due_at") @db.Timestamptz

  @@map("deliveries")
}

model SandboxOutboxMessage {
  id        BigInt   @id @default(autoincrement())
  recipient String
  body      String
  sentAt    DateTime @map("sent_at") @db.Timestamptz

  @@map("sandbox_outbox")
}
