// What this installation is: its mode, its secret, its terms and its health.
import type { Terms } from '@carpool/domain/contracts/service-contract';
import { notReady } from '@carpool/domain/refusals/common-refusals';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { StartupError, type Settings } from '../config/settings';
import type { Db } from '../dao/database';
import { findInstallation, stampInstallation } from '../dao/installation-dao';
import { randomToken } from '../utils/keys';

/** A database keeps the mode that first opened it, so that sandbox routes can never reach real accounts. */
export async function openInstallation(
  db: Db,
  { mode, SECRET_KEY }: Settings,
): Promise<{ secret: string; clockOffsetMs: number }> {
  const stamp = await stampInstallation(db, { mode, sandboxSecret: mode === 'sandbox' ? randomToken() : null });
  const secret = stamp.sandboxSecret ?? SECRET_KEY;
  if (stamp.mode !== mode || !secret)
    throw new StartupError(`This database is stamped ${stamp.mode}, so ${mode} mode will not open it.`);
  return { secret, clockOffsetMs: Number(stamp.clockOffsetMs) };
}

export async function requireReady(app: AppContext): Promise<void> {
  const databaseAnswers = await findInstallation(app.db).then(Boolean, () => false);
  if (!databaseAnswers || (app.redis && app.redis.status !== 'ready')) throw notReady();
}

export function getTerms({ settings, clock, delivery }: AppContext, language: Language): Terms {
  const wording = language === 'fr' ? settings.INSURANCE_WORDING_FR : settings.INSURANCE_WORDING_EN;
  return {
    mode: settings.mode,
    now: clock.now().toISOString(),
    phoneSignIn: delivery.sendsSms,
    insurance: settings.INSURER && wording ? { insurer: settings.INSURER, wording } : null,
    taxNumbers: settings.TAX_NUMBERS ?? null,
  };
}
