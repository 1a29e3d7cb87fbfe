// A person's wallet of promos, the current offers, and the credits that loyalty earns.
import { randomBytes } from 'node:crypto';
import type { Promo, Rewards } from '@carpool/domain/contracts/promo-contract';
import * as rules from '@carpool/domain/rules/promo-rules';
import { addMs } from '@carpool/domain/utils/duration';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { countCompletedTrips } from '../dao/booking-dao';
import type { Db } from '../dao/database';
import { deleteUnusedCredits, findLastMilestone, insertPromos, readWallet, type Wallet } from '../dao/promo-dao';
import { toPromo } from './promo-views';

export function listUsablePromos(wallet: Wallet, now: Date): rules.PromoTerms[] {
  return wallet.promos.filter((promo) => !rules.findPersonBar(promo, wallet, now));
}

async function listWallet(app: AppContext, userId: string | null, language: Language): Promise<Promo[]> {
  const now = app.clock.now();
  return listUsablePromos(await readWallet(app.pool, userId, now), now).map((promo) => toPromo(promo, language));
}

export async function listOffers(app: AppContext, userId: string | null, language: Language): Promise<Promo[]> {
  return (await listWallet(app, userId, language)).filter((promo) => promo.kind !== 'loyalty');
}

export async function getRewards(app: AppContext, userId: string, language: Language): Promise<Rewards> {
  const [promos, completedTrips] = await Promise.all([
    listWallet(app, userId, language),
    countCompletedTrips(app.db, userId),
  ]);
  return {
    promos,
    completedTrips,
    tripsToNextCredit: rules.countTripsToNextCredit(completedTrips),
    tripsPerCredit: rules.TRIPS_PER_CREDIT,
    creditCents: rules.CREDIT_CENTS,
  };
}

/**
 * Brings a passenger's credits in line with their trips, under their lock. When a trip stops counting, its credit is
 * taken back unless it is spent, and a spent one is not granted twice.
 */
export async function reviseCredits(db: Db, ownerId: string, at: Date): Promise<void> {
  const earned = rules.countCreditsEarned(await countCompletedTrips(db, ownerId));
  const granted = await findLastMilestone(db, ownerId);
  if (granted > earned) await deleteUnusedCredits(db, ownerId, earned);
  for (let milestone = granted + 1; milestone <= earned; milestone++) {
    const code = `LOYAL-${randomBytes(5).toString('hex').toUpperCase()}`;
    const terms = { amountOffCents: rules.CREDIT_CENTS, maxUses: 1, validUntil: addMs(at, rules.CREDIT_LIFE_MS) };
    await insertPromos(db, [{ code, kind: 'loyalty', ownerId, milestone, createdAt: at, ...terms }]);
  }
}
