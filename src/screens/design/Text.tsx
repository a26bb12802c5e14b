import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { usePalette } from './theme';
import { TYPE, type Tone } from './tokens';

/** How far the system's text size may enlarge any text: to over twice the body's. */
const LARGEST_SIZE = 40;

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', style, ...rest }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SIZE / TYPE[variant].fontSize!}
      style={[TYPE[variant], { color: usePalette()[tone] }, style]}
      {...rest}
    />
  );
}
