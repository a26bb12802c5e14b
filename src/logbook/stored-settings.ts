import { parse } from 'valibot';
import { settingsSchema, type Settings } from '../journey/settings';
import { createLive, patchLive, type Live } from '../time/live';
import type { Database } from './sql/database';

export interface StoredSettings extends Live<Settings> {
  /** Takes effect at once. It rejects when the change could not be kept for the next launch. */
  update: (patch: Partial<Settings>) => Promise<void>;
}

export async function loadSettings(database: Database): Promise<StoredSettings> {
  const rows = await database.read<{ name: string; value: string }>(
    'SELECT name, value FROM setting WHERE json_valid(value)',
  );
  const stored = rows.map(({ name, value }): [string, unknown] => [name, JSON.parse(value)]);
  const settings = createLive(parse(settingsSchema, Object.fromEntries(stored)));
  return {
    get: settings.get,
    subscribe: settings.subscribe,
    update(patch) {
      patchLive(settings, patch);
      return database.write(
        Object.entries(patch).map(([name, value]) => [
          'INSERT OR REPLACE INTO setting (name, value) VALUES (?, ?)',
          ...[name, JSON.stringify(value)],
        ]),
      );
    },
  };
}
