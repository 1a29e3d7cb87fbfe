// What is kept of positions once a trip has ended, and for how long.
import { addMs, DAY_MS } from '@carpool/domain/utils/duration';
import type { AppContext } from '../config/context';
import { deleteContacts } from '../dao/contact-dao';
import { inTransaction, type Db } from '../dao/database';
import { eraseReviewTexts } from '../dao/review-dao';
import { eraseAlertPositions } from '../dao/safety-alert-dao';
import { deleteSharesBefore, deleteSharesOf } from '../dao/share-dao';
import { closeWatches, deleteDriverPositions, deleteWatchesBefore, findPings, insertTrack } from '../dao/watch-dao';
import { encodePath, simplifyPath } from '../geo/geometry';

/** Well past the 14 days in which a ride can be disputed. */
const POSITIONS_KEPT_MS = 30 * DAY_MS;
const TRACK_TOLERANCE_M = 50;

export function keepTracks(app: AppContext): Promise<number> {
  return inTransaction(app, async ({ db }) => {
    const tripIds = await closeWatches(db);
    for (const tripId of tripIds) {
      await insertTrack(db, tripId, encodePath(simplifyPath(await findPings(db, tripId), TRACK_TOLERANCE_M)));
    }
    return tripIds.length;
  });
}

export async function eraseOldPositions(app: AppContext): Promise<number> {
  const endedBefore = addMs(app.clock.now(), -POSITIONS_KEPT_MS);
  const tripCount = await deleteWatchesBefore(app.db, endedBefore);
  if (tripCount === 0) await deleteSharesBefore(app.db, endedBefore);
  return tripCount;
}

/** For an account that is being deleted. */
export async function eraseSafetyRecords(db: Db, userId: string): Promise<void> {
  await deleteContacts(db, { userId });
  await deleteSharesOf(db, userId);
  await deleteDriverPositions(db, userId);
  await eraseAlertPositions(db, userId);
  await eraseReviewTexts(db, userId);
}
