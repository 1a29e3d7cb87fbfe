// Records as a support agent sees them.
import type { Account, BookingRecord, Listed, TripRecord } from '@carpool/domain/contracts/console-record-contract';
import { findRefundableCents } from '@carpool/domain/rules/cancellation-rules';
import type { Language } from '@carpool/domain/utils/text';
import type { BookingRecordRow, TripRecordRow } from '../dao/console-record-dao';
import type { Page } from '../dao/paging';
import type { UserRow } from '../dao/user-dao';
import { toBooking, toTripSummary } from './booking-views';
import { toPerson, toUser } from './user-views';

export function toListed<Row, Item>({ rows, nextCursor }: Page<Row>, toItem: (row: Row) => Item): Listed<Item> {
  return { items: rows.map(toItem), nextCursor };
}

export function toAccount(row: UserRow): Account {
  const { contact, language, idTriesLeft, strikes, isAgent, createdAt } = toUser(row);
  const standing = { suspended: row.suspendedAt !== null, deleted: row.deletedAt !== null };
  return { ...toPerson(row), contact, language, idTriesLeft, strikes, isAgent, createdAt, ...standing };
}

export function toTripRecord(row: TripRecordRow, language: Language): TripRecord {
  return { ...toTripSummary(row, language), driver: toAccount(row.driver), vehicle: row.vehicle };
}

export function toBookingRecord(row: BookingRecordRow, language: Language): BookingRecord {
  return {
    ...toBooking(row, language),
    passenger: toPerson(row.passenger),
    driver: toPerson(row.driver),
    refundableCents: findRefundableCents(row),
    earningCents: row.earningCents,
    earningState: row.earningCents > 0 ? row.earningState : null,
  };
}
