import type { ReactNode } from 'react';
import { Button } from '../design/Button';
import { Page } from '../design/Page';
import { useSetting } from '../state/use-setting';
import { Advice } from './Advice';
import { MonitoringSwitch, WHAT_MONITORING_SENDS } from './MonitoringSwitch';

export function SafetyScreen(): ReactNode {
  const [, setAccepted] = useSetting('safetyAccepted');
  return (
    <Page
      title="Before you set off"
      footer={<Button kind="filled" label="I understand" onPress={() => setAccepted(true)} />}
    >
      <Advice />
      <MonitoringSwitch detail={WHAT_MONITORING_SENDS} />
    </Page>
  );
}
