// Prices a choice of seats, with the promo that the passenger asked for or the one that saves most.
import type { PromoChoice, Quote, SeatChoice } from '@carpool/domain/contracts/checkout-contract';
import { noSuchSeat } from '@carpool/domain/refusals/booking-refusals';
import { promoInvalid, promoUnknown } from '@carpool/domain/refusals/payment-refusals';
import { findFreeCancellationEnd } from '@carpool/domain/rules/cancellation-rules';
import { estimateCostShare, priceSeats, type CostSettings, type Price } from '@carpool/domain/rules/price-rules';
import * as promos from '@carpool/domain/rules/promo-rules';
import type { Language } from '@carpool/domain/utils/text';
import type { AppContext } from '../config/context';
import { readWallet, type Wallet } from '../dao/promo-dao';
import type { Leg } from '../matching/trip-leg';
import { toZonedIso } from '../utils/zoned-time';
import { toStops } from './booking-views';
import { resolveLeg } from './leg-service';
import { explainBar, toPromo } from './promo-views';
import { listUsablePromos } from './reward-service';

export const toPromoChoice = (typed: PromoChoice): PromoChoice => (typed === '' ? null : typed);

export function getCostSettings({ settings }: AppContext): CostSettings {
  return {
    fuelCentsPerLitre: settings.FUEL_CENTS_PER_LITRE,
    litresPer100Km: settings.FUEL_LITRES_PER_100_KM,
    noProfitCentsPerKm: settings.NO_PROFIT_CENTS_PER_KM,
  };
}

export async function resolveSeats(app: AppContext, choice: SeatChoice): Promise<Leg> {
  const leg = await resolveLeg(app, choice);
  if (choice.seatNumbers.some((seat) => seat > leg.seatsTotal)) throw noSuchSeat(leg.seatsTotal);
  return leg;
}

function toRide({ seatPriceCents, pickup, dropoff }: Leg, seats: number): promos.PromoRide {
  const { subtotalCents } = priceSeats(seatPriceCents, seats);
  return { subtotalCents, fromCityId: pickup.place.cityId, toCityId: dropoff.place.cityId };
}

function choosePromo(
  wallet: Wallet,
  choice: string | undefined,
  ride: promos.PromoRide,
  now: Date,
): promos.PromoTerms | undefined {
  if (choice === undefined) {
    return promos
      .rankPromos(listUsablePromos(wallet, now), ride)
      .find((promo) => promos.findSavingCents(promo, ride) > 0);
  }
  const promo = wallet.promos.find(({ code }) => code === choice);
  if (!promo) throw promoUnknown();
  const bar = promos.findPersonBar(promo, wallet, now) ?? promos.findRideBar(promo, ride);
  if (bar) throw promoInvalid(explainBar(promo, bar));
  return promo;
}

export type PricedSeats = Price & { promoCode: string | null };

/** The wallet is needed unless the choice is null. */
export function priceChoice(
  leg: Leg,
  seats: number,
  wallet: Wallet | null,
  choice: PromoChoice,
  now: Date,
): PricedSeats {
  const ride = toRide(leg, seats);
  const promo = wallet && choice !== null ? choosePromo(wallet, choice, ride, now) : undefined;
  const price = priceSeats(leg.seatPriceCents, seats, promo && promos.findSavingCents(promo, ride));
  return { ...price, promoCode: promo?.code ?? null };
}

function listOptions(wallet: Wallet, ride: promos.PromoRide, now: Date, language: Language): Quote['promos'] {
  return promos.rankPromos(listUsablePromos(wallet, now), ride).map((promo) => {
    const bar = promos.findRideBar(promo, ride);
    const reason = bar && explainBar(promo, bar)[language];
    return { ...toPromo(promo, language), discountCents: promos.findSavingCents(promo, ride), reason };
  });
}

export async function getQuote(
  app: AppContext,
  userId: string,
  request: SeatChoice & { promoCode?: string | null },
  language: Language,
): Promise<Quote> {
  const choice = toPromoChoice(request.promoCode);
  const leg = await resolveSeats(app, request);
  const { pickup, dropoff, seatPriceCents, distanceKm, tollCents } = leg;
  const seats = request.seatNumbers.length;
  const now = app.clock.now();
  const wallet = await readWallet(app.pool, userId, now, choice);
  const { fuelCents } = estimateCostShare({ ...leg, seats }, getCostSettings(app));
  return {
    ...priceChoice(leg, seats, wallet, choice, now),
    ...toStops(pickup, dropoff, language),
    seatPriceCents,
    promos: listOptions(wallet, toRide(leg, seats), now, language),
    covers: { distanceKm, fuelCents, tollCents },
    freeCancellationUntil: toZonedIso(findFreeCancellationEnd(leg.departAt), pickup.place.timeZone),
  };
}
