// Alerts for a route and date that have no ride yet. Each fires once, by SMS or e-mail.
import * as z from 'zod';
import { byId, defineContract, nothing } from './contract';
import { dateField } from './fields';
import { placeIdField } from './place-contract';
import { MAX_SEATS } from './vehicle-contract';

export const MAX_ROUTE_ALERTS = 20;

/** The fields of the search that came back empty. */
const routeAlertDraftSchema = z.object({
  from: placeIdField,
  to: placeIdField,
  date: dateField,
  seats: z.int().min(1).max(MAX_SEATS).default(1),
});
export type RouteAlertDraft = z.infer<typeof routeAlertDraftSchema>;

const routeAlertSchema = routeAlertDraftSchema.extend({
  id: z.uuid(),
  userId: z.uuid(),
  fromCity: z.string(),
  toCity: z.string(),
  /** Null while it waits for a ride. */
  firedAt: z.string().nullable(),
});
export type RouteAlert = z.infer<typeof routeAlertSchema>;

export const saveRouteAlertContract = defineContract({
  method: 'POST',
  path: '/route-alerts',
  summary: 'Save an alert, or arm the same one again. Refused with `rides_available` if the search has results',
  input: routeAlertDraftSchema,
  output: routeAlertSchema,
});

export const listRouteAlertsContract = defineContract({
  method: 'GET',
  path: '/route-alerts',
  summary: 'The user’s alerts, by date. They go once their date has passed',
  input: nothing,
  output: z.object({ alerts: z.array(routeAlertSchema) }),
});

export const removeRouteAlertContract = defineContract({
  method: 'POST',
  path: '/route-alerts/:id/remove',
  summary: 'Remove an alert',
  input: byId,
  output: nothing,
});
