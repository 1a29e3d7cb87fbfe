// Looking up users, trips and bookings for an agent.
import type { QueueCounts } from '@carpool/domain/contracts/console-queue-contract';
import type {
  Account,
  BookingRecord,
  findRecordsContract,
  Listed,
  ListPaging,
  TripRecord,
} from '@carpool/domain/contracts/console-record-contract';
import type { ReplyOf } from '@carpool/domain/contracts/contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { countQueues, findHeldEarnings } from '../dao/console-queue-dao';
import * as dao from '../dao/console-record-dao';
import type { Db } from '../dao/database';
import { findUser, findUserByContact, type UserRow } from '../dao/user-dao';
import { normaliseContact } from '../utils/contact';
import { toAccount, toBookingRecord, toListed, toTripRecord } from './console-views';

/** An id, alone or in a link. An e-mail address that holds one is still an address. */
const ID = /^[^@]*?([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})[^@]*$/i;
/** An address, or digits with no letter among them. */
const CONTACT = /@|^[^\p{L}\d]*\d\P{L}*$/u;

async function findUsers(db: Db, typed: string, id?: string): Promise<(UserRow | null)[]> {
  if (id) return [await findUser(db, id)];
  if (CONTACT.test(typed)) return [await findUserByContact(db, normaliseContact(typed, 'q'))];
  return dao.findUsersByName(db, typed);
}

export async function findRecords(
  { db }: AppContext,
  typed: string,
  language: Language,
): Promise<ReplyOf<typeof findRecordsContract>> {
  const id = ID.exec(typed)?.[1];
  const trip = id ? await dao.findTripRecord(db, id) : null;
  const booking = id ? await dao.findBookingRecord(db, id) : null;
  return {
    users: (await findUsers(db, typed, id)).filter((user) => user !== null).map(toAccount),
    trip: trip && toTripRecord(trip, language),
    booking: booking && toBookingRecord(booking, language),
  };
}

function required<Row>(row: Row | null): Row {
  if (!row) throw notFound();
  return row;
}

export async function getAccount(app: AppContext, id: string): Promise<Account> {
  return toAccount(required(await findUser(app.db, id)));
}

export async function getTripRecord(app: AppContext, id: string, language: Language): Promise<TripRecord> {
  return toTripRecord(required(await dao.findTripRecord(app.db, id)), language);
}

export async function getBookingRecord(app: AppContext, id: string, language: Language): Promise<BookingRecord> {
  return toBookingRecord(required(await dao.findBookingRecord(app.db, id)), language);
}

export async function listTripRecords(
  app: AppContext,
  driverId: string,
  paging: ListPaging,
  language: Language,
): Promise<Listed<TripRecord>> {
  return toListed(await dao.findTripRecords(app.db, driverId, paging), (row) => toTripRecord(row, language));
}

export async function listBookingRecords(
  app: AppContext,
  owner: { passengerId: string } | { tripId: string },
  paging: ListPaging,
  language: Language,
): Promise<Listed<BookingRecord>> {
  return toListed(await dao.findBookingRecords(app.db, owner, paging), (row) => toBookingRecord(row, language));
}

export async function listHeldEarnings(
  app: AppContext,
  agentId: string,
  paging: ListPaging,
  language: Language,
): Promise<Listed<BookingRecord>> {
  return toListed(await findHeldEarnings(app.db, agentId, paging), (row) => toBookingRecord(row, language));
}

export function getQueueCounts(app: AppContext, agentId: string): Promise<QueueCounts> {
  return countQueues(app.db, agentId);
}
