// Sessions: a short-lived signed token that names one, and a refresh token that changes at every use.
import type { Tokens } from '@carpool/domain/contracts/auth-contract';
import { signInRequired } from '@carpool/domain/refusals/common-refusals';
import { addMs, DAY_MS, SECOND_MS } from '@carpool/domain/utils/duration';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { perApp, type AppContext } from '../config/context';
import { inTransaction, type Tx } from '../dao/database';
import { deleteSessions, findStanding, insertSession, rotateSession, type Standing } from '../dao/session-dao';
import { randomToken } from '../utils/keys';
import type { Viewer } from '../utils/viewer';

const SESSION_TOKEN_SEC = 60 * 60;
const REFRESH_TOKEN_MS = 90 * DAY_MS;
/** Changes are announced on the bus; this only bounds the harm of an announcement that was lost. */
const STANDING_CACHE_MS = 30_000;
const CACHED_USERS = 50_000;

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

const standingsOf = perApp((app) => {
  const standings = new LRUCache<string, Promise<Standing | null>>({ max: CACHED_USERS, ttl: STANDING_CACHE_MS });
  app.bus.on('user:changed', (userId) => standings.delete(userId));
  return standings;
});

/** Call when a user's sessions, verification, agent role or suspension change. */
export function announceUserChange(app: AppContext, tx: Tx, userId: string): void {
  tx.afterCommit(() => app.bus.publish('user:changed', userId));
}

function newRefreshToken(app: AppContext): { refreshToken: string; refreshHash: string; expiresAt: Date } {
  const refreshToken = randomToken();
  return { refreshToken, refreshHash: app.keys.hash(refreshToken), expiresAt: addMs(new Date(), REFRESH_TOKEN_MS) };
}

function signSessionToken(app: AppContext, session: { id: string; userId: string }): string {
  return jwt.sign({ sid: session.id }, app.keys.sessionKey, { subject: session.userId, expiresIn: SESSION_TOKEN_SEC });
}

export async function openSession(app: AppContext, userId: string): Promise<Tokens> {
  const { refreshToken, ...stored } = newRefreshToken(app);
  const session = await insertSession(app.db, { userId, ...stored });
  return { sessionToken: signSessionToken(app, session), refreshToken };
}

export async function refreshSession(app: AppContext, usedToken: string): Promise<Tokens> {
  const { refreshToken, ...stored } = newRefreshToken(app);
  const session = await rotateSession(app.db, app.keys.hash(usedToken), stored, new Date());
  if (!session) throw signInRequired();
  return { sessionToken: signSessionToken(app, session), refreshToken };
}

/** Ends one session, or with no `sessionId` all of the user's, and closes their sockets. */
export async function endSessions(app: AppContext, tx: Tx, userId: string, sessionId?: string): Promise<void> {
  await deleteSessions(tx.db, { userId, id: sessionId });
  announceUserChange(app, tx, userId);
  tx.afterCommit(() => app.realtime.disconnect(userId, sessionId));
}

export function signOut(app: AppContext, viewer: Viewer): Promise<void> {
  return inTransaction(app, (tx) => endSessions(app, tx, viewer.id, viewer.sessionId));
}

function verifyToken(app: AppContext, token: string): Claims {
  try {
    return jwt.verify(token, app.keys.sessionKey, { algorithms: ['HS256'] }) as Claims;
  } catch {
    throw signInRequired();
  }
}

/** A token is sent many times, and its signature needs checking only once. */
const claimsOf = perApp(
  (app) => new LRUCache<string, Claims>({ max: CACHED_USERS, memoMethod: (token) => verifyToken(app, token) }),
);

function readClaims(app: AppContext, token: string): Claims {
  const claims = claimsOf(app).memo(token);
  if (claims.exp * SECOND_MS <= Date.now()) throw signInRequired();
  return claims;
}

function loadStanding(app: AppContext, userId: string): Promise<Standing | null> {
  const standings = standingsOf(app);
  const loading = findStanding(app.pool, userId).catch((error: unknown) => {
    standings.delete(userId);
    throw error;
  });
  standings.set(userId, loading);
  return loading;
}

/** Who holds this session token. Usually answered from memory; throws a 401 if the token or its session has ended. */
export async function identify(app: AppContext, token: string): Promise<Viewer> {
  const { sub, sid, exp } = readClaims(app, token);
  const hasSession = (known?: Standing | null): known is Standing =>
    known?.sessions.some(({ id }) => id === sid) ?? false;
  const cached = await standingsOf(app).get(sub);
  const standing = hasSession(cached) ? cached : await loadStanding(app, sub);
  if (!hasSession(standing) || standing.suspendedAt) throw signInRequired();
  return {
    id: sub,
    sessionId: sid,
    isVerified: standing.idStatus === 'verified',
    isAgent: standing.isAgent,
    tokenExpiresAtMs: exp * SECOND_MS,
  };
}
