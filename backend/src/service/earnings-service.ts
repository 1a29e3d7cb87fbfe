// What a driver has earned and been paid. Balances come from the ledger's totals.
import type { ReplyOf } from '@carpool/domain/contracts/contract';
import type * as contracts from '@carpool/domain/contracts/earnings-contract';
import { DECLINE_WORDING } from '@carpool/domain/refusals/payment-refusals';
import { toDriverBalance } from '@carpool/domain/rules/ledger-rules';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { findPayoutPage, findTripEarningPage } from '../dao/earnings-dao';
import { findMonthTotals, type MonthTotal } from '../dao/ledger-dao';
import type { Paging } from '../dao/paging';
import { findUser } from '../dao/user-dao';
import { requirePlace, toPlace } from '../geo/place-catalogue';
import { toZonedIso } from '../utils/zoned-time';
import { sumTotals, toMonth } from './ledger-service';

const FIRST_PAGE = { limit: 20 };
const CHART_MONTHS = 12;

export async function listPayouts(
  app: AppContext,
  driverId: string,
  page: Paging,
  language: Language,
): Promise<ReplyOf<typeof contracts.listPayoutsContract>> {
  const { rows, nextCursor } = await findPayoutPage(app.db, driverId, page);
  const payouts = rows.map(({ createdAt, failure, ...payout }) => ({
    ...payout,
    at: createdAt.toISOString(),
    reason: failure && DECLINE_WORDING[failure][language],
  }));
  return { payouts, nextCursor };
}

export async function listTripEarnings(
  app: AppContext,
  driverId: string,
  page: Paging,
  language: Language,
): Promise<ReplyOf<typeof contracts.listTripEarningsContract>> {
  const { rows, nextCursor } = await findTripEarningPage(app.db, driverId, page);
  const trips = rows.map(({ originId, destId, departAt, dueAt, ...earning }) => {
    const origin = requirePlace(originId);
    return {
      ...earning,
      originPlace: toPlace(origin, language),
      destPlace: toPlace(requirePlace(destId), language),
      departAt: toZonedIso(departAt, origin.timeZone),
      dueAt: dueAt && toZonedIso(dueAt, origin.timeZone),
    };
  });
  return { trips, nextCursor };
}

function listChartMonths(now: Date): string[] {
  return Array.from({ length: CHART_MONTHS }, (_month, index) =>
    toMonth(new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + index + 1 - CHART_MONTHS)).toISOString()),
  );
}

/** A payout only moves money between a driver's own accounts, so it adds nothing to its month. */
function sumEarnedCents(totals: MonthTotal[], month: string): number {
  const { balanceCents, paidCents } = toDriverBalance(sumTotals(totals.filter((total) => total.month === month)));
  return balanceCents + paidCents;
}

export async function getEarnings(app: AppContext, driverId: string, language: Language): Promise<contracts.Earnings> {
  const months = listChartMonths(app.clock.now());
  const [totals, driver, payouts, trips] = await Promise.all([
    findMonthTotals(app.db, driverId, months[0]),
    findUser(app.db, driverId),
    listPayouts(app, driverId, FIRST_PAGE, language),
    listTripEarnings(app, driverId, FIRST_PAGE, language),
  ]);
  return {
    ...toDriverBalance(sumTotals(totals)),
    hasPayoutAccount: Boolean(driver?.payoutAccountId),
    months: months.map((month) => ({ month, earnedCents: sumEarnedCents(totals, month) })),
    payouts: payouts.payouts,
    nextPayoutsCursor: payouts.nextCursor,
    trips: trips.trips,
    nextTripsCursor: trips.nextCursor,
  };
}
