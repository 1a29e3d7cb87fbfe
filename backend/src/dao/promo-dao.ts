// Campaigns, loyalty credits, their uses, and the wallet that they make up for one person.
import { WELCOME_BONUS, type PromoTerms, type Standing } from '@carpool/domain/rules/promo-rules';
import type { Prisma, Promo } from '../generated/client';
import { runPrepared, type Db, type Pool } from './database';

export type PromoRow = Promo & PromoTerms;

export interface Wallet extends Standing {
  /** Current offers, the person's unused credits and the code asked for, whether or not the person can use them. */
  promos: PromoTerms[];
}

const MAX_OFFERS = 100;

/** One person's wallet as JSON. $1 is the user or null, $2 the time, $3 a typed code or null. */
export const WALLET_SQL = `
  WITH person AS (
    SELECT ARRAY(SELECT other.user_id FROM user_marks own JOIN user_marks other USING (hash) WHERE own.user_id = $1) AS ids
  ), offered AS (
    (SELECT * FROM promos WHERE listed AND coalesce(valid_until, 'infinity') > $2 AND coalesce(used_count < max_uses, true)
     ORDER BY created_at DESC LIMIT ${MAX_OFFERS})
    UNION SELECT * FROM promos WHERE owner_id = $1 AND used_count = 0
    UNION SELECT * FROM promos WHERE code = $3 AND coalesce(owner_id = $1, owner_id IS NULL)
  )
  SELECT json_build_object(
    'hasBooked', EXISTS (
      SELECT FROM bookings WHERE passenger_id = ANY (ids)
        AND (status IN ('requested', 'confirmed', 'completed') OR (status = 'cancelled' AND ending = 'late_cancellation'))
    ),
    'usedCodes', ARRAY(
      SELECT code FROM promo_uses
      WHERE user_id = ANY (ids) AND code = ANY (ARRAY(SELECT code FROM offered) || '${WELCOME_BONUS.code}'::text)
    ),
    'promos', ARRAY(
      SELECT json_build_object(
        'code', code, 'kind', kind, 'percentOff', percent_off, 'amountOffCents', amount_off_cents,
        'validUntil', valid_until, 'maxUses', max_uses, 'usedCount', used_count,
        'minSubtotalCents', min_subtotal_cents, 'fromCityId', from_city_id, 'toCityId', to_city_id
      ) FROM offered
    )
  ) AS wallet FROM person`;

const READ_WALLET = { name: 'read-wallet', text: WALLET_SQL };

/** Revives the dates of a wallet that came as JSON, and adds the welcome bonus. */
export function toWallet(json: Wallet): Wallet {
  const promos = json.promos.map((promo) => ({ ...promo, validUntil: promo.validUntil && new Date(promo.validUntil) }));
  return { ...json, promos: [WELCOME_BONUS, ...promos] };
}

export async function readWallet(pool: Pool, userId: string | null, now: Date, code?: string | null): Promise<Wallet> {
  const [row] = await runPrepared<{ wallet: Wallet }>(pool, READ_WALLET, [userId, now, code]);
  return toWallet(row!.wallet);
}

/** Leaves out those whose code or milestone is taken. */
export async function insertPromos(db: Db, data: Prisma.PromoCreateManyInput[]): Promise<PromoRow[]> {
  return (await db.promo.createManyAndReturn({ data, skipDuplicates: true })) as PromoRow[];
}

export async function findCampaign(db: Db, code: string): Promise<PromoRow | null> {
  return (await db.promo.findFirst({ where: { code, ownerId: null } })) as PromoRow | null;
}

export async function findCampaigns(db: Db, limit: number, offset: number): Promise<PromoRow[]> {
  const query = { where: { ownerId: null }, take: limit, skip: offset };
  return (await db.promo.findMany({ ...query, orderBy: [{ createdAt: 'desc' }, { code: 'asc' }] })) as PromoRow[];
}

export async function setPromoEnd(db: Db, code: string, validUntil: Date): Promise<PromoRow> {
  return (await db.promo.update({ where: { code }, data: { validUntil } })) as PromoRow;
}

export async function findLastMilestone(db: Db, ownerId: string): Promise<number> {
  return (await db.promo.aggregate({ where: { ownerId }, _max: { milestone: true } }))._max.milestone ?? 0;
}

export async function deleteUnusedCredits(db: Db, ownerId: string, afterMilestone: number): Promise<void> {
  await db.promo.deleteMany({ where: { ownerId, milestone: { gt: afterMilestone }, usedCount: 0 } });
}

/** Gives a promo back: the one with this code, or the one that this authorisation reserved. */
export async function deletePromoUse(
  db: Db,
  userId: string,
  use: { code: string } | { stepId: string },
): Promise<void> {
  await db.promoUse.deleteMany({ where: { userId, ...use } });
}
