import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { usePalette } from './theme';
import { RADIUS, SPACE, TARGET } from './tokens';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  labels: Record<Value & string, string>;
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** One out of a few, side by side. */
export function Choice<Value extends string>({
  label,
  values,
  labels,
  chosen,
  onChoose,
}: Props<Value>): ReactNode {
  const { raised, ground, accent } = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: raised }]}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          label={labels[value]}
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[
            styles.option,
            value === chosen && { borderColor: accent, backgroundColor: ground },
          ]}
        >
          <Text variant="caption" tone={value === chosen ? 'accent' : 'muted'}>
            {labels[value]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  option: {
    flexGrow: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
