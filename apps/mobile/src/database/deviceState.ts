import type { PhotoTarget } from './localRecords';
import type { Database } from './openDatabase';
import { deviceState, type DeviceState } from './schema';

/** Returns the single `deviceState` row, which the first launch creates. */
export function loadDeviceState(database: Database, createId: () => string): DeviceState {
  return (
    database.select().from(deviceState).get() ??
    database.insert(deviceState).values({ localUserId: createId() }).returning().get()
  );
}

export function getPendingPhotoTarget(database: Database): PhotoTarget | null {
  return database.select().from(deviceState).get()?.pendingPhotoTarget ?? null;
}

export function updateDeviceState(database: Database, update: Partial<DeviceState>): void {
  database.update(deviceState).set(update).run();
}
