import { useCallback, useState, type ReactNode } from 'react';
import type { Journey } from '../../journey/journey';
import { splitLengthM, splitsOf } from '../../journey/splits';
import type { Trace } from '../../journey/trace';
import { DISTANCE_UNIT_M } from '../../journey/units';
import { Button } from '../design/Button';
import { Meter } from '../design/Meter';
import { Pending } from '../design/Pending';
import { Section } from '../design/Section';
import { useSetting } from '../state/use-setting';
import { watched } from './opened-journey';
import { SplitTable } from './SplitTable';
import { useSlowQuery } from './use-slow-query';

/** Splits take a pass over every point, so a longer journey's wait to be asked for. */
const MOST_POINTS_UNASKED = 30_000;

interface Props {
  journey: Journey;
  trace: Trace;
}

function ReadSplits({
  journey,
  trace,
  unitM,
  onCancel,
}: Props & { unitM: number; onCancel: () => void }): ReactNode {
  const lengthM = splitLengthM(journey.distanceM, unitM);
  const query = useSlowQuery(
    useCallback((progress) => splitsOf(watched(trace, progress), lengthM), [trace, lengthM]),
  );
  if (query.outdated) {
    return (
      <>
        <Meter label="Working out the splits" fraction={query.fraction} />
        <Button kind="plain" label="Cancel" spokenLabel="Cancel the splits" onPress={onCancel} />
      </>
    );
  }
  if (!query.value) return <Pending query={query} />;
  return (
    <SplitTable
      splits={query.value}
      unitM={unitM}
      asPace={journey.mode === 'foot'}
      hasAltitude={'altitude' in trace.charts}
    />
  );
}

export function Splits({ journey, trace }: Props): ReactNode {
  const [units] = useSetting('units');
  const [wanted, setWanted] = useState(journey.pointCount <= MOST_POINTS_UNASKED);
  const unitM = DISTANCE_UNIT_M[units];
  if (journey.distanceM < unitM) return null;
  return (
    <Section title="Splits">
      {wanted ? (
        <ReadSplits
          journey={journey}
          trace={trace}
          unitM={unitM}
          onCancel={() => setWanted(false)}
        />
      ) : (
        <Button label="Show splits" onPress={() => setWanted(true)} />
      )}
    </Section>
  );
}
