// Searching for rides, and alerts for searches that found none.
import type * as alert from '@carpool/domain/contracts/route-alert-contract';
import type * as search from '@carpool/domain/contracts/search-contract';
import { listRouteAlerts, removeRouteAlert, saveRouteAlert } from '../service/route-alert-service';
import { listRides, searchRides, summariseDays } from '../service/search-service';
import { done, JsonText, type Controller, type OpenController } from './controller';

export const getSearch: OpenController<typeof search.searchContract> = async ({ app, viewer, input, language }) =>
  new JsonText(await searchRides(app, viewer?.id ?? null, input, language));

export const getSearchDays: OpenController<typeof search.searchDaysContract> = async ({ app, viewer, input }) => ({
  days: await summariseDays(app, viewer?.id ?? null, input),
});

export const getRides: OpenController<typeof search.listRidesContract> = async ({ app, viewer, input, language }) =>
  new JsonText(await listRides(app, viewer?.id ?? null, input, language));

export const postRouteAlert: Controller<typeof alert.saveRouteAlertContract> = ({ app, viewer, input }) =>
  saveRouteAlert(app, viewer.id, input);

export const getRouteAlerts: Controller<typeof alert.listRouteAlertsContract> = async ({ app, viewer }) => ({
  alerts: await listRouteAlerts(app, viewer.id),
});

export const postRouteAlertRemoval: Controller<typeof alert.removeRouteAlertContract> = ({ app, viewer, input }) =>
  done(removeRouteAlert(app, viewer.id, input.id));
