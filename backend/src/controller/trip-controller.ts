// Publishing, editing and reading trips and weekly series.
import type * as series from '@carpool/domain/contracts/series-contract';
import type * as trip from '@carpool/domain/contracts/trip-contract';
import { editTrip, publishTrips } from '../service/publish-service';
import { editSeries, endSeries, listSeries } from '../service/series-service';
import { getTrip } from '../service/trip-view-service';
import type { Controller, OpenController } from './controller';

export const postTrip: Controller<typeof trip.publishTripContract> = ({ app, viewer, input, language }) =>
  publishTrips(app, viewer.id, input, language);

export const getOneTrip: OpenController<typeof trip.getTripContract> = ({ app, viewer, input, language }) =>
  getTrip(app, input.id, viewer?.id ?? null, language);

export const postTripEdit: Controller<typeof trip.editTripContract> = ({ app, viewer, input, language }) =>
  editTrip(app, viewer.id, input, language);

export const getSeries: Controller<typeof series.listSeriesContract> = async ({ app, viewer, language }) => ({
  series: await listSeries(app, viewer.id, language),
});

export const postSeriesEdit: Controller<typeof series.editSeriesContract> = ({ app, viewer, input, language }) =>
  editSeries(app, viewer.id, input, language);

export const postSeriesEnd: Controller<typeof series.endSeriesContract> = ({ app, viewer, input }) =>
  endSeries(app, viewer.id, input.id);
