// Raises safety alerts, and tells only those who may know of them.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import type { AlertKind, SafetyAlert } from '@carpool/domain/contracts/safety-contract';
import { noOpenAlert } from '@carpool/domain/refusals/safety-refusals';
import { addMs, MINUTE_MS } from '@carpool/domain/utils/duration';
import type { AppContext } from '../config/context';
import { inTransaction, type Tx } from '../dao/database';
import { findAlerts, insertAlert, markAlertsFine, moveAlert } from '../dao/safety-alert-dao';
import { findOpenShare, markShareSent } from '../dao/share-dao';
import { writeToContacts } from './contact-service';
import { queueLetterToUser } from './delivery-service';
import { locateTraveller, toAlert } from './live-view-service';
import { writeContactAlert, writeFineLetter, writePassengerAlert } from './safety-letters';
import { openShare, toShareUrl } from './share-service';
import { getCourse, listCarMates, lockTraveller, requireTraveller, type Traveller } from './traveller-service';

/** Presses of the SOS button this close together are one call for help, at the latest position given. */
const SAME_SOS_MS = 5 * MINUTE_MS;

/** An agent who is in the car hears nothing. */
function tellAgents(app: AppContext, traveller: Traveller, event: string, alert: SafetyAlert): void {
  app.realtime.toAgents(event, alert, [traveller.user.id, ...listCarMates(traveller).map(({ id }) => id)]);
}

export async function raiseAlert(
  app: AppContext,
  { db, afterCommit }: Tx,
  traveller: Traveller,
  facts: { kind: AlertKind; at: Date } & Partial<LatLng>,
): Promise<SafetyAlert> {
  const [tripId, userId] = [traveller.trip.id, traveller.user.id];
  const alert = toAlert(await insertAlert(db, { ...facts, tripId, userId }));
  const share = await findOpenShare(db, tripId, userId);
  const sentTo = await writeToContacts(
    db,
    traveller,
    writeContactAlert(traveller, alert, share && toShareUrl(app, share)),
  );
  if (share) await markShareSent(db, share, sentTo);
  afterCommit(() => tellAgents(app, traveller, 'alert:new', alert));
  // After an SOS the sender's own phone stays silent too: a chime could give them away.
  if (facts.kind !== 'sos') {
    await queueLetterToUser(db, userId, writePassengerAlert(facts.kind, `${app.publicUrl()}/app/trip/${tripId}/live`));
    afterCommit(() => app.realtime.toUsers([userId], 'alert:new', alert));
  }
  return alert;
}

/** It also opens the sender's link, so that their contacts can follow. With no position, the last known one stands in. */
export async function sendSos(
  app: AppContext,
  userId: string,
  tripId: string,
  position: LatLng | null,
): Promise<SafetyAlert> {
  const traveller = await requireTraveller(app, tripId, userId);
  const course = await getCourse(app, traveller.trip);
  const at = app.clock.now();
  return inTransaction(app, async (tx) => {
    await lockTraveller(tx.db, traveller, at);
    const share = await openShare(tx.db, traveller);
    const earlier = (await findAlerts(tx.db, tripId, userId)).find(({ kind }) => kind === 'sos');
    if (earlier && !earlier.fineAt && at < addMs(earlier.at, SAME_SOS_MS)) {
      return toAlert(position ? await moveAlert(tx.db, earlier.id, position) : earlier);
    }
    const { lat, lng } = position ?? locateTraveller(traveller, course, share) ?? {};
    return raiseAlert(app, tx, traveller, { kind: 'sos', at, lat, lng });
  });
}

export async function answerFine(app: AppContext, userId: string, tripId: string): Promise<void> {
  const traveller = await requireTraveller(app, tripId, userId);
  return inTransaction(app, async ({ db, afterCommit }) => {
    const answered = await markAlertsFine(db, tripId, userId, app.clock.now());
    if (answered.length === 0) throw noOpenAlert();
    await writeToContacts(db, traveller, writeFineLetter(traveller));
    for (const row of answered) afterCommit(() => tellAgents(app, traveller, 'alert:fine', toAlert(row)));
  });
}
