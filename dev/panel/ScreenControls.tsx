import type { ReactNode } from 'react';
import type { Size } from '../../src/screens/design/use-size';
import { Tick } from './inputs';

export const USUAL_SCREEN: Size = { width: 390, height: 844 };
const UPRIGHT: Size[] = [{ width: 320, height: 568 }, USUAL_SCREEN, { width: 430, height: 932 }];
const SCREENS = [
  ...UPRIGHT,
  ...UPRIGHT.map(({ width, height }) => ({ width: height, height: width })),
];

export function ScreenControls({
  size,
  onResize,
}: {
  size: Size;
  onResize: (size: Size) => void;
}): ReactNode {
  return (
    <fieldset>
      <legend>Screen</legend>
      {SCREENS.map((screen) => {
        const label = `${screen.width} × ${screen.height}`;
        return (
          <Tick
            key={label}
            type="radio"
            label={label}
            checked={screen === size}
            onChange={() => onResize(screen)}
          />
        );
      })}
    </fieldset>
  );
}
