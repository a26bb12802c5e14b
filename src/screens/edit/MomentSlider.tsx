import type { ReactNode } from 'react';
import { timeWithin } from '../charts/chart-words';
import { TimeSlider } from '../charts/TimeSlider';
import type { OpenedJourney } from '../detail/opened-journey';
import { useFormat } from '../wording/format';

interface Props {
  label: string;
  opened: OpenedJourney;
  t: number;
  onChange: (t: number) => void;
  children?: ReactNode;
}

export function MomentSlider({ opened: { journey, trace }, ...slider }: Props): ReactNode {
  const time = timeWithin(journey, slider.t, useFormat(), 'exactTime');
  return (
    <TimeSlider
      {...slider}
      span={trace.span}
      caption={`${slider.label} at ${time}`}
      spoken={time}
    />
  );
}
