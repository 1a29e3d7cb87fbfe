// The land, lakes, roads and towns under a map on the web.
import type { BaseMap } from '@carpool/domain/contracts/place-contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { baseMapQuery } from '../api/map-api';
import type { MapFrame } from '../utils/map-drawing';

export function useBaseMap(frame: MapFrame): BaseMap | undefined {
  return useQuery({ ...baseMapQuery(frame.box), staleTime: Infinity, placeholderData: keepPreviousData }).data;
}
