// Towns, neighbourhoods and meeting points.
import * as z from 'zod';
import { defineContract } from './contract';
import { lineField } from './fields';

export const placeIdField = lineField(100).min(1);

export const placeSchema = z.object({
  placeId: z.string(),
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

export const suggestPlacesContract = defineContract({
  method: 'GET',
  path: '/places',
  summary: 'Places that match what was typed, best first',
  input: z.object({ q: lineField(100) }),
  output: z.array(placeSchema),
});
