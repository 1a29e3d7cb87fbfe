// Routes for search, trips, weekly series and route alerts.
import * as alert from '@carpool/domain/contracts/route-alert-contract';
import * as search from '@carpool/domain/contracts/search-contract';
import * as series from '@carpool/domain/contracts/series-contract';
import * as trip from '@carpool/domain/contracts/trip-contract';
import * as searching from '../controller/search-controller';
import * as publishing from '../controller/trip-controller';
import { route, type Route } from './route';

const PUBLISHING = { limit: { name: 'publishing', count: 600, perSec: 60 * 60 } };

export const tripRoutes: Route[] = [
  route(search.searchContract, 'public', searching.getSearch),
  route(search.searchDaysContract, 'public', searching.getSearchDays),
  route(search.listRidesContract, 'public', searching.getRides),
  route(trip.getTripContract, 'public', publishing.getOneTrip),
  route(trip.publishTripContract, 'verified', publishing.postTrip, PUBLISHING),
  route(trip.editTripContract, 'verified', publishing.postTripEdit, PUBLISHING),
  route(series.listSeriesContract, 'user', publishing.getSeries),
  route(series.editSeriesContract, 'verified', publishing.postSeriesEdit, PUBLISHING),
  route(series.endSeriesContract, 'user', publishing.postSeriesEnd),
  route(alert.saveRouteAlertContract, 'user', searching.postRouteAlert),
  route(alert.listRouteAlertsContract, 'user', searching.getRouteAlerts),
  route(alert.removeRouteAlertContract, 'user', searching.postRouteAlertRemoval),
];
