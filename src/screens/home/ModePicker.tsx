import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MODES, type Mode } from '../../journey/journey';
import { Icon } from '../design/Icon';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { RADIUS, SPACE } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { MODE_ICONS, MODE_LABELS } from '../wording/modes';

interface Props {
  chosen: Mode;
  onChoose: (mode: Mode) => void;
  disabled?: boolean;
}

export function ModePicker({ chosen, onChoose, disabled }: Props): ReactNode {
  const { accent, raised } = usePalette();
  return (
    <View role="radiogroup" aria-label="Transport mode" style={styles.grid}>
      {MODES.map((mode) => {
        const tone = mode === chosen ? 'accent' : 'muted';
        return (
          <Touchable
            key={mode}
            role="radio"
            label={MODE_LABELS[mode]}
            aria-checked={mode === chosen}
            disabled={disabled}
            onPress={() => onChoose(mode)}
            style={[
              styles.mode,
              mode === chosen && { borderColor: accent, backgroundColor: raised },
            ]}
          >
            <Icon name={MODE_ICONS[mode]} tone={tone} size={32} />
            <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
              {MODE_LABELS[mode]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  mode: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
});
