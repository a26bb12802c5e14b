import {
  toReading,
  type HealthKind,
  type Measurement,
  type SensorReading,
} from '../../journey/reading';
import type { Clock } from '../../time/clock';
import type { Cancel } from '../../time/feed';
import { createLive, patchLive, type Live } from '../../time/live';
import type { ReceiverFix } from '../gps/receiver';
import { oncePerSecond } from './pacing';
import type { Sink } from './protocol';

const SILENT_AFTER_MS = 5000;

/**
 * Heart rate and SpO₂ turn null after 5 s of silence. Pressure and temperature stay, and their age
 * is `clock.steadyNow() - t`.
 */
export type LatestReadings = Record<HealthKind, SensorReading | null>;

interface Reception extends Pick<ReceiverFix, 'satellites' | 'accuracyM'> {
  hasFix: boolean;
}

/** What one device says at present. No part changes much more than once a second. */
export interface Readout {
  latest: LatestReadings;
  /** Null for anything but a receiver, and for one that is silent. */
  reception: Reception | null;
  batteryPercent: number | null;
  /** Since launch. */
  droppedPackets: number;
}

export const BLANK_READOUT: Readout = {
  latest: { hr: null, bp: null, temp: null, spo2: null },
  reception: null,
  batteryPercent: null,
  droppedPackets: 0,
};

export interface SampleListener {
  onFix: (fix: ReceiverFix) => void;
  onMeasurement: (measurement: Measurement) => void;
}

/** Shows each value, and null when no other follows in time. */
function fading<T>(clock: Clock, show: (value: T | null) => void): (value: T) => void {
  let cancel: Cancel | undefined;
  return (value) => {
    cancel?.();
    cancel = clock.after(SILENT_AFTER_MS, () => show(null));
    show(value);
  };
}

export function createReadout(
  deviceId: string,
  clock: Clock,
  { onFix, onMeasurement }: SampleListener,
): { readout: Live<Readout>; sink: Omit<Sink, 'cuff'> } {
  const readout = createLive(BLANK_READOUT);
  let dropped = 0;

  function channel(kind: HealthKind, life: 'fades' | 'stays'): (reading: SensorReading) => void {
    const set = (reading: SensorReading | null): void =>
      patchLive(readout, { latest: { ...readout.get().latest, [kind]: reading } });
    const show = life === 'fades' ? fading(clock, set) : set;
    return oncePerSecond(clock, (reading: SensorReading) => {
      const { value1, value2, value3 } = reading;
      show(reading);
      onMeasurement({ kind, value1, value2, value3, deviceId });
    });
  }

  const channels = {
    hr: channel('hr', 'fades'),
    spo2: channel('spo2', 'fades'),
    bp: channel('bp', 'stays'),
    temp: channel('temp', 'stays'),
  };
  const showReception = fading<Reception>(clock, (reception) => patchLive(readout, { reception }));
  const showFix = oncePerSecond(clock, (fix: ReceiverFix | null) =>
    showReception({
      hasFix: fix !== null,
      satellites: fix?.satellites ?? null,
      accuracyM: fix?.accuracyM ?? null,
    }),
  );
  const showCount = (field: 'batteryPercent' | 'droppedPackets'): ((count: number) => void) =>
    oncePerSecond(clock, (count) => patchLive(readout, { [field]: count }));
  const showBattery = showCount('batteryPercent');
  const showDropped = showCount('droppedPackets');

  return {
    readout,
    sink: {
      fix(fix) {
        if (fix) onFix(fix);
        showFix(fix);
      },
      value(value) {
        const reading = toReading({ ...value, deviceId }, clock.steadyNow());
        if (reading) channels[value.kind](reading);
      },
      battery(percent) {
        if (percent <= 100) showBattery(percent);
      },
      dropped: () => showDropped(++dropped),
    },
  };
}
