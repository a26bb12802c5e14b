import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../design/Button';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { SPACE } from '../design/tokens';
import { Touchable } from '../design/Touchable';

const SIZE = 160;

/** In a ring, like the start of a track on the map. */
export function StartButton({ label, onPress }: Action): ReactNode {
  const { accent } = usePalette();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.ring, { borderColor: accent }]}
    >
      <View style={[styles.disc, { backgroundColor: accent }]}>
        <Text variant="figure" tone="ground" allowFontScaling={false}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', padding: SPACE.xs, borderWidth: 2, borderRadius: SIZE },
  disc: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
