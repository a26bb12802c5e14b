import type { ReactNode } from 'react';
import { Text } from './Text';
import { FONTS, TABULAR, type Tone } from './tokens';

/** Inter's widths in em, rounded up, so that text is fitted before it is drawn and never jumps. */
const WIDTHS: [characters: RegExp, em: number][] = [
  [/[ .,:·iljI]/, 0.31],
  [/[/°tfr]/, 0.46],
  [/[%WMm]/, 1.03],
  [/[A-Z]/, 0.76],
  [/[a-z]/, 0.61],
];
const DIGIT_EM = 0.66;
/** Inter needs this much, or Android cuts off the top of a line. */
export const LINE_HEIGHT = 1.21;

function widthEm(text: string): number {
  const emOf = (character: string): number =>
    WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? DIGIT_EM;
  return [...text].reduce((sum, character) => sum + emOf(character), 0);
}

interface Props {
  children: string;
  /** The size that it has when there is room. */
  size: number;
  width: number;
  weight?: keyof typeof FONTS;
  tone?: Tone;
}

/** One line that shrinks to fit a width, and never wraps or clips. */
export function FittedText({ children, size, width, weight = 'semiBold', tone }: Props): ReactNode {
  const fontSize = Math.max(1, Math.floor(Math.min(size, width / widthEm(children))));
  const style = {
    ...TABULAR,
    fontFamily: FONTS[weight],
    fontSize,
    lineHeight: Math.ceil(size * LINE_HEIGHT),
  };
  return (
    <Text tone={tone} allowFontScaling={false} numberOfLines={1} style={style}>
      {children}
    </Text>
  );
}
