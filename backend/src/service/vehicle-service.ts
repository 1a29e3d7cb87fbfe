// A driver's vehicles.
import { MAX_VEHICLES, type Vehicle, type VehicleDraft } from '@carpool/domain/contracts/vehicle-contract';
import { tooManyVehicles, vehicleInSeries } from '@carpool/domain/refusals/account-refusals';
import { notFound } from '@carpool/domain/refusals/common-refusals';
import type { AppContext } from '../config/context';
import { inTransaction } from '../dao/database';
import { countRunningSeries } from '../dao/series-dao';
import { lockUser } from '../dao/user-dao';
import { findVehicles, insertVehicle, markVehicleRemoved } from '../dao/vehicle-dao';

export function addVehicle(app: AppContext, ownerId: string, draft: VehicleDraft): Promise<Vehicle> {
  return inTransaction(app, async ({ db }) => {
    await lockUser(db, ownerId);
    if ((await findVehicles(db, ownerId)).length >= MAX_VEHICLES) throw tooManyVehicles();
    return insertVehicle(db, ownerId, draft, app.clock.now());
  });
}

export function listVehicles(app: AppContext, ownerId: string): Promise<Vehicle[]> {
  return findVehicles(app.db, ownerId);
}

export async function removeVehicle(app: AppContext, ownerId: string, vehicleId: string): Promise<void> {
  if ((await countRunningSeries(app.db, ownerId, vehicleId)) > 0) throw vehicleInSeries();
  if (!(await markVehicleRemoved(app.db, ownerId, vehicleId, app.clock.now()))) throw notFound();
}
