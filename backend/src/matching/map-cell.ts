// A coarse grid over the country, about 45 by 40 km a cell, under which the index files routes.
import type { LatLng } from '@carpool/domain/contracts/place-contract';

const CELL_LAT = 0.4;
const CELL_LNG = 0.5;
const COLUMNS = 360 / CELL_LNG;

export function toCell({ lat, lng }: LatLng): number {
  return Math.floor(lat / CELL_LAT) * COLUMNS + Math.floor((lng + 180) / CELL_LNG);
}
