// Campaigns, as support creates, lists and ends them. A change takes `db`, to share an audit entry's transaction.
import type { Listed, ListPaging } from '@carpool/domain/contracts/console-record-contract';
import type { Campaign, PromoDraft } from '@carpool/domain/contracts/promo-contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { alreadyDone } from '@carpool/domain/refusals/console-refusals';
import { promoCodeTaken } from '@carpool/domain/refusals/payment-refusals';
import { WELCOME_BONUS, hasEnded } from '@carpool/domain/rules/promo-rules';
import { MINUTE_MS, addMs } from '@carpool/domain/utils/duration';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import type { Db } from '../dao/database';
import { findCampaign, findCampaigns, insertPromos, setPromoEnd, type PromoRow } from '../dao/promo-dao';
import { requirePlace } from '../geo/place-catalogue';
import { toInstant } from '../utils/zoned-time';
import { toListed } from './console-views';
import { PROMO_ZONE, toPromo } from './promo-views';

function toCampaign(app: AppContext, row: PromoRow, language: Language): Campaign {
  return {
    ...toPromo(row, language),
    listed: row.listed,
    usedCount: row.usedCount,
    ended: hasEnded(row, app.clock.now()),
  };
}

function toEnd(dayOrInstant: string): Date {
  if (dayOrInstant.includes('T')) return new Date(dayOrInstant);
  return addMs(toInstant(dayOrInstant, '23:59', PROMO_ZONE).instant, MINUTE_MS - 1);
}

/** Undefined when the code is taken. */
export async function addCampaign(app: AppContext, db: Db, draft: PromoDraft): Promise<PromoRow | undefined> {
  const { originId, destId, validUntil, ...terms } = draft;
  const row = {
    ...terms,
    fromCityId: originId && requirePlace(originId, 'originId').cityId,
    toCityId: destId && requirePlace(destId, 'destId').cityId,
    validUntil: validUntil && toEnd(validUntil),
    createdAt: app.clock.now(),
  };
  return draft.code === WELCOME_BONUS.code ? undefined : (await insertPromos(db, [row]))[0];
}

export async function createCampaign(
  app: AppContext,
  db: Db,
  draft: PromoDraft,
  language: Language,
): Promise<Campaign> {
  const row = await addCampaign(app, db, draft);
  if (!row) throw promoCodeTaken();
  return toCampaign(app, row, language);
}

/** Bookings that already have the discount keep it. */
export async function endCampaign(app: AppContext, db: Db, code: string, language: Language): Promise<Campaign> {
  const row = await findCampaign(db, code);
  if (!row) throw notFound();
  const now = app.clock.now();
  if (hasEnded(row, now)) throw alreadyDone();
  return toCampaign(app, await setPromoEnd(db, code, now), language);
}

export async function listCampaigns(
  app: AppContext,
  paging: ListPaging,
  language: Language,
): Promise<Listed<Campaign>> {
  return toListed(await findCampaigns(app.db, paging), (row) => toCampaign(app, row, language));
}
