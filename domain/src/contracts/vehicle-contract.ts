// A driver's vehicles.
import * as z from 'zod';
import { byId, defineContract, nothing } from './contract';
import { lineField } from './fields';

export const MAX_SEATS = 7;
export const MAX_VEHICLES = 10;

const vehicleDraftSchema = z.object({
  make: lineField(40).min(1),
  model: lineField(40).min(1),
  colour: lineField(30).min(1),
  plate: lineField(16).min(1).toUpperCase(),
  /** Seats for passengers. */
  seats: z.int().min(1).max(MAX_SEATS),
});
export type VehicleDraft = z.infer<typeof vehicleDraftSchema>;

export const vehicleSchema = vehicleDraftSchema.extend({ id: z.uuid(), ownerId: z.uuid() });
export type Vehicle = z.infer<typeof vehicleSchema>;

export const addVehicleContract = defineContract({
  method: 'POST',
  path: '/vehicles',
  summary: 'Add a vehicle',
  input: vehicleDraftSchema,
  output: vehicleSchema,
});

export const listVehiclesContract = defineContract({
  method: 'GET',
  path: '/vehicles',
  summary: 'The user’s vehicles, newest first',
  input: nothing,
  output: z.object({ vehicles: z.array(vehicleSchema) }),
});

export const removeVehicleContract = defineContract({
  method: 'POST',
  path: '/vehicles/:id/remove',
  summary: 'Remove a vehicle from the list; trips already published keep it',
  input: byId,
  output: nothing,
});
