import type { Finish } from './mesh';

type Gradient = [string, string];

export interface Scenery {
  /** Each from its top to its bottom. */
  sky: Gradient;
  land: Gradient;
  fieldEdges: Gradient;
  propeller: string;
  /** Each from shadow to full sun. */
  shades: Record<Finish, Gradient>;
}

export const DAY_SCENERY: Scenery = {
  sky: ['#5E9FE6', '#D3E7F8'],
  land: ['#8FA98F', '#3F6247'],
  fieldEdges: ['#FFFFFF05', '#FFFFFF33'],
  propeller: '#0B0F1426',
  shades: {
    body: ['#66778F', '#FFFFFF'],
    trim: ['#05245C', '#1B66E0'],
    glass: ['#04070C', '#35506F'],
  },
};

export const NIGHT_SCENERY: Scenery = {
  sky: ['#050A12', '#172B3B'],
  land: ['#241D13', '#0D0B08'],
  fieldEdges: ['#8C888005', '#8C888033'],
  propeller: '#B4AFA51F',
  shades: {
    body: ['#26282C', '#B4AFA5'],
    trim: ['#16333A', '#5C9EA6'],
    glass: ['#000000', '#1B2A35'],
  },
};
