// Threads and messages as clients get them.
import type { Message, Ride, Thread } from '@carpool/domain/contracts/chat-contract';
import { describeLine } from '@carpool/domain/rules/line-rules';
import type { Language } from '@carpool/domain/utils/text';
import type { Posted } from '../dao/message-dao';
import type { RideRow, ThreadRow } from '../dao/thread-dao';
import { requirePlace, toPlace } from '../geo/place-catalogue';
import { toZonedIso } from '../utils/zoned-time';
import { toPerson } from './user-views';

const toUtcIso = (instant: string): string => new Date(instant).toISOString();

export function toMessage({ guestId, hostId, ...row }: Posted, language: Language): Message {
  return {
    ...row,
    kind: row.line ? 'system' : 'text',
    body: row.line ? describeLine(row.line, language) : row.body,
    sentAt: toUtcIso(row.sentAt),
    readAt: row.readAt && toUtcIso(row.readAt),
  };
}

export function toRide({ pickupId, dropoffId, pickupAt, ...row }: RideRow, language: Language): Omit<Ride, 'role'> {
  const pickup = toPlace(requirePlace(pickupId), language);
  const dropoff = toPlace(requirePlace(dropoffId), language);
  return { ...row, pickup, dropoff, pickupAt: toZonedIso(Date.parse(pickupAt), pickup.timeZone) };
}

export function toThread(row: ThreadRow, readerId: string, language: Language): Thread {
  const { guestId, hostId, lastAt, last, other, ride, ...rest } = row;
  return {
    ...rest,
    kind: hostId ? 'trip' : 'support',
    memberIds: hostId ? [hostId, guestId] : [guestId],
    other: other && toPerson(other),
    ride: ride && { ...toRide(ride, language), role: readerId === hostId ? 'driver' : 'passenger' },
    lastMessage: last && toMessage(last, language),
  };
}
