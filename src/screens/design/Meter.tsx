import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Live } from '../../time/live';
import { useLive } from '../state/use-live';
import { usePalette } from './theme';

/** A progress bar that follows a fraction without rendering anything around it. */
export function Meter({ label, fraction }: { label: string; fraction: Live<number> }): ReactNode {
  const { rule, accent } = usePalette();
  const percent = useLive(fraction, (value) => Math.round(value * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: rule }]}
    >
      <View style={[styles.bar, { backgroundColor: accent, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4, alignSelf: 'stretch' } });
