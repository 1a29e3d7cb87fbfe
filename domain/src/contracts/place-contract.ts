// Towns, neighbourhoods and meeting points, the roads between them, and the base map of web pages.
import * as z from 'zod';
import { because } from '../utils/validation';
import { defineContract } from './contract';
import { latField, lineField, lngField, queryList, queryNumber } from './fields';

/** The stops that a driver may list between a trip's two ends. */
export const MAX_STOPS = 5;

export const placeIdField = lineField(100).min(1);
/** The `via` of one of the choices that /directions gave. */
export const viaField = lineField(40).min(1);

export interface LatLng {
  lat: number;
  lng: number;
}

/** The place id of a position, to about 10 m. It has no comma, so that it can stand in a list of ids. */
export function toPositionId({ lat, lng }: LatLng): string {
  return `at:${lat.toFixed(4)}:${lng.toFixed(4)}`;
}

export const placeSchema = z.object({
  placeId: z.string(),
  /** Complete by itself, in the caller's language: "Windsor, ON", "Verdun, Montréal", "Hwy 401 at Kingston". */
  label: z.string(),
  kind: z.enum(['city', 'neighbourhood', 'meeting', 'position']),
  lat: z.number(),
  lng: z.number(),
  city: z.string(),
  /** The two-letter code. */
  province: z.string(),
  timeZone: z.string(),
});
export type Place = z.infer<typeof placeSchema>;

export const ferrySchema = z.object({
  name: z.string(),
  /** Where the crossing starts and ends along the route. */
  fromKm: z.number(),
  toKm: z.number(),
  /** Check-in and crossing, both counted in the route's duration. */
  durationMin: z.int(),
  /** The estimated fare that each passenger pays to the ferry, outside the booking; 0 if there is none. */
  perPersonCents: z.int(),
  /** The crossing alone, to draw over the route. */
  polyline: z.string(),
});
export type Ferry = z.infer<typeof ferrySchema>;

/** The estimated charge for the car: a toll road, a bridge or a ferry. */
const tollSchema = z.object({ name: z.string(), kind: z.enum(['road', 'ferry']), cents: z.int() });

const routeChoiceSchema = z.object({
  /** The highway that sets this route apart, such as "A-20" or "ON-401". Send it back to choose the route. */
  via: z.string(),
  distanceKm: z.number(),
  durationMin: z.int(),
  /** Google's encoding, precision 5. */
  polyline: z.string(),
  ferries: z.array(ferrySchema),
  tolls: z.array(tollSchema),
  suggestedCents: z.int(),
  minCents: z.int(),
  maxCents: z.int(),
});
export type RouteChoice = z.infer<typeof routeChoiceSchema>;

export const suggestPlacesContract = defineContract({
  method: 'GET',
  path: '/places',
  summary: 'Places that match what was typed, best first',
  input: z.object({ q: lineField(100) }),
  output: z.array(placeSchema),
});

export const getPlaceContract = defineContract({
  method: 'GET',
  path: '/places/:placeId',
  summary: 'One place, or the position `at:<lat>:<lng>` named after its nearest town',
  input: z.object({ placeId: placeIdField }),
  output: placeSchema,
});

export const getDirectionsContract = defineContract({
  method: 'GET',
  path: '/directions',
  summary: 'The best route through two to seven places, and another if one comes close',
  input: z.object({
    places: queryList(
      z
        .array(placeIdField)
        .min(2)
        .max(MAX_STOPS + 2),
    ),
  }),
  output: routeChoiceSchema.extend({ alternatives: z.array(routeChoiceSchema) }),
});

/** Lines and rings are encoded like a route's polyline. Draw them in this order, over the colour of water. */
const baseMapSchema = z.object({
  land: z.array(z.string()),
  lakes: z.array(z.string()),
  /** Islands in those lakes. */
  islands: z.array(z.string()),
  borders: z.array(z.string()),
  roads: z.array(z.string()),
  highways: z.array(z.string()),
  /** Largest first, and spaced so that their names fit. */
  towns: z.array(z.object({ name: z.string(), lat: z.number(), lng: z.number() })),
});
export type BaseMap = z.infer<typeof baseMapSchema>;

export const getBaseMapContract = defineContract({
  method: 'GET',
  path: '/map',
  summary: 'Land, lakes, roads and towns covering a box, simplified for its size',
  input: z
    .object({
      west: queryNumber(lngField),
      south: queryNumber(latField),
      east: queryNumber(lngField),
      north: queryNumber(latField),
    })
    .refine((box) => box.west < box.east && box.south < box.north, {
      path: ['east'],
      ...because({
        en: 'East must be greater than west, and north greater than south.',
        fr: 'L’est doit être supérieur à l’ouest, et le nord supérieur au sud.',
      }),
    }),
  output: baseMapSchema,
});
