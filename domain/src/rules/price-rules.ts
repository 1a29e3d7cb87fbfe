// What a seat, a leg and a booking cost, and how a trip's costs are shared. All in whole cents; halves round up.

const FEE_PERCENT = 10;
const MIN_FEE_CENTS = 100;
const SUGGESTED_CENTS_PER_KM = 7;
const DOLLAR_CENTS = 100;

/** Whole-number division, so that no fraction of a cent is ever held. */
function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

function divideToDollar(dividendCents: number, divisor: number): number {
  return divideHalfUp(dividendCents, divisor * DOLLAR_CENTS) * DOLLAR_CENTS;
}

const toMetres = (distanceKm: number): number => Math.round(distanceKm * 1000);

export function takePercent(cents: number, percent: number): number {
  return divideHalfUp(cents * percent, 100);
}

export interface Price {
  subtotalCents: number;
  feeCents: number;
  discountCents: number;
  totalCents: number;
}

/** The one sum behind search results, Trip detail, Checkout and receipts. The total is never below the fee. */
export function priceSeats(seatPriceCents: number, seats: number, offeredDiscountCents = 0): Price {
  const subtotalCents = seatPriceCents * seats;
  const feeCents = Math.max(MIN_FEE_CENTS, takePercent(subtotalCents, FEE_PERCENT));
  const discountCents = Math.min(offeredDiscountCents, subtotalCents);
  return { subtotalCents, feeCents, discountCents, totalCents: subtotalCents + feeCents - discountCents };
}

interface PriceRange {
  suggestedCents: number;
  minCents: number;
  maxCents: number;
}

/** The suggested seat price and the range that a driver may choose from. Pass the distance as it is shown. */
export function suggestSeatPrice(distanceKm: number): PriceRange {
  const suggestedCents = Math.max(DOLLAR_CENTS, divideToDollar(toMetres(distanceKm) * SUGGESTED_CENTS_PER_KM, 1000));
  return { suggestedCents, minCents: takePercent(suggestedCents, 50), maxCents: takePercent(suggestedCents, 150) };
}

/**
 * One seat's price for part of the published route, in whole metres. For a passenger who boards in the origin city
 * and leaves in the destination city, pass `routeM` as `riddenM`.
 */
export function priceLeg(seatPriceCents: number, riddenM: number, routeM: number): number {
  if (riddenM >= routeM) return seatPriceCents;
  return Math.min(seatPriceCents, Math.max(DOLLAR_CENTS, divideToDollar(seatPriceCents * riddenM, routeM)));
}

/** The price that Publish starts from: the suggestion plus each person's share of the tolls, within the range. */
export function prefillSeatPrice(range: PriceRange, tollCents: number, seats: number): number {
  return Math.min(range.maxCents, range.suggestedCents + divideToDollar(tollCents, seats + 1));
}

/** The operator's settings behind the estimates. */
export interface CostSettings {
  fuelCentsPerLitre: number;
  litresPer100Km: number;
  /** The most that a car's passengers may pay together, fees included. */
  noProfitCentsPerKm: number;
}

interface SharedTrip {
  distanceKm: number;
  /** Tolls and the car's ferry fare. */
  tollCents: number;
  seats: number;
  seatPriceCents: number;
}

interface CostShare {
  fuelCents: number;
  /** Fuel and tolls. */
  costCents: number;
  /** What the driver earns with every seat taken. */
  fullCarCents: number;
  /** The fuel and tolls that a full car leaves to the driver. */
  driverPaysCents: number;
  /** What a full car brings in beyond fuel and tolls, toward wear, insurance and upkeep. */
  upkeepCents: number;
}

export function estimateCostShare(trip: SharedTrip, settings: CostSettings): CostShare {
  const millilitres = divideHalfUp(toMetres(trip.distanceKm) * Math.round(settings.litresPer100Km * 100), 10_000);
  const fuelCents = divideHalfUp(millilitres * settings.fuelCentsPerLitre, 1000);
  const costCents = fuelCents + trip.tollCents;
  const fullCarCents = trip.seats * trip.seatPriceCents;
  return {
    fuelCents,
    costCents,
    fullCarCents,
    driverPaysCents: Math.max(0, costCents - fullCarCents),
    upkeepCents: Math.max(0, fullCarCents - costCents),
  };
}

interface ProfitWarning {
  limitCents: number;
  /** The highest seat price at which a full car stays within the limit. */
  highestSeatPriceCents: number;
}

/** Null while a full car stays within the no-profit limit. Each passenger is taken to book alone and pay a fee. */
export function checkNoProfit(trip: Omit<SharedTrip, 'tollCents'>, settings: CostSettings): ProfitWarning | null {
  const limitCents = Math.floor((toMetres(trip.distanceKm) * settings.noProfitCentsPerKm) / 1000);
  const eachCents = Math.floor(limitCents / trip.seats);
  const fits = (seatPriceCents: number): boolean => priceSeats(seatPriceCents, 1).totalCents <= eachCents;
  if (fits(trip.seatPriceCents)) return null;
  let highestSeatPriceCents = Math.ceil((eachCents * 100) / (100 + FEE_PERCENT));
  while (highestSeatPriceCents > 0 && !fits(highestSeatPriceCents)) highestSeatPriceCents -= 1;
  return { limitCents, highestSeatPriceCents };
}
