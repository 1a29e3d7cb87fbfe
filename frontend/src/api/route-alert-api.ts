// The user's alerts for routes that have no ride yet.
import {
  listRouteAlertsContract,
  removeRouteAlertContract,
  saveRouteAlertContract,
  type RouteAlertDraft,
} from '@carpool/domain/contracts/route-alert-contract';
import { call } from './client';
import { invalidate, queryOf } from './queries';

export const routeAlertsQuery = queryOf(listRouteAlertsContract, {});

export async function saveRouteAlert(draft: RouteAlertDraft): Promise<void> {
  await call(saveRouteAlertContract, draft);
  await invalidate(listRouteAlertsContract);
}

export async function removeRouteAlert(id: string): Promise<void> {
  await call(removeRouteAlertContract, { id });
  await invalidate(listRouteAlertsContract);
}
