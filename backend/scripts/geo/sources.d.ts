// The parts of this folder's own packages that the build uses, so that it type-checks without installing them.
declare module 'geo-tz/all' {
  export function find(lat: number, lng: number): string[];
}

declare module 'shapefile' {
  export function read(path: string): Promise<{
    features: { properties: Record<string, string | null>; geometry: { coordinates: unknown[] } | null }[];
  }>;
}
