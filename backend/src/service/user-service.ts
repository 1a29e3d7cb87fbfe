// Accounts and profiles.
import type { InputOf } from '@carpool/domain/contracts/contract';
import {
  MAX_IDENTITY_TRIES,
  type PublicProfile,
  type updateMeContract,
  type User,
} from '@carpool/domain/contracts/user-contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { inTransaction, lockKey } from '../dao/database';
import * as users from '../dao/user-dao';
import { normaliseContact } from '../utils/contact';
import { decodePicture, toAvatarJpeg } from '../utils/images';
import { announceUserChange } from './session-service';
import { toPublicProfile, toUser } from './user-views';

/** Strikes and a suspension follow a person from their earlier accounts. */
export function inheritRecord(accounts: users.UserRow[]): Pick<users.UserRow, 'strikes' | 'suspendedAt'> {
  return {
    strikes: Math.max(0, ...accounts.map((account) => account.strikes)),
    suspendedAt: accounts.find((account) => account.suspendedAt)?.suspendedAt ?? null,
  };
}

/** `contact` is in its standard form. */
export function findOrCreateUser(app: AppContext, contact: string, language: Language): Promise<users.UserRow> {
  const mark = app.keys.hash(contact);
  return inTransaction(app, async ({ db }) => {
    await lockKey(db, mark);
    const existing = await users.findUserByContact(db, contact);
    if (existing) return existing;
    const record = inheritRecord(await users.findMarkedUsers(db, [mark]));
    const user = await users.insertUser(db, {
      contact,
      language,
      idTriesLeft: MAX_IDENTITY_TRIES,
      createdAt: app.clock.now(),
      ...record,
    });
    await users.insertMarks(db, user.id, 'contact', [mark]);
    return user;
  });
}

/** Sets fields that no user may set for themselves, on an account that is created if need be. */
export async function provisionUser(
  app: AppContext,
  typedContact: string,
  change: users.UserChange,
): Promise<users.UserRow> {
  const { id } = await findOrCreateUser(app, normaliseContact(typedContact, 'contact'), 'en');
  return inTransaction(app, (tx) => {
    announceUserChange(app, tx, id);
    return users.updateUser(tx.db, id, change);
  });
}

async function requireUser(app: AppContext, userId: string): Promise<users.UserRow> {
  const user = await users.findUser(app.db, userId);
  if (!user || user.deletedAt) throw notFound();
  return user;
}

export async function getUser(app: AppContext, userId: string): Promise<User> {
  return toUser(await requireUser(app, userId));
}

export async function getPublicProfile(app: AppContext, userId: string): Promise<PublicProfile> {
  return toPublicProfile(await requireUser(app, userId));
}

export async function updateProfile(
  app: AppContext,
  userId: string,
  change: InputOf<typeof updateMeContract>,
): Promise<User> {
  return toUser(await users.updateUser(app.db, userId, change));
}

export async function setPhoto(app: AppContext, userId: string, upload: Buffer): Promise<User> {
  const jpeg = await toAvatarJpeg(await decodePicture(upload, 'photo'));
  return inTransaction(app, async ({ db }) => {
    const earlierId = (await users.lockUser(db, userId))?.photoId;
    const user = await users.updateUser(db, userId, { photoId: await users.insertPhoto(db, jpeg) });
    if (earlierId) await users.deletePhoto(db, earlierId);
    return toUser(user);
  });
}

export async function getPhoto(app: AppContext, photoId: string): Promise<Buffer> {
  const jpeg = await users.findPhoto(app.db, photoId);
  if (!jpeg) throw notFound();
  return Buffer.from(jpeg);
}
