import type { ReactNode } from 'react';
import type { Journey } from '../../journey/journey';
import type { Moment } from '../../journey/moment';
import type { Trace } from '../../journey/trace';
import { useLive } from '../state/use-live';
import { useFormat } from '../wording/format';
import { CHART_LABELS, chartKindsOf, quantityAt, timeWithin } from './chart-words';
import type { Cursor } from './cursor';
import { TimeSlider } from './TimeSlider';

export interface CursorProps {
  trace: Trace;
  cursor: Cursor;
  journey: Journey;
}

const UNMOVED = { caption: 'Slide to any moment', spoken: 'No moment chosen' };

export function CursorSlider({
  trace,
  cursor,
  journey,
  children,
}: CursorProps & { children?: ReactNode }): ReactNode {
  const format = useFormat();
  const [t, latest] = [useLive(cursor.time), useLive(cursor.moment)];

  function wordsFor(moment: Moment): typeof UNMOVED {
    const time = timeWithin(journey, moment.t, format, 'exactTime');
    const distance = format.distance(moment.vertex?.distanceM ?? 0);
    const values = chartKindsOf(trace).map(
      (kind) => `${CHART_LABELS[kind]} ${quantityAt(format, kind, moment).spoken}`,
    );
    return {
      caption: `${time} · ${distance.text}`,
      spoken: [time, distance.spoken, ...values].join(', '),
    };
  }

  return (
    <TimeSlider
      label="Cursor"
      {...(latest ? wordsFor(latest) : UNMOVED)}
      span={trace.span}
      t={t}
      onChange={cursor.moveTo}
    >
      {children}
    </TimeSlider>
  );
}
