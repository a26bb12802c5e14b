import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ALL_TIME, fractionOf } from '../../journey/span';
import type { Edit } from '../../logbook/edits';
import { Chart } from '../charts/Chart';
import { SwitchRow } from '../design/Row';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { EditPage, type EditorProps } from './EditPage';
import { MomentSlider } from './MomentSlider';

const TRIMMING = { title: 'Trim', action: 'Trim journey', doing: 'Trimming' };
const RESTORING = { title: 'Trim', action: 'Restore journey', doing: 'Restoring' };

export function TrimEditor({ opened }: EditorProps): ReactNode {
  const { id, untrimmed } = opened.journey;
  const { span, charts } = opened.trace;
  const [from, setFrom] = useState(span.from);
  const [to, setTo] = useState(span.to);
  const [restoring, setRestoring] = useState(false);
  const edit = useMemo(
    (): Edit => ({ kind: 'trim', id, window: restoring ? ALL_TIME : { from, to } }),
    [id, restoring, from, to],
  );
  const veil = [styles.veil, { backgroundColor: `${usePalette().raised}CC` }];
  return (
    <EditPage
      opened={opened}
      edit={edit}
      words={restoring ? RESTORING : TRIMMING}
      changesNothing={!restoring && from === span.from && to === span.to}
    >
      {untrimmed && (
        <SwitchRow title="Take the trim back" checked={restoring} onChange={setRestoring} />
      )}
      {!restoring && (
        <View>
          {charts.speed && (
            <Chart kind="speed" charts={charts}>
              <View style={[veil, { left: 0, width: `${100 * fractionOf(span, from)}%` }]} />
              <View style={[veil, { right: 0, left: `${100 * fractionOf(span, to)}%` }]} />
            </Chart>
          )}
          <MomentSlider
            label="Start"
            opened={opened}
            t={from}
            onChange={(t) => setFrom(Math.min(t, to))}
          />
          <MomentSlider
            label="End"
            opened={opened}
            t={to}
            onChange={(t) => setTo(Math.max(t, from))}
          />
          <Text variant="note" tone="muted">
            What you cut off is kept out of figures and exports, but not deleted.
          </Text>
        </View>
      )}
    </EditPage>
  );
}

const styles = StyleSheet.create({ veil: { position: 'absolute', top: 0, bottom: 0 } });
