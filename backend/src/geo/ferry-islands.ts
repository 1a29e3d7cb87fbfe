// The islands that only a ferry reaches, and that lie near enough to other land to be mistaken for it.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { readGeoFile } from './geo-files';
import { isInRing, toLatLng } from './geometry';

const ISLANDS = readGeoFile('inputs/ferry-islands').map(({ name, outline }) => ({ name, ring: outline.map(toLatLng) }));

/** The name of the island that a position is on. */
export const findIsland = (position: LatLng): string | undefined =>
  ISLANDS.find(({ ring }) => isInRing(position, ring))?.name;
