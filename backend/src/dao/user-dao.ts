// Users, their photos, and the marks that outlive their accounts.
import type { Prisma, User as UserRow } from '../generated/client';
import type { Db } from './database';

export type { UserRow };
export type UserChange = Prisma.UserUpdateInput;
type MarkKind = 'contact' | 'id_photo';

/** The columns that `toPerson` needs. */
export const PERSON_COLUMNS = {
  id: true,
  name: true,
  photoId: true,
  idStatus: true,
  ratingSum: true,
  ratingCount: true,
} as const;
export type PersonRow = Pick<UserRow, keyof typeof PERSON_COLUMNS>;

export function findUser(db: Db, id: string): Promise<UserRow | null> {
  return db.user.findUnique({ where: { id } });
}

export function findUserByContact(db: Db, contact: string): Promise<UserRow | null> {
  return db.user.findUnique({ where: { contact } });
}

/** Reads a user, and keeps other changes to them waiting until the transaction ends. */
export async function lockUser(db: Db, id: string): Promise<UserRow | null> {
  await db.$executeRaw`SELECT FROM users WHERE id = ${id}::uuid FOR NO KEY UPDATE`;
  return findUser(db, id);
}

export function insertUser(db: Db, data: Prisma.UserCreateInput): Promise<UserRow> {
  return db.user.create({ data });
}

export function updateUser(db: Db, id: string, data: UserChange): Promise<UserRow> {
  return db.user.update({ where: { id }, data });
}

export async function insertMarks(db: Db, userId: string, kind: MarkKind, hashes: string[]): Promise<void> {
  await db.userMark.createMany({ data: hashes.map((hash) => ({ userId, kind, hash })), skipDuplicates: true });
}

export async function deleteMarks(db: Db, userId: string, kind: MarkKind): Promise<void> {
  await db.userMark.deleteMany({ where: { userId, kind } });
}

/** Accounts, deleted ones too, that bear any of the marks. */
export function findMarkedUsers(db: Db, hashes: string[]): Promise<UserRow[]> {
  return db.user.findMany({ where: { marks: { some: { hash: { in: hashes } } } } });
}

export async function insertPhoto(db: Db, jpeg: Uint8Array): Promise<string> {
  return (await db.photo.create({ data: { jpeg: new Uint8Array(jpeg) }, select: { id: true } })).id;
}

export async function findPhoto(db: Db, id: string): Promise<Uint8Array | undefined> {
  return (await db.photo.findUnique({ where: { id } }))?.jpeg;
}

export async function deletePhoto(db: Db, id: string): Promise<void> {
  await db.photo.deleteMany({ where: { id } });
}
