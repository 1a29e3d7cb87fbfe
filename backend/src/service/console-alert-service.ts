// Support's queue of safety alerts. An open alert is the only way in which an agent sees where someone is.
import type { locateAlertContract, QueuedAlert } from '@carpool/domain/contracts/console-queue-contract';
import type { Listed, ListPaging, Reasoned } from '@carpool/domain/contracts/console-record-contract';
import type { ReplyOf } from '@carpool/domain/contracts/contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { alreadyDone } from '@carpool/domain/refusals/console-refusals';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { findAlertFor, findOpenAlerts, markAlertHandled } from '../dao/console-queue-dao';
import { inTransaction } from '../dao/database';
import { findOpenShare, readOwnFix } from '../dao/share-dao';
import { findTravelledTrip, readWatch } from '../dao/traveller-dao';
import { toPing } from '../tracking/ping-batch';
import { audit } from './audit-service';
import { toAccount, toListed, toTripRecord } from './console-views';
import { toAlert } from './live-view-service';
import { getCourse } from './traveller-service';

export async function listAlerts(
  app: AppContext,
  agentId: string,
  paging: ListPaging,
  language: Language,
): Promise<Listed<QueuedAlert>> {
  return toListed(await findOpenAlerts(app.db, agentId, paging), (row) => ({
    ...toAlert(row),
    user: toAccount(row.user),
    trip: toTripRecord(row.trip, language),
  }));
}

export async function locateAlert(
  app: AppContext,
  agentId: string,
  id: string,
): Promise<ReplyOf<typeof locateAlertContract>> {
  const alert = await findAlertFor(app.db, agentId, id);
  if (!alert) throw notFound();
  if (alert.handledAt) throw alreadyDone();
  const trip = (await findTravelledTrip(app.db, alert.tripId))!;
  const share = await findOpenShare(app.db, alert.tripId, alert.userId);
  const [car, phone] = [readWatch(trip)?.last, share && readOwnFix(share)];
  return {
    polyline: (await getCourse(app, trip)).plan.polyline,
    car: car ? toPing(car) : null,
    phone: phone && toPing(phone),
  };
}

export function handleAlert(app: AppContext, agentId: string, { id, reason }: Reasoned): Promise<void> {
  return inTransaction(app, async ({ db }) => {
    const alert = await findAlertFor(db, agentId, id);
    if (!alert) throw notFound();
    if (!(await markAlertHandled(db, id, app.clock.now()))) throw alreadyDone();
    await audit(app, db, { agentId, action: 'alert_handled', userId: alert.userId, tripId: alert.tripId, reason });
  });
}
