import type { ReactNode } from 'react';
import { INTERNAL_GPS } from '../../journey/settings';
import type { Accessory } from '../../sensors/bluetooth/accessory';
import { Button } from '../design/Button';
import { Panel } from '../design/Panel';
import { Row, SwitchRow } from '../design/Row';
import { useApp } from '../state/app-context';
import { useAttempt } from '../state/use-attempt';
import { useSetting } from '../state/use-setting';
import { useFormat } from '../wording/format';
import { statusOf, titleOf } from './device-words';

interface Props {
  device: Accessory;
  onClose: () => void;
}

/** The settings of a saved device. */
export function DeviceSheet({ device, onClose }: Props): ReactNode {
  const { accessories } = useApp();
  const attempt = useAttempt();
  const format = useFormat();
  const [gpsSource, setGpsSource] = useSetting('gpsSource');
  const { id, kinds, autoConnect, droppedPackets } = device;

  function forget(): void {
    onClose();
    attempt(accessories.forget(id));
  }

  const buttons = (
    <>
      <Button kind="plain" tone="warning" label="Forget" onPress={forget} />
      <Button kind="filled" label="Done" onPress={onClose} />
    </>
  );
  return (
    <Panel title={titleOf(device)} place="bottom" onDismiss={onClose} buttons={buttons}>
      <Row
        title={statusOf(device, format)}
        detail={`Malformed packets dropped: ${format.number(droppedPackets)}`}
      />
      <SwitchRow
        title="Auto-connect"
        detail="Joins by itself whenever it is in reach"
        checked={autoConnect}
        onChange={(checked) => attempt(accessories.setAutoConnect(id, checked))}
      />
      {kinds.includes('gps') && (
        <SwitchRow
          title="Preferred GPS source"
          detail="The phone takes over when it has no fix"
          checked={id === gpsSource}
          onChange={(checked) => setGpsSource(checked ? id : INTERNAL_GPS)}
        />
      )}
    </Panel>
  );
}
