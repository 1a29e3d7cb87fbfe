// Identity verification: the checks that a machine can make, then approval by the sandbox or by an agent.
import type { IdFailure } from '@carpool/domain/contracts/user-contract';
import { identityDecided, identityNotOpen, noTriesLeft } from '@carpool/domain/refusals/account-refusals';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { addMs, DAY_MS } from '@carpool/domain/utils/duration';
import type { AppContext } from '../config/context';
import { inTransaction, lockKey, type Tx } from '../dao/database';
import { deleteIdentityCheck, findChecksBefore, insertIdentityCheck } from '../dao/identity-dao';
import {
  deleteMarks,
  findMarkedUsers,
  insertMarks,
  lockUser,
  updateUser,
  type UserChange,
  type UserRow,
} from '../dao/user-dao';
import { decodePicture, measureContrast, measureDifference, toJpeg, toThumbnail, type Picture } from '../utils/images';
import { announceUserChange, endSessions } from './session-service';
import { inheritRecord } from './user-service';

const MIN_SIDE_PX = 300;
const MIN_CONTRAST = 4;
/** Saving or resizing a picture again moves its thumbnail by less than this. */
const SAME_PICTURE_DIFFERENCE = 3;
const UNDECIDED_KEPT_MS = 30 * DAY_MS;

const VERIFIED: UserChange = { idStatus: 'verified', idFailure: null };

function failedFor(idFailure: IdFailure): UserChange {
  return { idStatus: 'failed', idFailure, idTriesLeft: { decrement: 1 } };
}

async function findFault(document: Picture, selfie: Picture): Promise<IdFailure | null> {
  if (Math.min(document.width, document.height, selfie.width, selfie.height) < MIN_SIDE_PX) return 'too_small';
  if (Math.min(await measureContrast(document), await measureContrast(selfie)) < MIN_CONTRAST) return 'blank';
  const difference = measureDifference(await toThumbnail(document), await toThumbnail(selfie));
  return difference < SAME_PICTURE_DIFFERENCE ? 'same_picture' : null;
}

async function lockApplicant({ db }: Tx, userId: string): Promise<UserRow> {
  const user = await lockUser(db, userId);
  if (!user) throw notFound();
  if (user.idStatus === 'pending' || user.idStatus === 'verified') throw identityNotOpen(user.idStatus);
  if (user.idTriesLeft === 0) throw noTriesLeft();
  return user;
}

/** A file that is no picture is bad input, and costs no try. */
export async function submitIdentity(
  app: AppContext,
  userId: string,
  uploads: { document: Buffer; selfie: Buffer },
  needsAgent = app.settings.mode === 'live',
): Promise<UserRow> {
  const document = await decodePicture(uploads.document, 'document');
  const selfie = await decodePicture(uploads.selfie, 'selfie');
  const fault = await findFault(document, selfie);
  const marks = [document, selfie].map(({ pixels }) => app.keys.hash(pixels)).sort();
  const sealed = needsAgent && {
    sealedDocument: app.keys.seal(await toJpeg(document)),
    sealedSelfie: app.keys.seal(await toJpeg(selfie)),
  };

  return inTransaction(app, async (tx) => {
    const user = await lockApplicant(tx, userId);
    if (fault) return updateUser(tx.db, userId, failedFor(fault));
    for (const mark of marks) await lockKey(tx.db, mark);
    const others = (await findMarkedUsers(tx.db, marks)).filter(({ id }) => id !== userId);
    if (others.some(({ deletedAt }) => !deletedAt)) return updateUser(tx.db, userId, failedFor('already_used'));

    await insertMarks(tx.db, userId, 'id_photo', marks);
    if (sealed) await insertIdentityCheck(tx.db, { userId, ...sealed, consentedAt: app.clock.now() });
    const record = inheritRecord([user, ...others]);
    if (record.suspendedAt) await endSessions(app, tx, userId);
    announceUserChange(app, tx, userId);
    return updateUser(tx.db, userId, { ...record, ...(sealed ? { idStatus: 'pending', idFailure: null } : VERIFIED) });
  });
}

/** Erases the photos of a pending check. False when it has already been closed. */
async function closeCheck(app: AppContext, tx: Tx, userId: string, outcome: UserChange): Promise<boolean> {
  await lockUser(tx.db, userId);
  if (!(await deleteIdentityCheck(tx.db, userId))) return false;
  // Photos that were never approved may be someone else's, and must not lock their owner out.
  if (outcome !== VERIFIED) await deleteMarks(tx.db, userId, 'id_photo');
  await updateUser(tx.db, userId, outcome);
  announceUserChange(app, tx, userId);
  return true;
}

export async function decideIdentity(app: AppContext, tx: Tx, userId: string, approved: boolean): Promise<void> {
  if (!(await closeCheck(app, tx, userId, approved ? VERIFIED : failedFor('rejected')))) throw identityDecided();
}

/** Photos that no agent looked at are not kept for ever. The user may send new ones, and loses no try. */
export async function dropUndecidedChecks(app: AppContext): Promise<number> {
  const userIds = await findChecksBefore(app.db, addMs(app.clock.now(), -UNDECIDED_KEPT_MS));
  for (const userId of userIds) await inTransaction(app, (tx) => closeCheck(app, tx, userId, { idStatus: 'none' }));
  return userIds.length;
}
