// A driver's vehicles.
import type * as contracts from '@carpool/domain/contracts/vehicle-contract';
import { addVehicle, listVehicles, removeVehicle } from '../service/vehicle-service';
import { done, type Controller } from './controller';

export const postVehicle: Controller<typeof contracts.addVehicleContract> = ({ app, viewer, input }) =>
  addVehicle(app, viewer.id, input);

export const getVehicles: Controller<typeof contracts.listVehiclesContract> = async ({ app, viewer }) => ({
  vehicles: await listVehicles(app, viewer.id),
});

export const postVehicleRemoval: Controller<typeof contracts.removeVehicleContract> = ({ app, viewer, input }) =>
  done(removeVehicle(app, viewer.id, input.id));
