// What a traveller, and whoever holds their link, sees of a trip.
import type { SafetyAlert, AlertKind } from '@carpool/domain/contracts/safety-contract';
import type { LiveTrip, LiveView, SharedTrip, Stage } from '@carpool/domain/contracts/tracking-contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { shareEnded } from '@carpool/domain/refusals/safety-refusals';
import { SILENCE_MS } from '@carpool/domain/rules/tracking-rules';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { findAlerts, type AlertRow } from '../dao/safety-alert-dao';
import { findOpenShare, findShare, readOwnFix, type ShareRow } from '../dao/share-dao';
import { readWatch } from '../dao/traveller-dao';
import { findNearestTown, toPlace } from '../geo/place-catalogue';
import type { Course, Fix } from '../tracking/car-watch';
import { toPing } from '../tracking/ping-batch';
import { canSeeCar, cutLine, estimateArrivalMs, hasArrived, isUpstream, toSpan } from '../tracking/ride-span';
import { toZonedIso } from '../utils/zoned-time';
import { findSharer, isHeldInCar, toShare } from './share-service';
import { getCourse, isOpen, requireTraveller, type Traveller } from './traveller-service';

export function toAlert({ id, tripId, userId, kind, at, lat, lng, fineAt }: AlertRow): SafetyAlert {
  const town = lat === null || lng === null ? undefined : findNearestTown({ lat, lng });
  const toIso = (instant: Date): string => (town ? toZonedIso(instant, town.timeZone) : instant.toISOString());
  const near = town ? `${town.city}, ${town.province}` : null;
  return {
    id,
    tripId,
    userId,
    kind: kind as AlertKind,
    at: toIso(at),
    lat,
    lng,
    near,
    fineAt: fineAt && toIso(fineAt),
  };
}

function locateCar({ trip, ride, isDriver, isCutShort }: Traveller, course: Course): Fix | null {
  const watch = readWatch(trip);
  return watch && !isCutShort && (isDriver || canSeeCar(course, watch, toSpan(course, ride))) ? watch.last : null;
}

/** The traveller's own phone is believed over the driver's, unless it has gone silent. */
export function locateTraveller(traveller: Traveller, course: Course, share: ShareRow): Fix | null {
  const [own, car] = [readOwnFix(share), locateCar(traveller, course)];
  return own && (!car || car.atMs - own.atMs <= SILENCE_MS) ? own : car;
}

function findStage({ trip, ride, isDriver, isCutShort }: Traveller, course: Course): Stage {
  if (isCutShort) return 'cancelled';
  if (trip.status === 'completed' || trip.status === 'cancelled') return trip.status;
  if (trip.status !== 'started') return 'not_started';
  const [watch, span] = [readWatch(trip), toSpan(course, ride)];
  if (watch && hasArrived(watch, span)) return 'arrived';
  return watch && !isDriver && isUpstream(course, watch, span) ? 'upstream' : 'under_way';
}

async function describeRide(
  app: AppContext,
  traveller: Traveller,
  course: Course,
  position: Fix | null,
  language: Language,
): Promise<LiveView> {
  const { trip, user, ride, isCutShort } = traveller;
  const [watch, span, { plan }] = [readWatch(trip), toSpan(course, ride), course];
  const isWholeRoute = span.fromM === 0 && span.toM === plan.distanceM;
  const eta =
    watch && !isCutShort && !hasArrived(watch, span) ? estimateArrivalMs(course, watch, span) : ride.dropoffAt;
  return {
    now: app.clock.now().toISOString(),
    stage: findStage(traveller, course),
    position: position && toPing(position),
    polyline: isWholeRoute ? plan.polyline : cutLine(plan.polyline, span),
    from: toPlace(span.from, language),
    to: toPlace(span.to, language),
    etaAt: toZonedIso(eta, span.to.timeZone),
    alerts: (await findAlerts(app.db, trip.id, user.id)).map(toAlert),
  };
}

function describeTrack({ trip, ride, isDriver, isCutShort }: Traveller, course: Course): string | null {
  if (!trip.track || isCutShort) return null;
  return isDriver ? trip.track.polyline : cutLine(trip.track.polyline, toSpan(course, ride));
}

export async function getLiveTrip(
  app: AppContext,
  userId: string,
  tripId: string,
  language: Language,
): Promise<LiveTrip> {
  const traveller = await requireTraveller(app, tripId, userId);
  const course = await getCourse(app, traveller.trip);
  const isTripOpen = isOpen(traveller.trip, app.clock.now());
  const share = isTripOpen ? await findOpenShare(app.db, tripId, userId) : null;
  return {
    ...(await describeRide(app, traveller, course, isTripOpen ? locateCar(traveller, course) : null, language)),
    role: traveller.isDriver ? 'driver' : 'passenger',
    track: describeTrack(traveller, course),
    threadId: traveller.ride.threadId,
    share: share && (await toShare(app, share, traveller)),
    isOpen: isTripOpen,
  };
}

export async function getSharedTrip(app: AppContext, token: string, language: Language): Promise<SharedTrip> {
  const share = await findShare(app.db, { token });
  if (!share) throw notFound();
  const traveller = await findSharer(app, share);
  if (!traveller) throw shareEnded();
  const { trip, user, isDriver } = traveller;
  const course = await getCourse(app, trip);
  const view = await describeRide(app, traveller, course, locateTraveller(traveller, course, share), language);
  const hidesSos = view.alerts.length > 0 && (await isHeldInCar(app.db, share, traveller));
  return {
    ...view,
    alerts: hidesSos ? view.alerts.filter(({ kind }) => kind !== 'sos') : view.alerts,
    travellerName: user.name,
    driverName: isDriver ? null : trip.driver.name,
    vehicle: trip.vehicle,
  };
}
