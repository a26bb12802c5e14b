import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { SPACE } from '../design/tokens';

/** A short line that can be read over any part of a map, and hides little of it. */
export function MapText({ style, ...rest }: ComponentProps<typeof Text>): ReactNode {
  const backgroundColor = `${usePalette().raised}CC`;
  return (
    <Text
      variant="fine"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={[styles.text, { backgroundColor }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 2, borderRadius: SPACE.xs, overflow: 'hidden' },
});
