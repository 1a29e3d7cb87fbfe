// The user's route alerts, and saving or removing one.
import type { RouteAlert, RouteAlertDraft } from '@carpool/domain/contracts/route-alert-contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { removeRouteAlert, routeAlertsQuery, saveRouteAlert } from '../api/route-alert-api';
import { useAction, type Action } from './use-action';

interface RouteAlerts {
  query: UseQueryResult<{ alerts: RouteAlert[] }>;
  save: Action<RouteAlertDraft, void>;
  remove: Action<string, void>;
}

export function useRouteAlerts(): RouteAlerts {
  return { query: useQuery(routeAlertsQuery), save: useAction(saveRouteAlert), remove: useAction(removeRouteAlert) };
}
