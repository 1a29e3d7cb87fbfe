// Sign-in codes and sessions.
import type { Session, SignInCode } from '../generated/client';
import { runPrepared, type Db, type Pool } from './database';
import type { UserRow } from './user-dao';

export async function saveCode(db: Db, code: SignInCode): Promise<void> {
  await db.signInCode.upsert({ where: { contactHash: code.contactHash }, create: code, update: code });
}

/** Spends one try, or every try if the code is right, in one statement. Undefined when there is no usable code. */
export async function tryCode(
  db: Db,
  contactHash: string,
  codeHash: string,
  now: Date,
): Promise<{ isRight: boolean } | undefined> {
  const [attempt] = await db.$queryRaw<{ isRight: boolean }[]>`
    UPDATE sign_in_codes SET tries_left = CASE WHEN code_hash = ${codeHash} THEN 0 ELSE tries_left - 1 END
    WHERE contact_hash = ${contactHash} AND tries_left > 0 AND expires_at > ${now}
    RETURNING code_hash = ${codeHash} AS "isRight"`;
  return attempt;
}

export async function deleteExpiredCodes(db: Db, now: Date): Promise<void> {
  await db.signInCode.deleteMany({ where: { expiresAt: { lte: now } } });
}

export function insertSession(db: Db, data: Omit<Session, 'id'>): Promise<Session> {
  return db.session.create({ data });
}

/** Swaps a session's refresh token. Of two callers with the same one, only the first gets the session. */
export async function rotateSession(
  db: Db,
  refreshHash: string,
  data: Pick<Session, 'refreshHash' | 'expiresAt'>,
  now: Date,
): Promise<Session | undefined> {
  const [session] = await db.session.updateManyAndReturn({ where: { refreshHash, expiresAt: { gt: now } }, data });
  return session;
}

export async function deleteSessions(db: Db, where: { userId: string; id?: string }): Promise<void> {
  await db.session.deleteMany({ where });
}

export async function deleteExpiredSessions(db: Db, now: Date): Promise<void> {
  await db.session.deleteMany({ where: { expiresAt: { lte: now } } });
}

export type Standing = Pick<UserRow, 'idStatus' | 'isAgent' | 'suspendedAt'> & { sessions: { id: string }[] };

const READ_STANDING = {
  name: 'read-standing',
  text: `
    SELECT id_status AS "idStatus", is_agent AS "isAgent", suspended_at AS "suspendedAt",
      (SELECT coalesce(json_agg(json_build_object('id', s.id)), '[]') FROM sessions s WHERE s.user_id = u.id) AS sessions
    FROM users u WHERE id = $1`,
};

/** A hot path: a phone that pings every 15 s misses the cache with every other request. */
export async function findStanding(pool: Pool, userId: string): Promise<Standing | null> {
  return (await runPrepared<Standing>(pool, READ_STANDING, [userId]))[0] ?? null;
}
