import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Fix } from '../../journey/point';
import type { Feed } from '../../time/feed';

export function AircraftView({
  style,
}: {
  fixes?: Feed<Fix>;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  return <View style={style} />;
}
