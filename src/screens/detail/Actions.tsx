import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Journey } from '../../journey/journey';
import { nameOf } from '../../journey/name';
import { Button } from '../design/Button';
import { NameDialog } from '../design/NameDialog';
import { SPACE } from '../design/tokens';
import { ExportSheet } from '../exchange/ExportSheet';
import { useScreens } from '../navigation/routes';
import { useApp } from '../state/app-context';
import { DeleteJourneyDialog } from './DeleteJourneyDialog';

export function Actions({ journey }: { journey: Journey }): ReactNode {
  const { journeys } = useApp().logbook;
  const screens = useScreens();
  const [dialog, setDialog] = useState<'export' | 'rename' | 'delete' | null>(null);
  const close = (): void => setDialog(null);
  // Deleting can wait for an export, and the user may have left by then.
  const leave = (): void => (screens.isFocused() ? screens.goBack() : undefined);
  return (
    <View style={styles.row}>
      <Button
        kind="filled"
        icon="export-variant"
        label="Export"
        onPress={() => setDialog('export')}
        style={styles.main}
      />
      <Button kind="plain" label="Rename" onPress={() => setDialog('rename')} />
      <Button kind="plain" tone="warning" label="Delete" onPress={() => setDialog('delete')} />
      {dialog === 'export' && <ExportSheet journeyIds={[journey.id]} onClose={close} />}
      {dialog === 'rename' && (
        <NameDialog
          title="Rename journey"
          name={journey.name}
          placeholder={nameOf({ ...journey, givenName: null })}
          onSave={(name) => journeys.rename(journey.id, name)}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <DeleteJourneyDialog journey={journey} onDeleted={leave} onClose={close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  main: { flexGrow: 1 },
});
