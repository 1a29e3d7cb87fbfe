// Refunds, earnings and campaigns at an agent's request, each with its audit entry.
import type * as contracts from '@carpool/domain/contracts/console-record-contract';
import type { InputOf } from '@carpool/domain/contracts/contract';
import type { Campaign, PromoDraft } from '@carpool/domain/contracts/promo-contract';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import { endsInThePast } from '@carpool/domain/refusals/console-refusals';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { findBooking, type BookingRow } from '../dao/booking-dao';
import { inTransaction, lockKey } from '../dao/database';
import { audit, requireImpartial } from './audit-service';
import { createCampaign, endCampaign } from './campaign-service';
import { decideEarning, refundByAgent } from './support-money-service';

const EARNING_ACTIONS = { hold: 'earning_held', release: 'earning_released', withhold: 'earning_withheld' } as const;

async function requireOthersBooking(app: AppContext, agentId: string, id: string): Promise<BookingRow> {
  const booking = await findBooking(app.db, id);
  if (!booking) throw notFound();
  requireImpartial(agentId, booking.passengerId, booking.driverId);
  return booking;
}

export async function refundBooking(
  app: AppContext,
  agentId: string,
  { id, amountCents, reason }: InputOf<typeof contracts.refundBookingContract>,
): Promise<void> {
  const { passengerId } = await requireOthersBooking(app, agentId, id);
  await refundByAgent(app, id, amountCents, (db) =>
    audit(app, db, { agentId, action: 'refunded', userId: passengerId, bookingId: id, amountCents, reason }),
  );
}

export async function ruleOnEarning(
  app: AppContext,
  agentId: string,
  { id, decision, reason }: InputOf<typeof contracts.decideEarningContract>,
): Promise<void> {
  const { driverId, earningCents } = await requireOthersBooking(app, agentId, id);
  const entry = { agentId, userId: driverId, bookingId: id, amountCents: earningCents, reason };
  await decideEarning(app, id, decision, (db) => audit(app, db, { ...entry, action: EARNING_ACTIONS[decision] }));
}

export function launchCampaign(
  app: AppContext,
  agentId: string,
  draft: PromoDraft,
  language: Language,
): Promise<Campaign> {
  return inTransaction(app, async ({ db }) => {
    const campaign = await createCampaign(app, db, { ...draft, kind: 'campaign' }, language);
    if (campaign.ended) throw endsInThePast();
    await audit(app, db, { agentId, action: 'campaign_created', promoCode: campaign.code });
    return campaign;
  });
}

export function stopCampaign(app: AppContext, agentId: string, code: string, language: Language): Promise<Campaign> {
  return inTransaction(app, async ({ db }) => {
    await lockKey(db, `campaign:${code}`);
    const campaign = await endCampaign(app, db, code, language);
    await audit(app, db, { agentId, action: 'campaign_ended', promoCode: code });
    return campaign;
  });
}
