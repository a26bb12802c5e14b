import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Journey, Marker } from '../../journey/journey';
import { timeWithin } from '../charts/chart-words';
import { Button } from '../design/Button';
import { ConfirmDialog } from '../design/ConfirmDialog';
import { IconButton } from '../design/IconButton';
import { NameDialog } from '../design/NameDialog';
import { Row } from '../design/Row';
import { Section } from '../design/Section';
import { Touchable } from '../design/Touchable';
import { markerName } from '../map/TrackPins';
import { useApp } from '../state/app-context';
import { useAttempt } from '../state/use-attempt';
import { useFormat } from '../wording/format';

/** An imported file can bring hundreds. */
const ROWS_AT_A_TIME = 20;

interface Props {
  journey: Journey;
  onShow: (t: number) => void;
}

function MarkerRow({
  journey,
  onShow,
  marker,
  index,
}: Props & { marker: Marker; index: number }): ReactNode {
  const { markers } = useApp().logbook;
  const attempt = useAttempt();
  const [dialog, setDialog] = useState<'name' | 'delete' | null>(null);
  const close = (): void => setDialog(null);
  const name = markerName(marker, index);
  const time = timeWithin(journey, marker.t, useFormat(), 'exactTime');
  return (
    <View style={styles.row}>
      <Touchable
        label={`Move the cursor to ${name}, ${time}`}
        onPress={() => onShow(marker.t)}
        style={styles.words}
      >
        <Row icon="map-marker" title={name} detail={time} />
      </Touchable>
      <IconButton
        label={`Name ${name}`}
        icon="pencil-outline"
        tone="accent"
        onPress={() => setDialog('name')}
      />
      <IconButton
        label={`Delete ${name}`}
        icon="trash-can-outline"
        tone="muted"
        onPress={() => setDialog('delete')}
      />
      {dialog === 'name' && (
        <NameDialog
          title="Name this marker"
          name={marker.name ?? ''}
          onSave={(typed) => markers.rename(journey.id, marker, typed.trim() || null)}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={`Delete “${name}”?`}
          detail="The track stays as it is."
          confirmLabel="Delete"
          destructive
          onConfirm={() => attempt(markers.remove(journey.id, marker))}
          onClose={close}
        />
      )}
    </View>
  );
}

export function Markers({ markers, ...shared }: Props & { markers: Marker[] }): ReactNode {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (markers.length === 0) return null;
  return (
    <Section title="Markers">
      {markers.slice(0, shown).map((marker, index) => (
        <MarkerRow
          key={[marker.t, marker.lat, marker.lon].join()}
          marker={marker}
          index={index}
          {...shared}
        />
      ))}
      {markers.length > shown && (
        <Button label="Show more markers" onPress={() => setShown(shown + ROWS_AT_A_TIME)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
