// Every timer of the product, in the order in which they run when the sandbox's clock moves.
import { MINUTE_MS, SECOND_MS } from '@carpool/domain/utils/duration';
import { sendDueLetters } from '../service/delivery-service';
import { dropUndecidedChecks } from '../service/identity-service';
import { eraseExpiredRecords } from '../service/retention-service';
import type { Job } from './sweep';

export const JOBS: Job[] = [
  { name: 'drop-undecided-identity-checks', everyMs: 10 * MINUTE_MS, run: dropUndecidedChecks },
  { name: 'erase-expired-records', everyMs: 10 * MINUTE_MS, run: eraseExpiredRecords },
  { name: 'send-letters', everyMs: SECOND_MS, run: sendDueLetters },
];
