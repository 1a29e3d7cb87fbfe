// Drivers' vehicles. A removed one stays for the trips that name it.
import type { Vehicle, VehicleDraft } from '@carpool/domain/contracts/vehicle-contract';
import type { Db } from './database';

/** What tells a car apart at a meeting point. */
export const CAR_COLUMNS = { make: true, model: true, colour: true, plate: true } as const;
const COLUMNS = { id: true, ownerId: true, ...CAR_COLUMNS, seats: true } as const;

export function insertVehicle(db: Db, ownerId: string, draft: VehicleDraft, createdAt: Date): Promise<Vehicle> {
  return db.vehicle.create({ data: { ...draft, ownerId, createdAt }, select: COLUMNS });
}

export function findVehicles(db: Db, ownerId: string): Promise<Vehicle[]> {
  return db.vehicle.findMany({ where: { ownerId, removedAt: null }, orderBy: { createdAt: 'desc' }, select: COLUMNS });
}

/** False when the user has no such vehicle. */
export async function markVehicleRemoved(db: Db, ownerId: string, id: string, removedAt: Date): Promise<boolean> {
  return (await db.vehicle.updateMany({ where: { id, ownerId, removedAt: null }, data: { removedAt } })).count > 0;
}
