import { useEffect, type ReactNode } from 'react';
import type { Position } from '../../journey/geodesy';
import type { Journey } from '../../journey/journey';
import { Refusal } from '../../logbook/refusal';
import { timeWithin } from '../charts/chart-words';
import { Row } from '../design/Row';
import { Section } from '../design/Section';
import { useApp } from '../state/app-context';
import { useFormat, type Format } from '../wording/format';

function coordinatesOf({ lat, lon }: Position, format: Format): string {
  const degrees = (value: number): string => `${format.number(Math.abs(value), 4)}°`;
  return `${degrees(lat)} ${lat < 0 ? 'S' : 'N'}, ${degrees(lon)} ${lon < 0 ? 'W' : 'E'}`;
}

export function Places({ journey }: { journey: Journey }): ReactNode {
  const { logbook, diagnostics } = useApp();
  const format = useFormat();
  const { id, start, end, startPlace, endPlace, startedAt, endedAt } = journey;
  const unnamed = start !== null && (startPlace === null || endPlace === null);

  useEffect(() => {
    if (!unnamed) return;
    logbook.journeys.retryPlaces(id).catch((error: unknown) => {
      if (!(error instanceof Refusal)) diagnostics.report(error);
    });
  }, [logbook, diagnostics, id, unnamed]);

  if (!start || !end) return null;
  return (
    <Section title="Places">
      <Row
        icon="circle-outline"
        title={startPlace ?? coordinatesOf(start, format)}
        detail={`Started at ${timeWithin(journey, startedAt, format)}`}
      />
      <Row
        icon="square"
        title={endPlace ?? coordinatesOf(end, format)}
        detail={`Ended at ${timeWithin(journey, endedAt ?? end.t, format)}`}
      />
    </Section>
  );
}
