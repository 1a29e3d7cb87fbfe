// Erases account records once they have served.
import { addMs, DAY_MS } from '@carpool/domain/utils/duration';
import type { AppContext } from '../config/context';
import { deleteRepliesBefore } from '../dao/idempotency-dao';
import { deleteExpiredCodes, deleteExpiredSessions } from '../dao/session-dao';

const REPLIES_KEPT_MS = DAY_MS;

export async function eraseExpiredRecords(app: AppContext): Promise<number> {
  await deleteExpiredCodes(app.db, app.clock.now());
  await deleteExpiredSessions(app.db, new Date());
  await deleteRepliesBefore(app.db, addMs(new Date(), -REPLIES_KEPT_MS));
  return 0;
}
