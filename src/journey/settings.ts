import * as v from 'valibot';
import { MODES } from './journey';

export const THEMES = ['day', 'night', 'auto'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial', 'nautical'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** The value of `gpsSource` that means the phone's own GPS. Any other is a receiver's id. */
export const INTERNAL_GPS = 'internal';

/** Each setting with its default, which also replaces a stored value that makes no sense. */
export const settingsSchema = v.object({
  theme: v.fallback(v.picklist(THEMES), 'auto'),
  units: v.fallback(v.picklist(UNIT_SYSTEMS), 'metric'),
  gpsSource: v.fallback(v.string(), INTERNAL_GPS),
  safetyAccepted: v.fallback(v.boolean(), false),
  monitoring: v.fallback(v.boolean(), true),
  /** Outside recordings too; during one the screen always stays awake. */
  keepAwake: v.fallback(v.boolean(), false),
  /** Degrees. */
  calibPitch: v.fallback(v.number(), 0),
  calibRoll: v.fallback(v.number(), 0),
  lastMode: v.fallback(v.picklist(MODES), 'car'),
  lastBackupAt: v.fallback(v.nullable(v.number()), null),
  /** Shifts the zones that a private export hides. It never leaves the phone. */
  privacySecret: v.fallback(v.nullable(v.string()), null),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
