import type { ReactNode } from 'react';
import { SwitchRow } from '../design/Row';
import { useSetting } from '../state/use-setting';

export const WHAT_MONITORING_SENDS =
  'Sends Datadog crashes, the phone’s model, when a recording starts and stops, its duration and number of points, the format of an export, and the kind of accessory (such as a blood pressure monitor) that fails to connect. Never a position, reading or name.';

export function MonitoringSwitch({ detail }: { detail: string }): ReactNode {
  const [monitoring, setMonitoring] = useSetting('monitoring');
  return (
    <SwitchRow
      icon="bug-outline"
      title="Crash and usage reports"
      detail={detail}
      checked={monitoring}
      onChange={setMonitoring}
    />
  );
}
