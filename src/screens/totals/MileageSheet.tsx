import { useState, type ReactNode } from 'react';
import type { Mode } from '../../journey/journey';
import { ALL_TIME, type Span } from '../../journey/span';
import { tallyOf, type PeriodTotal } from '../../journey/tally';
import { UNITS } from '../../journey/units';
import { Button } from '../design/Button';
import { Panel } from '../design/Panel';
import { RadioRow } from '../design/Row';
import { Text } from '../design/Text';
import { WorkDialog } from '../design/WorkDialog';
import { useApp } from '../state/app-context';
import { useSetting } from '../state/use-setting';
import { useWork } from '../state/use-work';
import { useFormat } from '../wording/format';
import { MODE_LABELS } from '../wording/modes';

interface Props {
  mode: Mode | null;
  periodName: string;
  span: Span;
  inPeriod: PeriodTotal[];
  all: PeriodTotal[];
  onClose: () => void;
}

export function MileageSheet({ mode, periodName, span, inPeriod, all, onClose }: Props): ReactNode {
  const { exporter } = useApp();
  const format = useFormat();
  const work = useWork();
  const [units] = useSetting('units');
  const [allTime, setAllTime] = useState(inPeriod.length === 0);
  const unit = UNITS[units].distance;

  function share(): void {
    const { count } = tallyOf(allTime ? all : inPeriod);
    const query = { unit, mode, span: allTime ? ALL_TIME : span };
    work.run(
      'Writing the mileage log',
      (progress) => exporter.packMileageLog(query, (rowCount) => progress(rowCount / count)),
      (parcel) => parcel.share().then(onClose),
    );
  }

  const buttons = (
    <>
      <Button kind="plain" label="Close" onPress={onClose} />
      <Button kind="filled" label="Share" onPress={share} />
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
        detail={format.counted(tallyOf(inPeriod).count, 'journey')}
        checked={!allTime}
        disabled={inPeriod.length === 0}
        onChange={() => setAllTime(false)}
      />
      <RadioRow
        title="All time"
        detail={format.counted(tallyOf(all).count, 'journey')}
        checked={allTime}
        onChange={() => setAllTime(true)}
      />
      <Text variant="note" tone="muted">
        A CSV file for a spreadsheet, with a row for each journey and distances in {unit.name}.
      </Text>
      <WorkDialog work={work} />
    </Panel>
  );
}
