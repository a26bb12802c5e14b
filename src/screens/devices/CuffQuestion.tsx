import type { ReactNode } from 'react';
import { Button } from '../design/Button';
import { Notice } from '../design/Notice';
import { Panel } from '../design/Panel';
import { Text } from '../design/Text';
import { useIsUnderway } from '../state/use-recorder';

/** The only way to a yes for the cuff loop, on Devices and on Live alike. */
export function CuffQuestion({ onAnswer }: { onAnswer: (yes: boolean) => void }): ReactNode {
  const recording = useIsUnderway() ? 'this recording' : 'the next recording';
  const buttons = (
    <>
      <Button kind="plain" label="Not now" onPress={() => onAnswer(false)} />
      <Button kind="filled" label="Allow inflating" onPress={() => onAnswer(true)} />
    </>
  );
  return (
    <Panel
      title="Inflate the cuff every minute?"
      onDismiss={() => onAnswer(false)}
      buttons={buttons}
    >
      <Notice
        urgency="warning"
        title="The driver, rider or pilot must not wear it"
        detail="Take the cuff off if it stays tight."
      />
      <Text>
        A yes covers {recording} only, and Stop cuff ends it at any time. Frequent squeezing
        restricts blood flow, so rest the arm every 15 minutes. Readings are not for medical use.
      </Text>
    </Panel>
  );
}
