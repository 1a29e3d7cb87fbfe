import fc from 'fast-check';
import {
  checkNoProfit,
  estimateCostShare,
  prefillSeatPrice,
  priceLeg,
  priceSeats,
  suggestSeatPrice,
} from '../price-rules';

const SEEDED = { seed: 2027, numRuns: 2000 };
const settings = { fuelCentsPerLitre: 155, litresPer100Km: 8.5, noProfitCentsPerKm: 54 };
const seatPrice = fc.integer({ min: 50, max: 80_000 });
const seats = fc.integer({ min: 1, max: 7 });

describe('the price of seats', () => {
  test.each([
    [2000, 2, 0, 400, 4400],
    [2000, 2, 800, 400, 3600],
    [500, 1, 0, 100, 600],
    [1005, 1, 0, 101, 1106],
    [1004, 1, 0, 100, 1104],
    [300, 1, 500, 100, 100],
  ])('%i¢ × %i less %i¢ has a fee of %i¢ and a total of %i¢', (price, count, discount, feeCents, totalCents) => {
    expect(priceSeats(price, count, discount)).toMatchObject({ feeCents, totalCents });
  });

  it('adds up in whole cents and never falls below the fee', () => {
    fc.assert(
      fc.property(seatPrice, seats, fc.nat(700_000), (price, count, discount) => {
        const { subtotalCents, feeCents, discountCents, totalCents } = priceSeats(price, count, discount);
        expect(BigInt(feeCents)).toBe(subtotalCents < 1000 ? 100n : (BigInt(subtotalCents) + 5n) / 10n);
        expect(totalCents).toBe(subtotalCents + feeCents - discountCents);
        expect(totalCents).toBeGreaterThanOrEqual(feeCents);
      }),
      SEEDED,
    );
  });
});

describe('the suggested price', () => {
  test.each([
    [252, 1800, 900, 2700],
    [250, 1800, 900, 2700],
    [249.9, 1700, 850, 2550],
    [3, 100, 50, 150],
  ])('for %d km is %i¢, from %i¢ to %i¢', (km, suggestedCents, minCents, maxCents) => {
    expect(suggestSeatPrice(km)).toEqual({ suggestedCents, minCents, maxCents });
  });

  it('is prefilled with a share of the tolls that counts the driver, within the range', () => {
    const range = suggestSeatPrice(252);
    expect(prefillSeatPrice(range, 0, 3)).toBe(1800);
    expect(prefillSeatPrice(range, 2000, 3)).toBe(2300);
    expect(prefillSeatPrice(range, 20_000, 3)).toBe(2700);
  });
});

describe('the price of a leg', () => {
  test.each([
    [3800, 287_000, 2000],
    [3800, 1000, 100],
    [2040, 541_000, 2040],
    [2060, 540_000, 2060],
    [50, 100_000, 50],
  ])('at %i¢ for 541 km, %i m cost %i¢', (price, riddenM, cents) => {
    expect(priceLeg(price, riddenM, 541_000)).toBe(cents);
  });

  it('never costs less for a longer ride, or more than the whole route', () => {
    const metres = fc.integer({ min: 1, max: 7_000_000 });
    fc.assert(
      fc.property(seatPrice, metres, metres, (price, a, b) => {
        const longer = priceLeg(price, Math.max(a, b), 7_000_000);
        expect(priceLeg(price, Math.min(a, b), 7_000_000)).toBeLessThanOrEqual(longer);
        expect(longer).toBeLessThanOrEqual(price);
      }),
      SEEDED,
    );
  });
});

describe('cost sharing', () => {
  it('shows what a full car leaves to the driver', () => {
    const trip = { distanceKm: 252, tollCents: 400, seats: 2, seatPriceCents: 1500 };
    expect(estimateCostShare(trip, settings)).toEqual({
      fuelCents: 3320,
      costCents: 3720,
      fullCarCents: 3000,
      driverPaysCents: 720,
      upkeepCents: 0,
    });
    expect(estimateCostShare({ ...trip, seats: 3 }, settings)).toMatchObject({ driverPaysCents: 0, upkeepCents: 780 });
  });

  it('warns of the no-profit limit from five seats at the top of the range', () => {
    const trip = { distanceKm: 252, seatPriceCents: 2700 };
    expect(checkNoProfit({ ...trip, seats: 4 }, settings)).toBeNull();
    expect(checkNoProfit({ ...trip, seats: 5 }, settings)).toEqual({ limitCents: 13_608, highestSeatPriceCents: 2474 });
  });

  it('gives the very highest price that stays within the limit', () => {
    fc.assert(
      fc.property(fc.integer({ min: 20, max: 6000 }), seats, (distanceKm, count) => {
        const check = (seatPriceCents: number) => checkNoProfit({ distanceKm, seats: count, seatPriceCents }, settings);
        const highest = check(1_000_000)!.highestSeatPriceCents;
        expect(check(highest)).toBeNull();
        expect(check(highest + 1)).not.toBeNull();
      }),
      SEEDED,
    );
  });
});
