import type { Extremes } from '../../journey/chart-buckets';
import type { Vertex } from '../../journey/line';
import { fractionOf } from '../../journey/span';
import type { Palette } from '../design/tokens';
import type { Stroke } from './drawings';

export const SHADED_SERIES = ['speed', 'altitude', 'hr'] as const;
export type ShadedSeries = (typeof SHADED_SERIES)[number];

export interface Shading extends Extremes {
  series: ShadedSeries;
}

const FIELDS = { speed: 'speedMs', altitude: 'altM', hr: 'hr' } as const;

// Both follow viridis. Each step is lighter than the last, so their order shows without their hue.
const DAY_SHADES = ['#5B2A86', '#414F9B', '#2C728E', '#21918C', '#35B779', '#90D743', '#FDE725'];
const NIGHT_SHADES = ['#63479E', '#46649F', '#2F7C94', '#23948A', '#3DA96E', '#80B93F', '#CFC02A'];

export const shadesOf = ({ night }: Palette): string[] => (night ? NIGHT_SHADES : DAY_SHADES);

export function plainStroke(line: Vertex[], palette: Palette, colour = palette.accent): Stroke {
  return { line, casing: palette.ground, colourBetween: () => colour };
}

export function shadedStroke(line: Vertex[], palette: Palette, shading: Shading): Stroke {
  const shades = shadesOf(palette);
  const field = FIELDS[shading.series];
  return {
    line,
    // Yellow needs a dark edge by day too.
    casing: palette.night ? palette.ground : palette.ink,
    colourBetween({ [field]: from }, { [field]: to }) {
      if (to === null) return palette.night ? palette.muted : palette.rule;
      const share = fractionOf(
        { from: shading.least, to: shading.greatest },
        ((from ?? to) + to) / 2,
      );
      return shades[Math.min(shades.length - 1, Math.floor(share * shades.length))]!;
    },
  };
}
