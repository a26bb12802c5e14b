import { useState, type ReactNode } from 'react';
import type { Journey } from '../../journey/journey';
import type { Cursor } from '../charts/cursor';
import { LinkRow } from '../design/Row';
import { Section } from '../design/Section';
import { useScreens, type Routes } from '../navigation/routes';
import { useIsUnderway } from '../state/use-recorder';
import { useStart } from '../state/use-start';
import { MODE_ICONS, MODE_LABELS } from '../wording/modes';
import { ModeDialog } from './ModeDialog';
import { useNeighbours } from './use-neighbours';

export function EditLinks({ journey, cursor }: { journey: Journey; cursor: Cursor }): ReactNode {
  const { id, mode, untrimmed } = journey;
  const screens = useScreens();
  const start = useStart();
  const underway = useIsUnderway();
  const isLatest = useNeighbours(journey).value?.later === null;
  const [choosingMode, setChoosingMode] = useState(false);
  const edit = (kind: Routes['Edit']['kind']): void =>
    screens.navigate('Edit', { id, kind, t: cursor.time.get() ?? undefined });
  return (
    <Section title="Edit">
      <LinkRow
        icon={MODE_ICONS[mode]}
        title="Change mode"
        detail={MODE_LABELS[mode]}
        onPress={() => setChoosingMode(true)}
      />
      <LinkRow
        icon="content-cut"
        title="Trim"
        detail={untrimmed ? 'Cut off more, or take the trim back' : 'Cut off the start or the end'}
        onPress={() => edit('trim')}
      />
      <LinkRow
        icon="call-split"
        title="Split"
        detail="Make two journeys at the cursor"
        onPress={() => edit('split')}
      />
      <LinkRow
        icon="call-merge"
        title="Merge"
        detail="Join the journey before or after"
        onPress={() => edit('merge')}
      />
      {isLatest && !underway && !untrimmed && (
        <LinkRow
          icon="record-circle-outline"
          title="Continue"
          detail="Record more of this journey"
          onPress={() => start({ continueId: id })}
        />
      )}
      {choosingMode && <ModeDialog journey={journey} onClose={() => setChoosingMode(false)} />}
    </Section>
  );
}
