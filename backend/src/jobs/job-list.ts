// Every timer of the product, in the order in which they run when the sandbox's clock moves.
import { MINUTE_MS, SECOND_MS } from '@carpool/domain/utils/duration';
import { settleOverdueAccounts } from '../service/closure-service';
import { sendDueLetters } from '../service/delivery-service';
import { completeOverdueTrips } from '../service/driving-service';
import { expireHolds } from '../service/hold-service';
import { dropUndecidedChecks } from '../service/identity-service';
import { settleBlocks } from '../service/moderation-service';
import { sendDueNotices } from '../service/notice-service';
import { finishOverdueSteps } from '../service/payment-step-service';
import { payDueEarnings } from '../service/payout-service';
import { expireRequests } from '../service/request-service';
import { eraseExpiredRecords } from '../service/retention-service';
import { erasePastRouteAlerts, fireRouteAlerts } from '../service/route-alert-service';
import { eraseOldPositions, keepTracks } from '../service/safety-retention-service';
import { extendDueSeries } from '../service/series-service';
import { pruneChangeLog } from '../service/trip-feed-service';
import type { Job } from './sweep';

export const JOBS: Job[] = [
  { name: 'drop-undecided-identity-checks', everyMs: 10 * MINUTE_MS, run: dropUndecidedChecks },
  { name: 'erase-expired-records', everyMs: 10 * MINUTE_MS, run: eraseExpiredRecords },
  { name: 'settle-closed-accounts', everyMs: MINUTE_MS, run: settleOverdueAccounts },
  { name: 'settle-blocks', everyMs: MINUTE_MS, run: settleBlocks },
  { name: 'finish-payment-steps', everyMs: 5 * SECOND_MS, run: finishOverdueSteps },
  { name: 'expire-holds', everyMs: 5 * SECOND_MS, run: expireHolds },
  { name: 'expire-requests', everyMs: 5 * SECOND_MS, run: expireRequests },
  { name: 'complete-overdue-trips', everyMs: MINUTE_MS, run: completeOverdueTrips },
  { name: 'pay-due-earnings', everyMs: MINUTE_MS, run: payDueEarnings },
  { name: 'keep-tracks', everyMs: 30 * SECOND_MS, run: keepTracks },
  { name: 'erase-old-positions', everyMs: 10 * MINUTE_MS, run: eraseOldPositions },
  { name: 'extend-series', everyMs: MINUTE_MS, run: extendDueSeries },
  { name: 'fire-route-alerts', everyMs: 5 * SECOND_MS, run: fireRouteAlerts },
  { name: 'erase-past-route-alerts', everyMs: 10 * MINUTE_MS, run: erasePastRouteAlerts },
  { name: 'prune-change-log', everyMs: MINUTE_MS, run: pruneChangeLog },
  { name: 'send-chat-notices', everyMs: 15 * SECOND_MS, run: sendDueNotices },
  { name: 'send-letters', everyMs: SECOND_MS, run: sendDueLetters },
];
