import { useMemo, useState, type ReactNode } from 'react';
import type { Edit } from '../../logbook/edits';
import { Chart } from '../charts/Chart';
import { EditPage, type EditorProps } from './EditPage';
import { MomentSlider } from './MomentSlider';

const WORDS = { title: 'Split', action: 'Split journey', doing: 'Splitting' };

export function SplitEditor({ opened, cursorT }: EditorProps): ReactNode {
  const { id } = opened.journey;
  const { span, charts } = opened.trace;
  const [t, setT] = useState(cursorT ?? (span.from + span.to) / 2);
  const edit = useMemo((): Edit => ({ kind: 'split', id, t }), [id, t]);
  return (
    <EditPage opened={opened} edit={edit} words={WORDS}>
      <MomentSlider label="Split" opened={opened} t={t} onChange={setT}>
        {charts.speed && <Chart kind="speed" charts={charts} />}
      </MomentSlider>
    </EditPage>
  );
}
