// Reads Natural Earth's shapefiles.
import { join } from 'node:path';
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import { read } from 'shapefile';

export interface Shape {
  properties: Record<string, string | null>;
  /** Its lines; or for each of its polygons, the outline and then the holes. */
  parts: LatLng[][][];
}

type Line = [lng: number, lat: number][];

const measureDepth = (value: unknown): number => (Array.isArray(value) ? 1 + measureDepth(value[0]) : 0);

function toParts(coordinates: unknown[]): Line[][] {
  return measureDepth(coordinates) === 4 ? (coordinates as Line[][]) : toParts([coordinates]);
}

export async function readShapes(folder: string, name: string): Promise<Shape[]> {
  const { features } = await read(join(folder, `${name}.shp`));
  return features.map(({ properties, geometry }) => ({
    properties,
    parts: geometry
      ? toParts(geometry.coordinates).map((lines) => lines.map((line) => line.map(([lng, lat]) => ({ lat, lng }))))
      : [],
  }));
}
