import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MODES, type Mode } from '../../journey/journey';
import { Chip } from '../design/Chip';
import { SPACE } from '../design/tokens';
import { MODE_ICONS, MODE_LABELS } from '../wording/modes';

interface Props {
  chosen: Mode | null;
  onChoose: (mode: Mode | null) => void;
}

/** It scrolls sideways through the screen's margins, so a cut-off chip shows that there are more. */
export const ModeFilter = memo(function ModeFilter({ chosen, onChoose }: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <View role="radiogroup" aria-label="Filter by mode" style={styles.chips}>
        <Chip
          label="All"
          spokenLabel="All modes"
          checked={chosen === null}
          onPress={() => onChoose(null)}
        />
        {MODES.map((mode) => (
          <Chip
            key={mode}
            label={MODE_LABELS[mode]}
            icon={MODE_ICONS[mode]}
            checked={chosen === mode}
            onPress={() => onChoose(mode)}
          />
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.m },
  chips: { flexDirection: 'row', gap: SPACE.s, paddingHorizontal: SPACE.m },
});
