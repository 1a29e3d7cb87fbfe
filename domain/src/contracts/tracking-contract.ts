// Positions during a trip, and the two ways to follow them: in the app, and through a shared link.
import * as z from 'zod';
import { byId, defineContract, nothing } from './contract';
import { instantField, latField, lineField, lngField } from './fields';
import { placeSchema } from './place-contract';
import { alertSchema } from './safety-contract';
import { tripSchema } from './trip-contract';
import { ROLES } from './user-contract';

/** Over four hours without signal. */
export const MAX_PINGS_PER_BATCH = 1000;

export const pingSchema = z.object({ lat: latField, lng: lngField, at: instantField });
export type Ping = z.infer<typeof pingSchema>;
export type LocationPing = Ping & { tripId: string };

/** Pings may come late, twice or in any order. */
const batchSchema = byId.extend({ pings: z.array(pingSchema).min(1).max(MAX_PINGS_PER_BATCH) });

export const sendTripPingsContract = defineContract({
  method: 'POST',
  path: '/trips/:id/pings',
  summary: 'The driver’s positions during a started trip',
  input: batchSchema,
  output: nothing,
});

export const sendSharePingsContract = defineContract({
  method: 'POST',
  path: '/shares/:id/pings',
  summary: 'The positions of a passenger who shares, for their link alone',
  input: batchSchema,
  output: nothing,
});

const feedSchema = z.object({ kind: z.enum(['trip', 'share']), id: z.uuid() });
/** Somewhere that a phone's positions go: a trip that its user drives, or their link as a passenger. */
export type Feed = z.infer<typeof feedSchema>;

export const listFeedsContract = defineContract({
  method: 'GET',
  path: '/me/feeds',
  summary: 'Where the user’s phone should be sending its position now',
  input: nothing,
  /** Pings are timed by `now`, the server's clock. */
  output: z.object({ feeds: z.array(feedSchema), now: z.string() }),
});

const shareSchema = z.object({
  id: z.uuid(),
  tripId: z.uuid(),
  userId: z.uuid(),
  token: z.string(),
  url: z.string(),
  /** An hour after the trip ends; until then, an hour after it would complete by itself. */
  expiresAt: z.string(),
  active: z.boolean(),
  /** The trusted contacts who were sent it, and those who are in the same car and so never will be. */
  sentTo: z.array(z.uuid()),
});
export type LocationShare = z.infer<typeof shareSchema>;

export const shareTripContract = defineContract({
  method: 'POST',
  path: '/trips/:id/shares',
  summary: 'Open the user’s link to a trip, and send it to the trusted contacts who don’t have it yet',
  input: byId,
  output: shareSchema,
});

export const revokeShareContract = defineContract({
  method: 'POST',
  path: '/shares/:id/revoke',
  summary: 'End a link for good',
  input: byId,
  output: nothing,
});

/** One person's part of a trip: all of it for the driver, their own leg for a passenger. */
const liveViewSchema = z.object({
  now: z.string(),
  /** `upstream`: the car is still far from the pickup. `arrived`: it has reached the drop-off. */
  stage: z.enum(['not_started', 'upstream', 'under_way', 'arrived', 'completed', 'cancelled']),
  position: pingSchema.nullable(),
  polyline: z.string(),
  from: placeSchema,
  to: placeSchema,
  /** At the offset of `to`. */
  etaAt: z.string(),
  /** Newest first. */
  alerts: z.array(alertSchema),
});
export type LiveView = z.infer<typeof liveViewSchema>;
export type Stage = LiveView['stage'];

const liveTripSchema = liveViewSchema.extend({
  role: z.enum(ROLES),
  /** The simplified path that the car took, soon after the trip ends. */
  track: z.string().nullable(),
  /** A passenger's thread with the driver. */
  threadId: z.uuid().nullable(),
  share: shareSchema.nullable(),
  /** Whether the user can still share and send an SOS. */
  isOpen: z.boolean(),
});
export type LiveTrip = z.infer<typeof liveTripSchema>;

export const getLiveTripContract = defineContract({
  method: 'GET',
  path: '/trips/:id/live',
  summary: 'The car, route, ETA and own alerts, for the driver or a passenger',
  input: byId,
  output: liveTripSchema,
});

const sharedTripSchema = liveViewSchema.extend({
  travellerName: z.string(),
  /** Null when the traveller drives. */
  driverName: z.string().nullable(),
  vehicle: tripSchema.shape.vehicle,
});
export type SharedTrip = z.infer<typeof sharedTripSchema>;

export const getSharedTripContract = defineContract({
  method: 'GET',
  path: '/share/:token/live',
  summary: 'What a shared link shows; 410 once it has expired or been revoked',
  input: z.object({ token: lineField(200) }),
  output: sharedTripSchema,
});
