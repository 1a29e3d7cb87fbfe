// How far a town spreads, estimated from its population.

/** Metres of radius for each square root of an inhabitant: for Toronto, 11, 29 and 39 km. */
const SPREAD = { centre: 7, limits: 18, suburbs: 24 };

export function estimateRadiusM(population: number, extent: keyof typeof SPREAD): number {
  return SPREAD[extent] * Math.sqrt(population);
}
