// Route alerts: saved on an empty search, and fired once when the same search finds a ride.
import {
  MAX_ROUTE_ALERTS,
  type RouteAlert,
  type RouteAlertDraft,
} from '@carpool/domain/contracts/route-alert-contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { repeatedPlace, ridesAvailable, tooManyRouteAlerts } from '@carpool/domain/refusals/trip-refusals';
import { spellDate, toDate, toDay } from '@carpool/domain/utils/calendar-day';
import { DAY_MS } from '@carpool/domain/utils/duration';
import { formatCents } from '@carpool/domain/utils/money';
import type { AppContext } from '../config/context';
import { inTransaction, lockKey } from '../dao/database';
import * as dao from '../dao/route-alert-dao';
import { requirePlace } from '../geo/place-catalogue';
import { planRoute } from '../geo/route-planner';
import type { MeasuredRide } from '../matching/limit-stage';
import { findRides } from '../matching/trip-matcher';
import { toLocalDate } from '../utils/zoned-time';
import { queueLetterToUser, type Letter } from './delivery-service';
import { findLowestCents, prepareSearch } from './search-service';
import { checkDate } from './timetable-service';
import { tripFeedOf } from './trip-feed-service';

function toRouteAlert({ fromId, toId, firedAt, ...fields }: dao.RouteAlertRow): RouteAlert {
  const cities = { fromCity: requirePlace(fromId).city, toCity: requirePlace(toId).city };
  return { ...fields, ...cities, from: fromId, to: toId, firedAt: firedAt?.toISOString() ?? null };
}

function keepCurrent(rows: dao.RouteAlertRow[], now: Date): dao.RouteAlertRow[] {
  return rows.filter(({ fromId, date }) => date >= toLocalDate(now, requirePlace(fromId).timeZone));
}

async function findBookableRides(app: AppContext, userId: string, draft: RouteAlertDraft): Promise<MeasuredRide[]> {
  const { index, query } = await prepareSearch(app, userId, draft);
  return findRides(index, query).filter(({ trip }) => trip.driver.id !== userId);
}

export async function saveRouteAlert(app: AppContext, userId: string, draft: RouteAlertDraft): Promise<RouteAlert> {
  const { date, seats } = draft;
  const [from, to] = [requirePlace(draft.from, 'from'), requirePlace(draft.to, 'to')];
  if (from.placeId === to.placeId) throw repeatedPlace('to');
  // Refuses places that no road joins.
  planRoute([from, to]);
  checkDate(date, from.timeZone, app.clock.now(), 'date');
  if ((await findBookableRides(app, userId, draft)).length > 0) throw ridesAvailable();
  const row = await inTransaction(app, async ({ db }) => {
    await lockKey(db, `route-alerts:${userId}`);
    const saved = await dao.upsertRouteAlert(db, { userId, fromId: from.placeId, toId: to.placeId, date, seats });
    const current = keepCurrent(await dao.findRouteAlerts(db, userId), app.clock.now());
    if (current.length > MAX_ROUTE_ALERTS) throw tooManyRouteAlerts();
    return saved;
  });
  // A ride may have appeared since the search above.
  (await tripFeedOf(app).read()).changedDays.add(toDay(date));
  return toRouteAlert(row);
}

export async function listRouteAlerts(app: AppContext, userId: string): Promise<RouteAlert[]> {
  return keepCurrent(await dao.findRouteAlerts(app.db, userId), app.clock.now()).map(toRouteAlert);
}

export async function removeRouteAlert(app: AppContext, userId: string, id: string): Promise<void> {
  if (!(await dao.deleteRouteAlert(app.db, userId, id))) throw notFound();
}

function writeLetter(
  { from, to, fromCity, toCity, date, seats }: RouteAlert,
  lowestCents: number,
  publicUrl: string,
): Letter {
  const url = `${publicUrl}/app/results?${new URLSearchParams({ from, to, date, seats: String(seats) })}`;
  return {
    subject: { en: `A ride from ${fromCity} to ${toCity}`, fr: `Un trajet ${fromCity} → ${toCity}` },
    body: {
      en: `There is now a ride from ${fromCity} to ${toCity} on ${spellDate(date, 'en')}, for ${formatCents(lowestCents, 'en')} with the fee. Book it in the app: ${url}`,
      fr: `Un trajet ${fromCity} → ${toCity} est maintenant offert le ${spellDate(date, 'fr')}, pour ${formatCents(lowestCents, 'fr')}, frais compris. Réservez dans l’appli : ${url}`,
    },
  };
}

async function fireIfMatched(app: AppContext, alert: RouteAlert): Promise<boolean> {
  const rides = await findBookableRides(app, alert.userId, alert);
  if (rides.length === 0) return false;
  return inTransaction(app, async ({ db }) => {
    if (!(await dao.markAlertFired(db, alert.id, app.clock.now()))) return false;
    await queueLetterToUser(db, alert.userId, writeLetter(alert, findLowestCents(rides), app.publicUrl()));
    return true;
  });
}

/** Looks only at dates on which a trip or its seats changed. After a start, that is all of them. */
export async function fireRouteAlerts(app: AppContext): Promise<number> {
  const { changedDays } = await tripFeedOf(app).read();
  const days = [...changedDays];
  if (days.length === 0) return 0;
  changedDays.clear();
  let fired = 0;
  try {
    for (const date of await dao.findAwaitedDates(app.db, days.map(toDate))) {
      for (const row of await dao.findWaitingAlerts(app.db, date))
        fired += Number(await fireIfMatched(app, toRouteAlert(row)));
    }
  } catch (error) {
    for (const day of days) changedDays.add(day);
    throw error;
  }
  return fired;
}

export async function erasePastRouteAlerts(app: AppContext): Promise<number> {
  // Yesterday in UTC can still be today in Canada.
  await dao.deleteAlertsBefore(app.db, toDate(Math.floor(app.clock.now().getTime() / DAY_MS) - 1));
  return 0;
}
