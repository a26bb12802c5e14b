import type { TextStyle } from 'react-native';

/** Colours by role. Caution and warning are for alerts, and always come with a word or a shape. */
export interface Palette {
  night: boolean;
  ground: string;
  raised: string;
  /** Hairlines and grids, which carry no meaning of their own. */
  rule: string;
  ink: string;
  muted: string;
  accent: string;
  caution: string;
  warning: string;
  scrim: string;
}

export type Tone = 'ink' | 'muted' | 'accent' | 'caution' | 'warning' | 'ground';

export const DAY: Palette = {
  night: false,
  ground: '#FFFFFF',
  raised: '#F1F3F5',
  rule: '#D9DEE3',
  ink: '#0B0F14',
  muted: '#414B57',
  accent: '#0A48B3',
  caution: '#6E4300',
  warning: '#A01313',
  scrim: '#0B0F1466',
};

/** Nothing is white, so that eyes stay used to the dark. */
export const NIGHT: Palette = {
  night: true,
  ground: '#000000',
  raised: '#111214',
  rule: '#2A2B2D',
  ink: '#B4AFA5',
  muted: '#8C8880',
  accent: '#5C9EA6',
  caution: '#C98F1F',
  warning: '#F0685A',
  scrim: '#000000B3',
};

export const SPACE = { xs: 4, s: 8, m: 16, l: 24, xl: 32 };
export const RADIUS = { control: 12, panel: 20 };
/** The least height of anything that can be tapped. */
export const TARGET = 48;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
};

const type = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

/** Digits of one width, so that a figure does not jiggle as it changes. */
export const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  figure: { ...type(FONTS.semiBold, 36, 44), ...TABULAR },
  headline: { ...type(FONTS.semiBold, 28, 36), letterSpacing: -0.5 },
  title: { ...type(FONTS.semiBold, 20, 28), letterSpacing: -0.2 },
  label: type(FONTS.medium, 16, 24),
  body: type(FONTS.regular, 16, 24),
  note: type(FONTS.regular, 14, 20),
  caption: type(FONTS.medium, 14, 20),
  fine: type(FONTS.medium, 12, 16),
};
