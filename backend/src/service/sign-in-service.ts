// Signing in with a one-time code.
import { randomInt } from 'node:crypto';
import { CODE_LENGTH, type SignedIn } from '@carpool/domain/contracts/auth-contract';
import { accountSuspended, codeExpired, codeNotSent, codeWrong } from '@carpool/domain/refusals/account-refusals';
import { stillRunning } from '@carpool/domain/refusals/common-refusals';
import { addMs, MINUTE_MS } from '@carpool/domain/utils/duration';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { saveCode, tryCode } from '../dao/session-dao';
import type { UserRow } from '../dao/user-dao';
import { normaliseContact } from '../utils/contact';
import type { RateRule } from '../utils/rate-limits';
import { readReachableContact } from './delivery-service';
import { openSession } from './session-service';
import { findOrCreateUser } from './user-service';
import { toUser } from './user-views';

const CODE_LIFE_MIN = 10;
const CODE_TRIES = 5;
/** The daily rule also bounds guessing: 100 tries a day among a million codes. */
const CODES_PER_CONTACT: RateRule[] = [
  { name: 'codes-per-contact', count: 5, perSec: 10 * 60 },
  { name: 'daily-codes-per-contact', count: 20, perSec: 24 * 60 * 60 },
];

const CODE_MESSAGES: Record<Language, (code: string) => { subject: string; body: string }> = {
  en: (code) => ({
    subject: 'Your sign-in code',
    body: `${code} is your Carpool code. It works for ${CODE_LIFE_MIN} minutes. Never share it.`,
  }),
  fr: (code) => ({
    subject: 'Votre code de connexion',
    body: `${code} est votre code Carpool. Il est valide ${CODE_LIFE_MIN} minutes. Ne le donnez à personne.`,
  }),
};

export async function sendCode(app: AppContext, typedContact: string, language: Language): Promise<void> {
  const contact = readReachableContact(app, typedContact, 'contact');
  const contactHash = app.keys.hash(contact);
  for (const rule of CODES_PER_CONTACT) await app.limits.consume(rule, contactHash);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = addMs(app.clock.now(), CODE_LIFE_MIN * MINUTE_MS);
  await saveCode(app.db, { contactHash, codeHash: app.keys.hash(contact + code), triesLeft: CODE_TRIES, expiresAt });
  // Sent at once rather than queued, so that the code is never stored in the clear.
  await app.delivery.send({ to: contact, ...CODE_MESSAGES[language](code) }).catch((err: unknown) => {
    app.log.error({ err }, 'sign-in code not sent');
    throw codeNotSent();
  });
}

export async function signIn(app: AppContext, user: UserRow): Promise<SignedIn> {
  if (user.suspendedAt) throw accountSuspended();
  if (user.deletedAt) throw stillRunning();
  return { ...(await openSession(app, user.id)), user: toUser(user) };
}

export async function verifyCode(
  app: AppContext,
  typedContact: string,
  code: string,
  language: Language,
): Promise<SignedIn> {
  const contact = normaliseContact(typedContact, 'contact');
  const attempt = await tryCode(app.db, app.keys.hash(contact), app.keys.hash(contact + code), app.clock.now());
  if (!attempt) throw codeExpired();
  if (!attempt.isRight) throw codeWrong();
  return signIn(app, await findOrCreateUser(app, contact, language));
}
