import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../design/Icon';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { SPACE } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { RecordingBar } from './RecordingBar';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Record: 'record-circle-outline',
  Journeys: 'map-marker-path',
  Devices: 'bluetooth',
  Settings: 'cog-outline',
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { rule, accent } = usePalette();
  return (
    <>
      <RecordingBar />
      <View role="tablist" style={[styles.bar, { borderColor: rule }]}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              label={name}
              aria-selected={selected}
              onPress={() => {
                // A list scrolls to its top on this.
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              style={[styles.tab, selected && { borderColor: accent }]}
            >
              <Icon name={ICONS[name as keyof TabRoutes]} tone={tone} />
              <Text variant="fine" tone={tone} maxFontSizeMultiplier={1.4}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    marginTop: -1,
    paddingVertical: SPACE.s,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
});
