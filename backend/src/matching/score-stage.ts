// Stage 4, score: from 0 to 100, by time difference, distance to the meeting points, detour and shared preferences.
import { DAY_MIN } from '../utils/zoned-time';
import { countBits } from './leg-measures';
import type { MeasuredRide } from './limit-stage';
import type { MatchQuery } from './match-query';

const POINTS = { time: 40, pickup: 25, dropoff: 10, detour: 10, prefs: 15 };
const HALF_AT = { timeMin: 60, distanceHm: 100, detourMin: 15 };

/** 1 at no gap and a half at `halfAt`. It never reaches 0, so a nearer ride always ranks above a farther one. */
const fade = (gap: number, halfAt: number): number => halfAt / (halfAt + gap);

/** Positive when the pickup is after the time asked for. */
export function measureTimeDiffMin(ride: MeasuredRide, { wantedMin }: MatchQuery): number | null {
  return wantedMin === null ? null : (ride.pickupLocalMin % DAY_MIN) - wantedMin;
}

export function scoreRide(ride: MeasuredRide, query: MatchQuery): number {
  const { likedPrefs } = query;
  const score =
    POINTS.time * fade(Math.abs(measureTimeDiffMin(ride, query) ?? 0), HALF_AT.timeMin) +
    POINTS.pickup * fade(ride.pickupHm, HALF_AT.distanceHm) +
    POINTS.dropoff * fade(ride.dropoffHm, HALF_AT.distanceHm) +
    POINTS.detour * fade(ride.detourMin, HALF_AT.detourMin) +
    POINTS.prefs * (likedPrefs ? countBits(ride.trip.prefsMask & likedPrefs) / countBits(likedPrefs) : 1);
  return Math.round(score * 100) / 100;
}
