// A promo as the API shows it.
import type { Promo } from '@carpool/domain/contracts/promo-contract';
import { explainPromoBar } from '@carpool/domain/refusals/payment-refusals';
import type { PromoBar, PromoTerms } from '@carpool/domain/rules/promo-rules';
import type { Language, Text } from '@carpool/domain/utils/text';
import type { GeoPlace } from '../geo/geo-types';
import { requirePlace, toPlace } from '../geo/place-catalogue';
import { toZonedIso } from '../utils/zoned-time';

/** Where a day ends last in Canada. Promos end on this clock, so that their last day is whole everywhere. */
export const PROMO_ZONE = 'America/Vancouver';

function findRoute({ fromCityId, toCityId }: PromoTerms): { from: GeoPlace; to: GeoPlace } | undefined {
  return fromCityId && toCityId ? { from: requirePlace(fromCityId), to: requirePlace(toCityId) } : undefined;
}

export function toPromo(promo: PromoTerms, language: Language): Promo {
  const { code, kind, percentOff, amountOffCents, validUntil, maxUses, minSubtotalCents } = promo;
  const route = findRoute(promo);
  return {
    code,
    kind,
    percentOff,
    amountOffCents,
    validUntil: validUntil && toZonedIso(validUntil, PROMO_ZONE),
    maxUses,
    minSubtotalCents,
    route: route ? { from: toPlace(route.from, language), to: toPlace(route.to, language) } : null,
  };
}

export function explainBar(promo: PromoTerms, bar: PromoBar): Text {
  const route = findRoute(promo);
  return explainPromoBar(bar, { ...promo, route: route && { from: route.from.label, to: route.to.label } });
}
