import type { ReactNode } from 'react';
import type { Overview } from '../../journey/overview';
import { CHART_LABELS } from '../charts/chart-words';
import { Choice } from '../design/Choice';
import { Section } from '../design/Section';
import { SHADED_SERIES, type ShadedSeries } from '../map/shading';

export type Colouring = ShadedSeries | 'plain';

interface Props {
  overview: Overview;
  chosen: Colouring;
  onChoose: (colouring: Colouring) => void;
}

export function ColourChoice({ overview: { line, charts }, ...choice }: Props): ReactNode {
  if (line.length < 2) return null;
  return (
    <Section title="Track colour">
      <Choice<Colouring>
        label="Track colour"
        values={['plain', ...SHADED_SERIES.filter((series) => charts[series])]}
        labels={{ plain: 'Plain', ...CHART_LABELS }}
        {...choice}
      />
    </Section>
  );
}
