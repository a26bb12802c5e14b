import { useState, type ReactNode } from 'react';
import type { Mode } from '../../journey/journey';
import { ALL_TIME } from '../../journey/span';
import { startsOf, tallyOf, type PeriodTotal } from '../../journey/tally';
import { UNITS } from '../../journey/units';
import { Button } from '../design/Button';
import { Panel } from '../design/Panel';
import { RadioRow } from '../design/Row';
import { Text } from '../design/Text';
import { counted } from '../exchange/wording';
import { useApp } from '../state/app-context';
import { useAttempt } from '../state/use-attempt';
import { useSetting } from '../state/use-setting';
import { useFormat } from '../wording/format';
import { MODE_LABELS } from '../wording/modes';

interface Props {
  mode: Mode | null;
  periodName: string;
  inPeriod: PeriodTotal[];
  all: PeriodTotal[];
  onClose: () => void;
}

export function MileageSheet({ mode, periodName, inPeriod, all, onClose }: Props): ReactNode {
  const { exporter } = useApp();
  const format = useFormat();
  const attempt = useAttempt();
  const [units] = useSetting('units');
  const [allTime, setAllTime] = useState(inPeriod.length === 0);
  const [sharing, setSharing] = useState(false);
  const unit = UNITS[units].distance;

  async function share(): Promise<void> {
    setSharing(true);
    try {
      await exporter.shareMileageLog({ unit, mode, span: allTime ? ALL_TIME : startsOf(inPeriod) });
      onClose();
    } finally {
      setSharing(false);
    }
  }

  const buttons = (
    <>
      <Button kind="plain" label="Close" onPress={onClose} />
      <Button
        kind="filled"
        label={sharing ? 'Sharing…' : 'Share'}
        disabled={sharing}
        onPress={() => attempt(share())}
      />
    </>
  );
  return (
    <Panel
      title={mode ? `Mileage log: ${MODE_LABELS[mode]}` : 'Mileage log'}
      place="bottom"
      onDismiss={onClose}
      buttons={buttons}
    >
      <RadioRow
        title={periodName}
        detail={counted(format, tallyOf(inPeriod).count, 'journey')}
        checked={!allTime}
        disabled={inPeriod.length === 0}
        onChange={() => setAllTime(false)}
      />
      <RadioRow
        title="All time"
        detail={counted(format, tallyOf(all).count, 'journey')}
        checked={allTime}
        onChange={() => setAllTime(true)}
      />
      <Text variant="note" tone="muted">
        A CSV file for a spreadsheet, with a row for each journey and distances in {unit.name}.
      </Text>
    </Panel>
  );
}
