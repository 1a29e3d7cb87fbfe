// The form that publishes or edits a trip or a series, with the route and the price that follow from it.
import type { RouteChoice } from '@carpool/domain/contracts/place-contract';
import type { Repeat, TripDraft } from '@carpool/domain/contracts/trip-contract';
import { MAX_SEATS, type Vehicle } from '@carpool/domain/contracts/vehicle-contract';
import { priceOutOfRange } from '@carpool/domain/refusals/trip-refusals';
import { prefillSeatPrice, type CostSettings } from '@carpool/domain/rules/price-rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { routesQuery } from '../api/place-api';
import { queryClient } from '../api/queries';
import { costSettingsQuery } from '../api/trip-api';
import { useI18n, type I18n } from '../i18n/i18n';
import { toRouteIds, tripFormSchema, type TripFormValues } from '../utils/trip-form';
import { useSchemaForm } from './use-schema-form';
import { useVehicles } from './use-vehicles';

export type Draft = TripDraft & { repeat: Repeat | null };
type FormField = keyof TripFormValues;

export interface TripForm {
  /** What would be sent now. */
  draft: Draft;
  change: (changes: Partial<TripFormValues>) => void;
  /** The origin, the stops and the destination. */
  placeIds: string[];
  setPlaceIds: (placeIds: string[]) => void;
  hasEnds: boolean;
  routes: UseQueryResult<RouteChoice[]>;
  route: RouteChoice | undefined;
  vehicles: UseQueryResult<{ vehicles: Vehicle[] }>;
  vehicle: Vehicle | undefined;
  costSettings: CostSettings | undefined;
  errors: Partial<Record<FormField, string>>;
  /** Why the last submit failed. */
  failure: string | undefined;
  isDirty: boolean;
  isSubmitting: boolean;
  submit: () => void;
}

const listPlaceIds = ({ originId, stopIds, destId }: TripFormValues): string[] => [originId, ...stopIds, destId];

/** Fills in what the driver left to the route and the car. A price of their own is never adjusted. */
function complete(
  values: TripFormValues,
  routes: RouteChoice[] = [],
  vehicles: Vehicle[] = [],
): Pick<TripForm, 'draft' | 'route' | 'vehicle'> {
  const route = routes.find(({ via }) => via === values.via) ?? routes[0];
  const vehicle = vehicles.find(({ id }) => id === values.vehicleId) ?? vehicles[0];
  const seatsTotal = Math.min(values.seatsTotal, vehicle?.seats ?? MAX_SEATS);
  const tollCents = values.tollCents ?? route?.tolls.reduce((sum, { cents }) => sum + cents, 0) ?? 0;
  const seatPriceCents = values.seatPriceCents ?? (route ? prefillSeatPrice(route, tollCents || 0, seatsTotal) : 0);
  const draft = { ...values, vehicleId: vehicle?.id ?? '', via: route?.via, seatsTotal, tollCents, seatPriceCents };
  return { draft, route, vehicle };
}

/** The faults that show at once, without waiting for a submit. */
function listFaults(
  { repeat, seatPriceCents }: Draft,
  route: RouteChoice | undefined,
  { t, language }: I18n,
): TripForm['errors'] {
  const faults: TripForm['errors'] = {};
  if (repeat?.weekdays.length === 0) faults.repeat = t('publish.repeat.noDays');
  if (route && (seatPriceCents < route.minCents || seatPriceCents > route.maxCents)) {
    faults.seatPriceCents = priceOutOfRange(route.minCents, route.maxCents).text[language];
  }
  return faults;
}

export function useTripForm(initial: TripFormValues, save: (draft: Draft) => Promise<unknown>): TripForm {
  const i18n = useI18n();
  const { t } = i18n;
  const vehicles = useVehicles();
  const form = useSchemaForm(tripFormSchema, initial, async (submitted) => {
    const choices = await queryClient.ensureQueryData(routesQuery(listPlaceIds(submitted)));
    await save(complete(submitted, choices, vehicles.data?.vehicles).draft);
  });
  const values = useWatch({ control: form.control }) as TripFormValues;
  const placeIds = listPlaceIds(values);
  const hasEnds = placeIds.every(Boolean);
  const routes = useQuery({ ...routesQuery(placeIds), enabled: hasEnds });
  const { draft, route, vehicle } = complete(values, routes.data, vehicles.data?.vehicles);

  const change: TripForm['change'] = (changes) => {
    form.clearErrors();
    for (const name of Object.keys(changes) as FormField[]) {
      form.setValue(name, changes[name] as TripFormValues[FormField], { shouldDirty: true });
    }
  };

  const faults = Object.entries(form.formState.errors).filter(([name]) => name !== 'root');
  const errors: TripForm['errors'] = {
    ...Object.fromEntries(faults.map(([name, { message }]) => [name, message])),
    ...listFaults(draft, route, i18n),
  };
  // The field at fault may have scrolled out of sight, so the bottom bar names it.
  const faulty = faults[0]?.[0] as FormField | undefined;
  const fault = faulty && t('publish.fault', { field: t(`publish.fields.${faulty}`), reason: errors[faulty] ?? '' });

  return {
    draft,
    change,
    placeIds,
    setPlaceIds: (ids) => change({ ...toRouteIds(ids), via: null, tollCents: null }),
    hasEnds,
    routes,
    route,
    vehicles,
    vehicle,
    costSettings: useQuery(costSettingsQuery).data,
    errors,
    failure: form.failure ?? fault,
    isDirty: form.formState.isDirty,
    isSubmitting: form.isSubmitting,
    submit: form.submit,
  };
}
