// The user's vehicles.
import {
  addVehicleContract,
  listVehiclesContract,
  removeVehicleContract,
  type Vehicle,
  type VehicleDraft,
} from '@carpool/domain/contracts/vehicle-contract';
import { call } from './client';
import { invalidate, queryOf } from './queries';

export const vehiclesQuery = queryOf(listVehiclesContract, {});

export async function addVehicle(draft: VehicleDraft): Promise<Vehicle> {
  const vehicle = await call(addVehicleContract, draft);
  await invalidate(listVehiclesContract);
  return vehicle;
}

export async function removeVehicle(id: string): Promise<void> {
  await call(removeVehicleContract, { id });
  await invalidate(listVehiclesContract);
}
