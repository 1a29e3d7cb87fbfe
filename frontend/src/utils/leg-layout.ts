// Where a ride lies along its trip's line: the stretch that it covers, and its crossings among the calls.
import type { LatLng } from '@carpool/domain/contracts/place-contract';
import type { Ride } from '@carpool/domain/contracts/search-contract';
import type { Trip } from '@carpool/domain/contracts/trip-contract';
import { geoDistance } from 'd3-geo';
import type { Call } from './itinerary';
import { decodeRoute } from './map-drawing';

export type Crossing = Ride['ferries'][number] & { kind: 'ferry' };

export interface LegLayout {
  /** The positions that a map of the ride must hold. */
  stretch: LatLng[];
  /** The calls, with the ride's crossings among them, in driving order. */
  steps: (Call | Crossing)[];
}

/** The index of the line's point nearest to each position. It never looks back, since a route can use a road twice. */
function locateInOrder(line: readonly LatLng[], positions: readonly LatLng[]): number[] {
  let reached = 0;
  return positions.map(({ lat, lng }) => {
    const gaps = line.slice(reached).map((point) => geoDistance([lng, lat], [point.lng, point.lat]));
    reached += gaps.indexOf(gaps.reduce((least, gap) => Math.min(least, gap)));
    return reached;
  });
}

/** `calls` are those of `listCalls`. With no ride, the leg is the whole trip. */
export function layOutLeg(trip: Trip, calls: readonly Call[], ride?: Ride): LegLayout {
  const line = decodeRoute(trip.polyline);
  const callPoints = locateInOrder(
    line,
    calls.map(({ place }) => place),
  );
  const first = calls.findIndex(({ kind }) => kind === 'origin');
  const last = calls.findIndex(({ kind }) => kind === 'destination');
  const [startPoint = 0, endPoint = 0] = [callPoints[first], callPoints[last]];

  // A crossing is placed by where it lands: on a way back, it sets off from a point that the line has passed before.
  const landings = locateInOrder(
    line,
    trip.ferries.flatMap(({ polyline }) => decodeRoute(polyline).slice(-1)),
  );
  const ahead = trip.ferries
    .map(({ name }, index) => ({ name, point: landings[index] ?? 0 }))
    .filter(({ point }) => point > startPoint);
  // The server says which ferries are ridden. The line only places them, and always between the ride's two ends.
  const crossings = (ride ?? trip).ferries.map((ferry, index) => {
    const point = ahead.slice(index).find(({ name }) => name === ferry.name)?.point ?? startPoint;
    const before = callPoints.findIndex((callPoint, call) => call === last || (call > first && callPoint >= point));
    return { ...ferry, kind: 'ferry' as const, before };
  });

  return {
    stretch: [...calls.slice(first, last + 1).map(({ place }) => place), ...line.slice(startPoint + 1, endPoint)],
    steps: calls.flatMap((call, index) => [...crossings.filter(({ before }) => before === index), call]),
  };
}
