import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { spanOf, type Journey } from '../../journey/journey';
import type { Edit } from '../../logbook/edits';
import { EmptyState } from '../design/EmptyState';
import { Notice } from '../design/Notice';
import { Page } from '../design/Page';
import { Pending } from '../design/Pending';
import { RadioRow } from '../design/Row';
import { Text } from '../design/Text';
import { SPACE } from '../design/tokens';
import { useNeighbours } from '../detail/use-neighbours';
import { useFormat } from '../wording/format';
import { MODE_ICONS, MODE_LABELS } from '../wording/modes';
import { EditPage, type EditorProps } from './EditPage';

const WORDS = { title: 'Merge', action: 'Merge journeys', doing: 'Merging' };

interface Pair {
  earlier: Journey;
  later: Journey;
}

const secondsApart = ({ earlier, later }: Pair): number =>
  Math.max(0, later.startedAt - spanOf(earlier).to) / 1000;

/** What trims hide where the two meet. A merge cannot keep it. */
function hiddenAtSeamS({ earlier, later }: Pair): number {
  const afterMs = earlier.untrimmed ? earlier.untrimmed.to - spanOf(earlier).to : 0;
  const beforeMs = later.untrimmed ? later.startedAt - later.untrimmed.from : 0;
  return (afterMs + beforeMs) / 1000;
}

function PairChoice({ opened, pairs }: EditorProps & { pairs: Pair[] }): ReactNode {
  const format = useFormat();

  const closest = pairs.reduce((a, b) => (secondsApart(b) < secondsApart(a) ? b : a));
  const [chosen, setChosen] = useState(closest);
  const { earlier, later } = chosen;
  const edit = useMemo(
    (): Edit => ({ kind: 'merge', id: earlier.id, laterId: later.id }),
    [earlier, later],
  );
  const hiddenS = hiddenAtSeamS(chosen);

  function rowOf(pair: Pair): ReactNode {
    const isBefore = pair.later.id === opened.journey.id;
    const { id, name, mode, distanceM, startedAt, utcOffsetMin } = isBefore
      ? pair.earlier
      : pair.later;
    const facts = [
      isBefore ? 'Before' : 'After',
      `${format.shortDay(startedAt, utcOffsetMin)} ${format.time(startedAt, utcOffsetMin)}`,
      format.distance(distanceM).text,
    ];
    return (
      <RadioRow
        key={id}
        icon={MODE_ICONS[mode]}
        title={name}
        detail={facts.join(' · ')}
        checked={pair.earlier.id === earlier.id}
        onChange={() => setChosen(pair)}
      />
    );
  }

  return (
    <EditPage opened={opened} edit={edit} words={WORDS}>
      {hiddenS > 0 && (
        <Notice
          title="What was trimmed between them will be lost"
          detail={`A trim hides ${format.roughDuration(hiddenS)} where these journeys meet. To keep that, take the trim back first.`}
        />
      )}
      <View role="radiogroup" aria-label="Merge with" style={{ gap: SPACE.s }}>
        {pairs.map(rowOf)}
      </View>
      <Text variant="note" tone="muted">
        The {format.roughDuration(secondsApart(chosen))} between them will be a pause.
        {earlier.mode !== later.mode && ` The mode will be ${MODE_LABELS[earlier.mode]}.`}
      </Text>
    </EditPage>
  );
}

export function MergeEditor({ opened }: EditorProps): ReactNode {
  const { journey } = opened;
  const query = useNeighbours(journey);
  const { earlier, later } = query.value ?? {};
  const pairs = [
    ...(earlier ? [{ earlier, later: journey }] : []),
    ...(later && later.state !== 'recording' ? [{ earlier: journey, later }] : []),
  ];
  if (pairs.length > 0) return <PairChoice opened={opened} pairs={pairs} />;
  return (
    <Page title={WORDS.title}>
      {query.value ? (
        <EmptyState
          icon="call-merge"
          title="Nothing to merge with"
          detail="There is no finished journey before or after this one."
        />
      ) : (
        <Pending query={query} />
      )}
    </Page>
  );
}
