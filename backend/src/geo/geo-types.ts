// Places and routes as the server holds them, with their names in both languages.
import type { Place } from '@carpool/domain/contracts/place-contract';
import type { Text } from '@carpool/domain/utils/text';

export interface GeoPlace extends Omit<Place, 'label'> {
  label: Text;
  /** Its position in `PLACES`, and its node in the road graph; -1 for a position. Never store it: rebuilds change it. */
  index: number;
  /** The id of the city that it is, or belongs to. */
  cityId: string;
  /** 0 for meeting points, positions and the smallest villages. */
  population: number;
}

interface Waypoint {
  placeId: string;
  /** Whole metres and minutes from the start. */
  atM: number;
  atMin: number;
}

export interface Crossing {
  name: Text;
  fromM: number;
  toM: number;
  durationMin: number;
  perPersonCents: number;
  polyline: string;
}

export interface Charge {
  name: Text;
  kind: 'road' | 'ferry';
  cents: number;
}

/** Plain JSON that refers to nothing in the road graph, so a stored route outlives a rebuild of the data. */
export interface Route {
  via: string;
  polyline: string;
  distanceM: number;
  durationMin: number;
  /** Origin, stops and destination. */
  waypoints: Waypoint[];
  /** Metres and minutes from the start, wherever the speed changes. */
  timings: [atM: number, atMin: number][];
  ferries: Crossing[];
  tolls: Charge[];
}

/** Where a route can pick up or drop off: its waypoints and the meeting points near it. Parallel arrays, by `atM`. */
export interface PointsAlong {
  /** Indexes into `PLACES`. */
  places: Uint16Array;
  /** Metres along the route as published. */
  atM: Uint32Array;
  /** Minutes from the start to the point itself, with no other detour. */
  atMin: Uint16Array;
  /** Extra driving minutes: 0 for the route's own waypoints, and for nothing else. */
  detourMin: Uint8Array;
  /** The spot on the route nearest by road, for `measureToTurnOffKm`. */
  turnOffs: Uint16Array;
}

/** A place that a passenger can get to from the one they asked for. */
export interface NearbyPlace {
  place: GeoPlace;
  /** To one decimal. */
  roadKm: number;
}

export interface RouteFix {
  /** The distance from the route. */
  offM: number;
  /** The nearest point on it. */
  atM: number;
  atMin: number;
}
