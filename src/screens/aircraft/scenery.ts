import { interpolateColors, type Color } from '@shopify/react-native-skia';
import type { Finish } from './mesh';

const SHADE_STEPS = 48;

export interface Scenery {
  /** Each from its top to its bottom. */
  sky: [string, string];
  land: [string, string];
  fieldEdges: [string, string];
  propeller: string;
  shades: Record<Finish, Color[]>;
}

const ramp = (shadow: string, sunlit: string): Color[] =>
  Array.from({ length: SHADE_STEPS }, (_, step) =>
    interpolateColors(step, [0, SHADE_STEPS - 1], [shadow, sunlit]),
  );

export const DAY_SCENERY: Scenery = {
  sky: ['#5E9FE6', '#D3E7F8'],
  land: ['#8FA98F', '#3F6247'],
  fieldEdges: ['#FFFFFF05', '#FFFFFF33'],
  propeller: '#0B0F1426',
  shades: {
    body: ramp('#66778F', '#FFFFFF'),
    trim: ramp('#05245C', '#1B66E0'),
    glass: ramp('#04070C', '#35506F'),
  },
};

export const NIGHT_SCENERY: Scenery = {
  sky: ['#050A12', '#172B3B'],
  land: ['#241D13', '#0D0B08'],
  fieldEdges: ['#8C888005', '#8C888033'],
  propeller: '#B4AFA51F',
  shades: {
    body: ramp('#26282C', '#B4AFA5'),
    trim: ramp('#16333A', '#5C9EA6'),
    glass: ramp('#000000', '#1B2A35'),
  },
};
