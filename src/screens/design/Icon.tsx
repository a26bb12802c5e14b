import Glyph from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';
import { usePalette } from './theme';
import type { Tone } from './tokens';

export type IconName = ComponentProps<typeof Glyph>['name'];

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Always beside a word or inside a labelled control, so screen readers skip it. */
export function Icon({ name, tone = 'ink', size = 24 }: Props): ReactNode {
  return <Glyph name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
