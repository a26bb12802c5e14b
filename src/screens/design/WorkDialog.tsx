import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useApp } from '../state/app-context';
import type { Job, Work } from '../state/use-work';
import { Button } from './Button';
import { Meter } from './Meter';
import { Panel } from './Panel';

/** Work that ends sooner would only make a dialog flash. */
const PATIENCE_MS = 400;

function JobDialog({ title, fraction, cancel }: Job): ReactNode {
  const { clock } = useApp();
  const [slow, setSlow] = useState(false);
  useEffect(() => clock.after(PATIENCE_MS, () => setSlow(true)), [clock]);
  if (!slow)
    return (
      <Portal>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </Portal>
    );
  return (
    <Panel title={title} buttons={<Button kind="plain" label="Cancel" onPress={cancel} />}>
      <Meter label={title} fraction={fraction} />
    </Panel>
  );
}

/** Holds off taps while work runs, and shows its progress with a way to cancel it. */
export function WorkDialog({ work: { job } }: { work: Work }): ReactNode {
  return job && <JobDialog {...job} />;
}
