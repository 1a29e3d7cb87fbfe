// Weekly series: creating, listing, editing, ending and extending them.
import type { Preference } from '@carpool/domain/contracts/fields';
import { MAX_SERIES, type Series } from '@carpool/domain/contracts/series-contract';
import type { Offer, Repeat, TripDraft } from '@carpool/domain/contracts/trip-contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { emptySeries, seriesEnded, tooManySeries } from '@carpool/domain/refusals/trip-refusals';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { inTransaction, type Db } from '../dao/database';
import { readPlan } from '../dao/route-dao';
import * as dao from '../dao/series-dao';
import { lockSchedule, withdrawTrips } from '../dao/trip-dao';
import { findUser } from '../dao/user-dao';
import { requirePlace, toPlace } from '../geo/place-catalogue';
import { runEachDue } from '../utils/due-work';
import { checkOffer } from './offer-service';
import { fillSeries, listDepartures, lockSeriesTrips, type SeriesTrips } from './series-trip-service';
import { checkDate, getOriginZone } from './timetable-service';
import { tripFeedOf } from './trip-feed-service';

const BATCH_SIZE = 50;

function toSeries(row: dao.SeriesRow, language: Language): Series {
  const { route, routeId, firstDate, extendAt, createdAt, prefs, ...fields } = row;
  const { via, waypoints } = readPlan(route.plan);
  const placeIds = waypoints.map(({ placeId }) => placeId);
  return {
    ...fields,
    via,
    prefs: prefs as Preference[],
    originId: placeIds[0]!,
    stopIds: placeIds.slice(1, -1),
    destId: placeIds.at(-1)!,
    places: placeIds.map((placeId) => toPlace(requirePlace(placeId), language)),
  };
}

const countKept = ({ fixed }: SeriesTrips): number => fixed.filter(({ isBooked }) => isBooked).length;

function checkRecurrence(recurrence: dao.Recurrence, timeZone: string, now: Date, field: string): void {
  checkDate(recurrence.until, timeZone, now, field);
  if (listDepartures(recurrence, timeZone, now).length === 0) throw emptySeries(field);
}

async function lockRunningSeries(db: Db, driverId: string, id: string): Promise<dao.SeriesRow> {
  await lockSchedule(db, driverId);
  const series = await dao.findSeries(db, id, driverId);
  if (!series) throw notFound();
  if (!series.extendAt) throw seriesEnded();
  return series;
}

export async function createSeries(
  app: AppContext,
  driverId: string,
  draft: TripDraft,
  repeat: Repeat,
): Promise<{ seriesId: string; tripIds: string[] }> {
  const { terms, plan } = await checkOffer(app, driverId, draft);
  const now = app.clock.now();
  const recurrence = { ...repeat, time: draft.time, firstDate: draft.date };
  checkDate(draft.date, getOriginZone(plan), now, 'date');
  checkRecurrence(recurrence, getOriginZone(plan), now, 'repeat.until');
  return inTransaction(app, async ({ db }) => {
    await lockSchedule(db, driverId);
    if ((await dao.countRunningSeries(db, driverId)) >= MAX_SERIES) throw tooManySeries();
    const series = await dao.insertSeries(db, { ...terms, ...recurrence }, now);
    return { seriesId: series.id, tripIds: await fillSeries(db, series, { free: [], fixed: [] }, now, 'refuse') };
  });
}

export async function listSeries(app: AppContext, driverId: string, language: Language): Promise<Series[]> {
  return (await dao.findRunningSeries(app.db, driverId)).map((row) => toSeries(row, language));
}

export async function editSeries(
  app: AppContext,
  driverId: string,
  { id, weekdays, until, ...offer }: Offer & Repeat & { id: string },
  language: Language,
): Promise<{ series: Series; keptTrips: number }> {
  const { terms, plan } = await checkOffer(app, driverId, offer);
  return inTransaction(app, async ({ db, afterCommit }) => {
    const { firstDate } = await lockRunningSeries(db, driverId, id);
    const now = app.clock.now();
    const recurrence = { weekdays, until, firstDate, time: offer.time };
    checkRecurrence(recurrence, getOriginZone(plan), now, 'until');
    const series = await dao.updateSeries(db, id, { ...terms, ...recurrence });
    const trips = await lockSeriesTrips(db, series, now);
    await fillSeries(db, series, trips, now, 'refuse');
    afterCommit(() => tripFeedOf(app).noteTripChange());
    return { series: toSeries(series, language), keptTrips: countKept(trips) };
  });
}

export function endSeries(app: AppContext, driverId: string, id: string): Promise<{ keptTrips: number }> {
  return inTransaction(app, async ({ db, afterCommit }) => {
    const trips = await lockSeriesTrips(db, await lockRunningSeries(db, driverId, id), app.clock.now());
    await withdrawTrips(
      db,
      trips.free.map((trip) => trip.id),
      app.clock.now(),
    );
    await dao.updateSeries(db, id, { extendAt: null });
    afterCommit(() => tripFeedOf(app).noteTripChange());
    return { keptTrips: countKept(trips) };
  });
}

/** A day on which the driver has since published another trip is skipped. Two processes doing this change nothing twice. */
async function extendOneSeries(db: Db, id: string, driverId: string, now: Date): Promise<void> {
  await lockSchedule(db, driverId);
  const [series, driver] = [await dao.findSeries(db, id, driverId), await findUser(db, driverId)];
  if (!series?.extendAt) return;
  if (driver?.suspendedAt || driver?.deletedAt) return dao.endSeriesOf(db, driverId);
  const { free, fixed } = await lockSeriesTrips(db, series, now);
  await fillSeries(db, series, { free: [], fixed: [...free, ...fixed] }, now, 'skip');
}

export async function extendDueSeries(app: AppContext): Promise<number> {
  const now = app.clock.now();
  const due = await dao.findDueSeries(app.db, now, BATCH_SIZE);
  return runEachDue(app, due, ({ id, driverId }) =>
    inTransaction(app, ({ db }) => extendOneSeries(db, id, driverId, now)),
  );
}
