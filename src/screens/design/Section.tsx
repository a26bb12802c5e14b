import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { SPACE } from './tokens';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={{ gap: SPACE.s }}>
      <Text role="heading" variant="caption" tone="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}
