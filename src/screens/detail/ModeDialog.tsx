import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MODES, type Journey, type Mode } from '../../journey/journey';
import { Button } from '../design/Button';
import { Panel } from '../design/Panel';
import { RadioRow } from '../design/Row';
import { useApp } from '../state/app-context';
import { useAttempt } from '../state/use-attempt';
import { MODE_ICONS, MODE_LABELS } from '../wording/modes';

export function ModeDialog({
  journey,
  onClose,
}: {
  journey: Journey;
  onClose: () => void;
}): ReactNode {
  const { journeys } = useApp().logbook;
  const attempt = useAttempt();
  function choose(mode: Mode): void {
    attempt(journeys.setMode(journey.id, mode));
    onClose();
  }
  return (
    <Panel
      title="Change mode"
      onDismiss={onClose}
      buttons={<Button kind="plain" label="Cancel" onPress={onClose} />}
    >
      <View role="radiogroup" aria-label="Mode">
        {MODES.map((mode) => (
          <RadioRow
            key={mode}
            icon={MODE_ICONS[mode]}
            title={MODE_LABELS[mode]}
            checked={mode === journey.mode}
            onChange={() => choose(mode)}
          />
        ))}
      </View>
    </Panel>
  );
}
