import type { Accessory } from '../../sensors/bluetooth/accessory';

/** `others` give no sign of being a receiver or a sensor: televisions, earphones and the like. */
export type Group = 'saved' | 'nearby' | 'others';

export interface Place {
  group: Group;
  device: Accessory;
}

function groupOf({ saved, kinds, hint }: Accessory, before?: Group): Group {
  if (saved) return before ?? 'saved';
  return before === 'nearby' || kinds.length > 0 || hint !== null ? 'nearby' : 'others';
}

/**
 * Newcomers go last, and a device keeps the place that it had `before`, even once it is saved.
 * So the row that a finger is heading for stays where it is.
 */
export function arrange(devices: Accessory[], before: Place[]): Place[] {
  const groups = new Map(before.map(({ device, group }) => [device.id, group]));
  const places = new Map(
    devices.map((device) => [device.id, { device, group: groupOf(device, groups.get(device.id)) }]),
  );
  const kept = before.flatMap(({ device, group }) => {
    const place = places.get(device.id);
    return place?.group === group ? [place] : [];
  });
  return [...new Set([...kept, ...places.values()])];
}
