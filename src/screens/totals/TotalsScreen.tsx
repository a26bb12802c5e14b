import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Mode } from '../../journey/journey';
import { periodSpan, PERIODS, type Period } from '../../journey/periods';
import { tallyOf } from '../../journey/tally';
import { Button } from '../design/Button';
import { Choice } from '../design/Choice';
import { EmptyState } from '../design/EmptyState';
import { Page } from '../design/Page';
import { Pending } from '../design/Pending';
import { SPACE } from '../design/tokens';
import { ModeFilter } from '../journeys/ModeFilter';
import { useFormat } from '../wording/format';
import { MileageSheet } from './MileageSheet';
import { ModeTotals } from './ModeTotals';
import { PeriodChart } from './PeriodChart';
import { PeriodFigures } from './PeriodFigures';
import { useTimeline, useTotals, type TotalsByPeriod } from './use-totals';
import { MEASURE_LABELS, MEASURES, PERIOD_LABELS, periodName, type Measure } from './wording';

interface Props {
  totals: TotalsByPeriod;
  onChoosePeriod: (period: Period) => void;
}

function TotalsPage({ totals, onChoosePeriod }: Props): ReactNode {
  const [mode, setMode] = useState<Mode | null>(null);
  const [measure, setMeasure] = useState<Measure>('distanceM');
  const [sharing, setSharing] = useState(false);
  const timeline = useTimeline(totals, mode);
  const { period, chosen, all, inChosen } = timeline;
  const name = periodName(useFormat(), period, chosen);

  const share = (
    <Button
      kind="filled"
      icon="export-variant"
      label="Share mileage log"
      disabled={all.length === 0}
      onPress={() => setSharing(true)}
    />
  );
  return (
    <Page title="Totals" footer={share}>
      <View style={styles.group}>
        <Choice
          label="Period"
          values={PERIODS}
          labels={PERIOD_LABELS}
          chosen={period}
          onChoose={onChoosePeriod}
        />
        <ModeFilter chosen={mode} onChoose={setMode} />
      </View>
      <View style={styles.group}>
        <PeriodFigures name={name} tally={tallyOf(inChosen)} />
        <PeriodChart key={period} timeline={timeline} measure={measure} />
        <Choice
          label="The bars show"
          values={MEASURES}
          labels={MEASURE_LABELS}
          chosen={measure}
          onChoose={setMeasure}
        />
      </View>
      {mode === null && inChosen.length > 0 && <ModeTotals totals={inChosen} orderBy={measure} />}
      {sharing && (
        <MileageSheet
          mode={mode}
          periodName={name}
          span={periodSpan(period, chosen)}
          inPeriod={inChosen}
          all={all}
          onClose={() => setSharing(false)}
        />
      )}
    </Page>
  );
}

export function TotalsScreen(): ReactNode {
  const [period, setPeriod] = useState<Period>('month');
  const query = useTotals(period);
  if (query.value?.totals.length)
    return <TotalsPage totals={query.value} onChoosePeriod={setPeriod} />;
  return (
    <Page title="Totals">
      {query.value ? (
        <EmptyState
          icon="chart-bar"
          title="Nothing to add up yet"
          detail="Record or import a journey, and it counts towards its week, month and year."
        />
      ) : (
        <Pending query={query} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.s } });
