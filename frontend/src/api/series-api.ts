// A driver's weekly series. Each change resolves to the number of booked trips that it left alone.
import type { RequestOf } from '@carpool/domain/contracts/contract';
import { editSeriesContract, endSeriesContract, listSeriesContract } from '@carpool/domain/contracts/series-contract';
import { call } from './client';
import { invalidate, queryOf } from './queries';

export const seriesQuery = queryOf(listSeriesContract, {});

export async function editSeries(series: RequestOf<typeof editSeriesContract>): Promise<number> {
  const { keptTrips } = await call(editSeriesContract, series);
  await invalidate(listSeriesContract);
  return keptTrips;
}

export async function endSeries(id: string): Promise<number> {
  const { keptTrips } = await call(endSeriesContract, { id });
  await invalidate(listSeriesContract);
  return keptTrips;
}
