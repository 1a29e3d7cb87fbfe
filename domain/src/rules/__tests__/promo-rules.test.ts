import {
  WELCOME_BONUS,
  findPersonBar,
  findRideBar,
  findSavingCents,
  rankPromos,
  type PromoTerms,
} from '../promo-rules';
import { hour } from './booking-facts';

const ride = { subtotalCents: 4000, fromCityId: 'montreal-qc', toCityId: 'quebec-qc' };
const newcomer = { hasBooked: false, usedCodes: [] };
const amountOff = (code: string, cents: number, changes: Partial<PromoTerms> = {}): PromoTerms => ({
  ...WELCOME_BONUS,
  code,
  kind: 'campaign',
  percentOff: null,
  amountOffCents: cents,
  ...changes,
});

it('takes a percentage of the subtotal, halves up, and never more than the subtotal', () => {
  expect(findSavingCents(WELCOME_BONUS, ride)).toBe(800);
  expect(findSavingCents({ ...WELCOME_BONUS, percentOff: 15 }, { ...ride, subtotalCents: 2050 })).toBe(308);
  expect(findSavingCents(amountOff('BIG', 9000), ride)).toBe(4000);
});

it('ranks by saving, then by which ends first', () => {
  const promos = [
    amountOff('FAR', 2000, { fromCityId: 'calgary-ab', toCityId: 'edmonton-ab' }),
    amountOff('SMALL', 500),
    WELCOME_BONUS,
    amountOff('ZSOON', 800, { validUntil: hour(1) }),
  ];
  expect(rankPromos(promos, ride).map((promo) => promo.code)).toEqual(['ZSOON', 'WELCOME', 'SMALL', 'FAR']);
});

it('names what bars a promo', () => {
  const promo = amountOff('CODE', 500, { maxUses: 3, validUntil: hour(1), minSubtotalCents: 4000 });
  expect(findPersonBar(promo, newcomer, hour(0))).toBeNull();
  expect(findPersonBar(promo, newcomer, hour(1))).toBe('ended');
  expect(findPersonBar({ ...promo, usedCount: 3 }, newcomer, hour(0))).toBe('used_up');
  expect(findPersonBar(promo, { hasBooked: true, usedCodes: ['CODE'] }, hour(0))).toBe('used');
  expect(findPersonBar(WELCOME_BONUS, { hasBooked: true, usedCodes: [] }, hour(0))).toBe('not_first');
  expect(findRideBar(promo, ride)).toBeNull();
  expect(findRideBar(promo, { ...ride, subtotalCents: 3999 })).toBe('below_minimum');
  expect(findRideBar({ ...promo, fromCityId: 'quebec-qc', toCityId: 'montreal-qc' }, ride)).toBe('other_route');
});
