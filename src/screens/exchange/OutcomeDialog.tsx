import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FileOutcome } from '../../exchange/import/outcome';
import { describeProblem } from '../../exchange/import/problem';
import { Button } from '../design/Button';
import { Icon } from '../design/Icon';
import { URGENCY_ICONS } from '../design/Notice';
import { Panel } from '../design/Panel';
import { Text } from '../design/Text';
import { SPACE } from '../design/tokens';
import { useScreens } from '../navigation/routes';
import { useFormat } from '../wording/format';
import { describeYield } from './wording';

function OutcomeRow({ outcome }: { outcome: FileOutcome }): ReactNode {
  const { fileName, problem } = outcome;
  const gave = describeYield(useFormat(), outcome);
  const lines = [gave, problem && describeProblem(problem)].filter(Boolean);
  return (
    <View accessible role="listitem" style={styles.row}>
      <Icon
        name={problem ? URGENCY_ICONS.caution : 'check'}
        tone={problem ? 'caution' : 'accent'}
      />
      <View style={styles.words}>
        <Text variant="label">{fileName}</Text>
        <Text variant="note" tone="muted">
          {lines.join('\n') || 'This file has no journeys in it.'}
        </Text>
      </View>
    </View>
  );
}

interface Props {
  outcomes: FileOutcome[];
  onClose: () => void;
}

/** What became of each file, those with a problem first, and the way to what was added. */
export function OutcomeDialog({ outcomes, onClose }: Props): ReactNode {
  const screens = useScreens();
  const format = useFormat();
  const added = outcomes.flatMap((outcome) => outcome.added);
  const troubled = outcomes.filter(({ problem }) => problem);
  const sound = outcomes.filter(({ problem }) => !problem);

  function show(): void {
    onClose();
    if (added.length === 1) screens.navigate('Detail', { id: added[0]!.id });
    else screens.navigate('Tabs', { screen: 'Journeys' }, { pop: true });
  }

  const buttons = (
    <>
      <Button kind="plain" label="Close" onPress={onClose} />
      {added.length > 0 && (
        <Button
          kind="filled"
          label={added.length === 1 ? 'Open journey' : 'Show journeys'}
          onPress={show}
        />
      )}
    </>
  );
  const title = `${added.length > 0 ? format.counted(added.length, 'journey') : 'Nothing'} added`;
  return (
    <Panel title={title} onDismiss={onClose} buttons={buttons}>
      {troubled.length > 0 && sound.length > 0 && (
        <Text tone="muted">
          {format.number(troubled.length)} of {format.counted(outcomes.length, 'file')} had a
          problem.
        </Text>
      )}
      <View role="list" style={styles.list}>
        {[...troubled, ...sound].map((outcome, index) => (
          <OutcomeRow key={index} outcome={outcome} />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.m },
  row: { flexDirection: 'row', gap: SPACE.m },
  words: { flex: 1 },
});
