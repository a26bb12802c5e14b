import type { ReactNode } from 'react';
import { useLive } from '../../src/screens/state/use-live';
import { patchLive } from '../../src/time/live';
import type { SimulatedAccelerometer } from '../../test/stand-ins/accelerometer';
import { Tick } from './inputs';

const ANGLES = [
  { label: 'Tilt up', field: 'pitchDeg', most: 90 },
  { label: 'Tilt right', field: 'rollDeg', most: 90 },
  { label: 'Turn', field: 'headingDeg', most: 180 },
] as const;

export function MotionControls({ controls }: Pick<SimulatedAccelerometer, 'controls'>): ReactNode {
  const now = useLive(controls);
  return (
    <fieldset>
      <legend>How the phone is held</legend>
      {ANGLES.map(({ label, field, most }) => (
        <label key={field}>
          <input
            type="range"
            aria-label={label}
            min={-most}
            max={most}
            value={now[field]}
            onChange={({ target }) => patchLive(controls, { [field]: target.valueAsNumber })}
          />
          {label} {now[field]}°
        </label>
      ))}
      <Tick
        label="Shaking"
        checked={now.shaking}
        onChange={(shaking) => patchLive(controls, { shaking })}
      />
      <Tick
        label="No accelerometer"
        checked={!now.available}
        onChange={(missing) => patchLive(controls, { available: !missing })}
      />
    </fieldset>
  );
}
