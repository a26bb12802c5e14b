import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { JourneyFilter } from '../../logbook/journey-list';
import { Button } from '../design/Button';
import { usePalette } from '../design/theme';
import { SPACE } from '../design/tokens';
import { ExportSheet } from '../exchange/ExportSheet';
import { useApp } from '../state/app-context';
import { useAttempt } from '../state/use-attempt';

interface Props {
  selected: ReadonlySet<string>;
  filter: JourneyFilter;
  onAdd: (ids: string[]) => void;
}

/** "Select all" takes every journey that matches, also those not yet scrolled to. */
export function SelectionBar({ selected, filter, onAdd }: Props): ReactNode {
  const { journeys } = useApp().logbook;
  const attempt = useAttempt();
  const [exportedIds, setExportedIds] = useState<string[] | null>(null);

  function openSheet(): void {
    Keyboard.dismiss();
    setExportedIds([...selected]);
  }

  return (
    <View style={[styles.bar, { borderColor: usePalette().rule }]}>
      <Button
        label="Select all"
        onPress={() => attempt(journeys.matchingIds(filter).then(onAdd))}
        style={styles.button}
      />
      <Button
        kind="filled"
        icon="export-variant"
        label="Export"
        disabled={selected.size === 0}
        onPress={openSheet}
        style={styles.button}
      />
      {exportedIds && <ExportSheet journeyIds={exportedIds} onClose={() => setExportedIds(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderTopWidth: 1,
  },
  button: { flex: 1 },
});
