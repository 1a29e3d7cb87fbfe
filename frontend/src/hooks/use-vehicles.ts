// Listing, adding and removing the user's vehicles.
import { addVehicleContract, type Vehicle, type VehicleDraft } from '@carpool/domain/contracts/vehicle-contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { addVehicle, removeVehicle, vehiclesQuery } from '../api/vehicle-api';
import { useI18n } from '../i18n/i18n';
import { useConfirmedAction } from './use-action';
import { useSchemaForm, type SchemaForm } from './use-schema-form';

const USUAL_SEATS = 3;

export function useVehicles(): UseQueryResult<{ vehicles: Vehicle[] }> {
  return useQuery(vehiclesQuery);
}

export function useVehicleForm(): SchemaForm<VehicleDraft> {
  return useSchemaForm(
    addVehicleContract.input,
    { make: '', model: '', colour: '', plate: '', seats: USUAL_SEATS },
    addVehicle,
  );
}

export function useRemoveVehicle(): (vehicle: Vehicle) => void {
  const { t } = useI18n();
  return useConfirmedAction(
    ({ id }: Vehicle) => removeVehicle(id),
    ({ make, model }) => ({
      title: t('account.vehicles.removeQuestion', { name: `${make} ${model}` }),
      message: t('account.vehicles.removeHint'),
      confirmLabel: t('common.remove'),
      destructive: true,
    }),
  ).start;
}
