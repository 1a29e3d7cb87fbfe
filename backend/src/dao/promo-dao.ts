// Campaigns, loyalty credits, their uses, and the wallet that they make up for one person.
import type { ListPaging } from '@carpool/domain/contracts/console-record-contract';
import { WELCOME_BONUS, type PromoTerms, type Standing } from '@carpool/domain/rules/promo-rules';
import type { Prisma, Promo } from '../generated/client';
import { runPrepared, type Db, type Pool } from './database';
import { readByOffset, type Page } from './paging';

export type PromoRow = Promo & PromoTerms;

export interface Wallet extends Standing {
  /** Current offers, the person's unused credits and the code asked for, whether or not the person can use them. */
  promos: PromoTerms[];
}

const READ_WALLET = { name: 'read-wallet', text: 'SELECT read_wallet($1, $2, $3, $4) AS wallet' };

/** Revives the dates of a wallet that came as JSON, and adds the welcome bonus. */
export function toWallet(json: Wallet): Wallet {
  const promos = json.promos.map((promo) => ({ ...promo, validUntil: promo.validUntil && new Date(promo.validUntil) }));
  return { ...json, promos: [WELCOME_BONUS, ...promos] };
}

export async function readWallet(pool: Pool, userId: string | null, now: Date, code?: string | null): Promise<Wallet> {
  const [row] = await runPrepared<{ wallet: Wallet }>(pool, READ_WALLET, [userId, now, code, WELCOME_BONUS.code]);
  return toWallet(row!.wallet);
}

/** Leaves out those whose code or milestone is taken. */
export async function insertPromos(db: Db, data: Prisma.PromoCreateManyInput[]): Promise<PromoRow[]> {
  return (await db.promo.createManyAndReturn({ data, skipDuplicates: true })) as PromoRow[];
}

export async function findCampaign(db: Db, code: string): Promise<PromoRow | null> {
  return (await db.promo.findFirst({ where: { code, ownerId: null } })) as PromoRow | null;
}

/** Newest first. */
export function findCampaigns(db: Db, paging: ListPaging): Promise<Page<PromoRow>> {
  const query = { where: { ownerId: null }, orderBy: [{ createdAt: 'desc' as const }, { code: 'asc' as const }] };
  return readByOffset(paging, (range) => db.promo.findMany({ ...query, ...range }) as Promise<PromoRow[]>);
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
