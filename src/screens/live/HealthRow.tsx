import { useMemo, type ReactNode } from 'react';
import { HEALTH_KINDS, type HealthKind } from '../../journey/reading';
import type { Health } from '../../sensors/bluetooth/accessory';
import type { Clock } from '../../time/clock';
import { cancelAll } from '../../time/feed';
import type { Live } from '../../time/live';
import { useApp } from '../state/app-context';
import { useLive } from '../state/use-live';
import { HEALTH_LABELS, healthQuantity } from '../wording/sensors';
import type { Gauge } from './figure-layouts';
import { FigureRow } from './FigureRow';

const FRESH_S = 5;

/** Pressure and temperature stay on show when they grow old, and say how old they are. */
function gaugeOf(kind: HealthKind, clock: Clock): Gauge<Health> {
  return {
    name: HEALTH_LABELS[kind],
    read(health, format) {
      const quantity = healthQuantity(format, kind, health[kind]);
      const ageS = (clock.steadyNow() - (health[kind]?.t ?? Infinity)) / 1000;
      if (ageS <= FRESH_S) return kind === 'spo2' ? { ...quantity, unit: 'SpO₂ %' } : quantity;
      const age = `${format.roughDuration(Math.floor(ageS))} ago`;
      return { ...quantity, unit: age, spoken: `${quantity.spoken}, ${age}` };
    },
  };
}

function ageing(health: Live<Health>, clock: Clock): Live<Health> {
  return {
    get: health.get,
    subscribe: (listener) =>
      cancelAll([health.subscribe(listener), clock.every(1000, () => listener(health.get()))]),
  };
}

export function HealthRow({ size }: { size: number }): ReactNode {
  const { accessories, clock } = useApp();
  const source = useMemo(() => ageing(accessories.health, clock), [accessories, clock]);
  const connected = useLive(accessories.health, (health) => health.connected);
  // Many cuffs drop the link as soon as they have sent their reading.
  const hasPressure = useLive(accessories.health, ({ bp }) => bp !== null);
  const kinds = HEALTH_KINDS.filter(
    (kind) => connected.includes(kind) || (kind === 'bp' && hasPressure),
  );
  return (
    kinds.length > 0 && (
      <FigureRow source={source} gauges={kinds.map((kind) => gaugeOf(kind, clock))} size={size} />
    )
  );
}
