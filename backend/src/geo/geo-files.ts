// The shapes of the files in backend/data/geo that both the build script and the server read.
import { readFileSync } from 'node:fs';
import type { BaseMap, Place } from '@carpool/domain/contracts/place-contract';
import type { Text } from '@carpool/domain/utils/text';
import { assetPath } from '../config/paths';

/** Latitude, then longitude. */
export type Pair = [number, number];
/** A plain string serves both languages. */
export type Name = string | Text;

export interface TollRecord {
  id: string;
  name: Name;
  carCents: number;
  centsPerKm?: number;
  /** Charged only when heading towards this point. */
  towards?: Pair;
  /** The toll covers this highway, or with `gate`, the one spot on it. */
  highway?: string;
  gate?: Pair;
}

export interface FerryRecord extends TollRecord {
  checkInMin: number;
  crossingMin: number;
  perPersonCents: number;
  path: Pair[];
}

export interface PlaceRecord extends Omit<Place, 'label' | 'city'> {
  /** The place's own name, without its city or province. */
  name: Name;
  /** Absent for a city. */
  cityId?: string;
  population?: number;
  aliases?: string[];
  /** A meeting point whose name is that of its road. */
  isRoadside?: boolean;
  /** The straight distance to the road network, where that is large. */
  offRoadM?: number;
}

/** A two-way road between nodes. The first nodes are the places, in order. `charge` names a toll or a ferry. */
export type EdgeRecord = [
  from: number,
  to: number,
  metres: number,
  minutes: number,
  highway: string,
  charge: string,
  polyline: string,
];

export interface GeoFiles {
  'inputs/ferries': FerryRecord[];
  'inputs/ferry-islands': { name: string; outline: Pair[] }[];
  'inputs/tolls': TollRecord[];
  'built/places': PlaceRecord[];
  'built/roads': { nodes: string; edges: EdgeRecord[] };
  'built/base-map': Omit<BaseMap, 'towns'>;
}

export const locateGeoFile = (name: string): string => assetPath(`backend/data/geo/${name}.json`);

export function readGeoFile<File extends keyof GeoFiles>(name: File): GeoFiles[File] {
  return JSON.parse(readFileSync(locateGeoFile(name), 'utf8')) as GeoFiles[File];
}

/** The town that a meeting point was made for. Where that is a neighbourhood, it is not the point's `cityId`. */
export const toTownId = ({ placeId }: PlaceRecord): string => placeId.split('.')[0]!;

export const toText = (name: Name): Text => (typeof name === 'string' ? { en: name, fr: name } : name);
