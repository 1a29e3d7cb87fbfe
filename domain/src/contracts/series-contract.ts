// A driver's weekly series. `POST /trips` with `repeat` creates one.
import * as z from 'zod';
import { byId, defineContract, nothing } from './contract';
import { placeSchema } from './place-contract';
import { offerSchema, repeatSchema } from './trip-contract';

export const MAX_SERIES = 50;

/** It holds every field that editing takes, so it can fill the form as it is. */
const seriesSchema = offerSchema.extend({
  ...repeatSchema.shape,
  id: z.uuid(),
  driverId: z.uuid(),
  /** The origin, the stops and the destination. */
  places: z.array(placeSchema),
});
export type Series = z.infer<typeof seriesSchema>;

/** How many upcoming trips were left as they were because they have a live booking. */
const keptTrips = z.int();

export const listSeriesContract = defineContract({
  method: 'GET',
  path: '/series',
  summary: 'The driver’s running series, newest first',
  input: nothing,
  output: z.object({ series: z.array(seriesSchema) }),
});

export const editSeriesContract = defineContract({
  method: 'POST',
  path: '/series/:id/edit',
  summary: 'Replace the details of a series and of its upcoming trips that have no live booking',
  input: offerSchema.extend({ ...repeatSchema.shape, ...byId.shape }),
  output: z.object({ series: seriesSchema, keptTrips }),
});

export const endSeriesContract = defineContract({
  method: 'POST',
  path: '/series/:id/end',
  summary: 'End a series and withdraw its upcoming trips that have no live booking',
  input: byId,
  output: z.object({ keptTrips }),
});
