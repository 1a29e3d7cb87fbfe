// The editable files in backend/data/geo/inputs that only the build reads.
import { readFileSync } from 'node:fs';
import { locateGeoFile, type Name, type Pair } from '../../src/geo/geo-files';
import type { Box } from '../../src/geo/geometry';

export type RoadType = 'Freeway' | 'Divided' | 'Primary' | 'Secondary' | 'Other Paved' | 'Unpaved';

export interface TownChange {
  name?: string;
  fr?: string;
  at?: Pair;
  population?: number;
  aliases?: string[];
  /** The city that it is a neighbourhood of; null for a town in its own right. */
  partOf?: string | null;
}

interface InputFiles {
  speeds: {
    byType: Record<string, Partial<Record<RoadType, number>>> & { default: Record<RoadType, number> };
    byHighway: { highways: string[]; box?: Box; kmh: number }[];
  };
  'added-roads': {
    why: string;
    province: string;
    highway: string;
    type: RoadType;
    /** The source's own line for this highway is left out inside this box. */
    replaces?: Box;
    path: Pair[];
  }[];
  'place-corrections': {
    remove: string[];
    change: Record<string, TownChange>;
    add: { name: string; province: string; at: Pair; population: number; partOf?: string }[];
    /** Towns near a road that they can't drive to. */
    roadless: string[];
  };
  'meeting-places': { city: string; name: Name; at: Pair; aliases?: string[] }[];
  'trunk-highways': string[];
}

export function readInput<File extends keyof InputFiles>(name: File): InputFiles[File] {
  return JSON.parse(readFileSync(locateGeoFile(`inputs/${name}`), 'utf8')) as InputFiles[File];
}
