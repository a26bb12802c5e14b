import type { Device } from '../journey/device';
import { createLive, type Live } from '../time/live';
import type { Database } from './sql/database';

/** A change takes effect at once, and rejects when it could not be kept for the next launch. */
export interface SavedDevices extends Live<Device[]> {
  /** Adds the device, or replaces the one with its id. */
  save: (device: Device) => Promise<void>;
  forget: (id: string) => Promise<void>;
}

export async function loadDevices(database: Database): Promise<SavedDevices> {
  const rows = await database.read<{ device: string }>(
    "SELECT device FROM device WHERE json_valid(device) ORDER BY device ->> 'name'",
  );
  const devices = createLive(rows.map((row) => JSON.parse(row.device) as Device));
  return {
    get: devices.get,
    subscribe: devices.subscribe,
    save(device) {
      const byId = new Map(devices.get().map((saved) => [saved.id, saved]));
      devices.set([...byId.set(device.id, device).values()]);
      return database.write([
        [
          'INSERT OR REPLACE INTO device (id, device) VALUES (?, ?)',
          device.id,
          JSON.stringify(device),
        ],
      ]);
    },
    forget(id) {
      devices.set(devices.get().filter((saved) => saved.id !== id));
      return database.write([['DELETE FROM device WHERE id = ?', id]]);
    },
  };
}
