// Links that let trusted contacts follow a trip, and the positions that passengers send to their own.
import type { Feed, LocationShare, Ping } from '@carpool/domain/contracts/tracking-contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { shareEnded } from '@carpool/domain/refusals/safety-refusals';
import { AUTO_COMPLETE_MS, START_EARLY_MS } from '@carpool/domain/rules/driving-rules';
import { addMs } from '@carpool/domain/utils/duration';
import type { AppContext } from '../config/context';
import { inTransaction, type Db } from '../dao/database';
import * as shares from '../dao/share-dao';
import { findStartedTrips } from '../dao/traveller-dao';
import { readPings } from '../tracking/ping-batch';
import { randomToken } from '../utils/keys';
import { sortContacts, writeToContacts } from './contact-service';
import { writeShareLetter } from './safety-letters';
import {
  AFTER_TRIP_MS,
  findClosingTime,
  findTraveller,
  isOpen,
  lockTraveller,
  requireTraveller,
  type Traveller,
} from './traveller-service';

export const toShareUrl = (app: AppContext, { token }: shares.ShareRow): string => `${app.publicUrl()}/share/${token}`;

export async function toShare(app: AppContext, share: shares.ShareRow, traveller: Traveller): Promise<LocationShare> {
  const { id, tripId, userId, token } = share;
  const { trip } = traveller;
  const [expiresAt, active] = [findClosingTime(trip).toISOString(), !share.revoked && isOpen(trip, app.clock.now())];
  const sentTo = [...new Set([...share.sentTo, ...(await sortContacts(app.db, traveller)).inCarIds])];
  return { id, tripId, userId, token, url: toShareUrl(app, share), expiresAt, active, sentTo };
}

/** True once a contact who was sent the link has joined the same car. */
export async function isHeldInCar(db: Db, share: shares.ShareRow, traveller: Traveller): Promise<boolean> {
  return (await sortContacts(db, traveller)).inCarIds.some((id) => share.sentTo.includes(id));
}

/** The link's owner, for as long as the link works. */
export async function findSharer(app: AppContext, share: shares.ShareRow): Promise<Traveller | null> {
  const traveller = share.revoked ? null : await findTraveller(app, share.tripId, share.userId);
  return traveller && isOpen(traveller.trip, app.clock.now()) ? traveller : null;
}

/** A traveller has one open link to a trip. Call it under `lockTraveller`. */
export async function openShare(db: Db, { trip, user }: Traveller): Promise<shares.ShareRow> {
  return (await shares.findOpenShare(db, trip.id, user.id)) ?? shares.insertShare(db, trip.id, user.id, randomToken());
}

export async function shareTrip(app: AppContext, userId: string, tripId: string): Promise<LocationShare> {
  const traveller = await requireTraveller(app, tripId, userId);
  const sent = await inTransaction(app, async ({ db }) => {
    await lockTraveller(db, traveller, app.clock.now());
    const share = await openShare(db, traveller);
    const letter = writeShareLetter(traveller, toShareUrl(app, share));
    return shares.markShareSent(db, share, await writeToContacts(db, traveller, letter, share.sentTo));
  });
  return toShare(app, sent, traveller);
}

async function requireOwnShare(app: AppContext, userId: string, id: string): Promise<shares.ShareRow> {
  const share = await shares.findShare(app.db, { id });
  if (share?.userId !== userId) throw notFound();
  return share;
}

export async function revokeShare(app: AppContext, userId: string, id: string): Promise<void> {
  await requireOwnShare(app, userId, id);
  await shares.markShareRevoked(app.db, id);
}

export async function recordSharePings(app: AppContext, userId: string, id: string, pings: Ping[]): Promise<void> {
  if (!(await findSharer(app, await requireOwnShare(app, userId, id)))) throw shareEnded();
  await shares.updateOwnFix(app.db, id, readPings(pings, app.clock.now()).at(-1)!);
}

/** A passenger's phone feeds their link from when the trip could start, whether or not the driver starts it. */
export async function listFeeds(app: AppContext, userId: string): Promise<Feed[]> {
  const now = app.clock.now();
  const feeds = (await findStartedTrips(app.db, userId)).map(({ id }): Feed => ({ kind: 'trip', id }));
  const [from, to] = [addMs(now, -AUTO_COMPLETE_MS - AFTER_TRIP_MS), addMs(now, START_EARLY_MS)];
  for (const share of await shares.findPassengerShares(app.db, userId, from, to)) {
    if (await findSharer(app, share)) feeds.push({ kind: 'share', id: share.id });
  }
  return feeds;
}
