import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Mode } from '../../journey/journey';
import { AircraftView } from '../aircraft/AircraftView';
import { SPACE } from '../design/tokens';
import { useApp } from '../state/app-context';
import { LAYOUTS } from './figure-layouts';
import { FigureRow } from './FigureRow';
import { HealthRow } from './HealthRow';

const SIZES = { first: 144, second: 48, third: 36 };

export function Figures({ mode, landscape }: { mode: Mode; landscape: boolean }): ReactNode {
  const { figures, points } = useApp().recorder;
  const { first, second, third } = LAYOUTS[mode];
  const lead = first ? (
    <FigureRow source={figures} gauges={[first]} size={SIZES.first} />
  ) : (
    <AircraftView fixes={points} style={styles.aircraft} />
  );
  const secondRow = <FigureRow source={figures} gauges={second} size={SIZES.second} />;
  const thirdRow = <FigureRow source={figures} gauges={third} size={SIZES.third} />;
  return (
    <View style={styles.column}>
      {landscape ? (
        <View style={styles.sideBySide}>
          <View style={styles.narrowColumn}>{lead}</View>
          <View style={styles.column}>
            {secondRow}
            {thirdRow}
          </View>
        </View>
      ) : (
        <>
          {!first && secondRow}
          {lead}
          {first && secondRow}
          {thirdRow}
        </>
      )}
      <HealthRow size={SIZES.third} />
    </View>
  );
}

// Shares of the height are in the units of FigureRow's: about the dp that each would like.
const styles = StyleSheet.create({
  column: { flex: 1 },
  narrowColumn: { flex: 0.8 },
  sideBySide: { flex: 200, flexDirection: 'row', gap: SPACE.s },
  aircraft: { flex: 220 },
});
