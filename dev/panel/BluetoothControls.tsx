import type { ReactNode } from 'react';
import type { SimulatedBluetooth } from '../../test/stand-ins/bluetooth/simulated-bluetooth';
import { Switch } from './inputs';

export function BluetoothControls({
  bluetooth: { radio, peripherals },
}: {
  bluetooth: SimulatedBluetooth;
}): ReactNode {
  return (
    <fieldset>
      <legend>Bluetooth</legend>
      <Switch label="Bluetooth off" live={radio.power} on={false} off={true} />
      <Switch label="Bluetooth denied" live={radio.permitted} on={false} off={true} />
      <Switch label="Scan needs location" live={radio.location} on={false} off={true} />
      <Switch label="In a crowd" live={radio.crowded} on={true} off={false} />
      {Object.values(peripherals).map(({ label, power }) => (
        <Switch key={label} label={label} live={power} on={true} off={false} />
      ))}
      <Switch label="Receiver at 25 Hz" live={peripherals.receiver.rateHz} on={25} off={4} />
    </fieldset>
  );
}
