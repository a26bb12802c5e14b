import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { usePalette } from './theme';
import { TYPE, type Tone } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', style, ...rest }: Props): ReactNode {
  return <NativeText style={[TYPE[variant], { color: usePalette()[tone] }, style]} {...rest} />;
}
