// The form that publishes or edits a trip or a series, with the route and the price that follow from it.
import type { RouteChoice } from '@carpool/domain/contracts/place-contract';
import type { Repeat, TripDraft } from '@carpool/domain/contracts/trip-contract';
import { MAX_SEATS, type Vehicle } from '@carpool/domain/contracts/vehicle-contract';
import { priceOutOfRange } from '@carpool/domain/refusals/trip-refusals';
import { prefillSeatPrice, type CostSettings } from '@carpool/domain/rules/price-rules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { directionsQuery } from '../api/place-api';
import { TRANSIENT } from '../api/queries';
import { costSettingsQuery } from '../api/trip-api';
import { useI18n } from '../i18n/i18n';
import { toRouteIds, tripFormSchema, type TripFormValues } from '../utils/trip-form';
import { useSchemaForm } from './use-schema-form';
import { useVehicles } from './use-vehicles';

export type Draft = TripDraft & { repeat: Repeat | null };
export type FormField = keyof TripFormValues;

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

/** Fills in what the driver left to the route. A price of their own is never adjusted. */
function toDraft(values: TripFormValues, route: RouteChoice | undefined, vehicle: Vehicle | undefined): Draft {
  const seatsTotal = Math.min(values.seatsTotal, vehicle?.seats ?? MAX_SEATS);
  const tollCents = values.tollCents ?? route?.tolls.reduce((sum, { cents }) => sum + cents, 0) ?? 0;
  const seatPriceCents = values.seatPriceCents ?? (route ? prefillSeatPrice(route, tollCents || 0, seatsTotal) : 0);
  return { ...values, vehicleId: vehicle?.id ?? '', via: route?.via, seatsTotal, tollCents, seatPriceCents };
}

export function useTripForm(initial: TripFormValues, save: (draft: Draft) => Promise<unknown>): TripForm {
  const { t, language } = useI18n();
  const form = useSchemaForm(tripFormSchema, initial, (): Promise<unknown> => save(draft));
  const values = useWatch({ control: form.control }) as TripFormValues;
  const placeIds = [values.originId, ...values.stopIds, values.destId];
  const hasEnds = placeIds.every(Boolean);
  const routes = useQuery({
    ...directionsQuery(placeIds),
    ...TRANSIENT,
    enabled: hasEnds,
    select: (best) => [best, ...best.alternatives],
  });
  const vehicles = useVehicles();
  const route = routes.data?.find(({ via }) => via === values.via) ?? routes.data?.[0];
  const vehicle = vehicles.data?.vehicles.find(({ id }) => id === values.vehicleId) ?? vehicles.data?.vehicles[0];
  const draft = toDraft(values, route, vehicle);

  const change: TripForm['change'] = (changes) => {
    form.clearErrors();
    for (const name of Object.keys(changes) as FormField[]) {
      form.setValue(name, changes[name] as TripFormValues[FormField], { shouldDirty: true });
    }
  };

  const faults = Object.entries(form.formState.errors).filter(([name]) => name !== 'root');
  const errors: TripForm['errors'] = Object.fromEntries(faults.map(([name, { message }]) => [name, message]));
  if (draft.repeat?.weekdays.length === 0) errors.repeat = t('publish.repeat.noDays');
  if (route && (draft.seatPriceCents < route.minCents || draft.seatPriceCents > route.maxCents)) {
    errors.seatPriceCents = priceOutOfRange(route.minCents, route.maxCents).text[language];
  }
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
