import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHART_LABELS, chartKindsOf } from '../charts/chart-words';
import { CursorSlider, type CursorProps } from '../charts/CursorSlider';
import { CursorValue } from '../charts/CursorValue';
import { Text } from '../design/Text';
import { SPACE } from '../design/tokens';
import { DASH } from '../wording/quantities';

/** The cursor and its values without the charts, to leave the room to the map. */
export function Readout(props: CursorProps): ReactNode {
  return (
    <View>
      <CursorSlider {...props} />
      <View aria-hidden style={styles.values}>
        {chartKindsOf(props.trace).map((kind) => (
          <View key={kind} style={styles.value}>
            <CursorValue kind={kind} cursor={props.cursor} placeholder={DASH} />
            <Text variant="fine" tone="muted">
              {CHART_LABELS[kind]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.s },
  value: { minWidth: '33%' },
});
