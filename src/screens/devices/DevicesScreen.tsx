import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../design/Button';
import { Page } from '../design/Page';
import { Section } from '../design/Section';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { SPACE } from '../design/tokens';
import { useApp } from '../state/app-context';
import { useLive } from '../state/use-live';
import { useFormat } from '../wording/format';
import type { Group } from './arrangement';
import { CuffQuestion } from './CuffQuestion';
import { DeviceRow } from './DeviceRow';
import { ScanNotice } from './ScanNotice';
import { useScan } from './use-scan';

function Scanning(): ReactNode {
  return (
    <View style={styles.scanning}>
      <ActivityIndicator aria-hidden color={usePalette().accent} />
      <Text variant="caption" tone="muted">
        Scanning
      </Text>
    </View>
  );
}

function SparkFunHint(): ReactNode {
  return (
    <Section title="Is a SparkFun RTK receiver missing?">
      <Text variant="note" tone="muted">
        It must be switched to BLE once. Choose Config on the unit, join its Wi-Fi network “RTK
        Config” and open rtk.local. Under System Configuration set Bluetooth Protocol to BLE, then
        save and restart.
      </Text>
    </Section>
  );
}

function OtherDevices({ rows }: { rows: ReactNode[] }): ReactNode {
  const [shown, setShown] = useState(false);
  const count = useFormat().number(rows.length);
  if (rows.length === 0) return null;
  if (shown) return <Section title="Other devices">{rows}</Section>;
  return <Button label={`Show other devices (${count})`} onPress={() => setShown(true)} />;
}

export function DevicesScreen(): ReactNode {
  const { accessories, cuffLoop } = useApp();
  const { radio, scan, hint, places } = useScan();
  const asking = useLive(cuffLoop.state, (state) => state.asking);
  const radioOn = radio === 'on';
  const scanning = scan === 'scanning' || radio === 'unknown';
  const scanned = radioOn && scan === 'idle';

  const rowsOf = (wanted: Group): ReactNode[] =>
    places
      .filter(({ group }) => group === wanted)
      .map(({ device }) => <DeviceRow key={device.id} device={device} radioOn={radioOn} />);
  const [saved, nearby] = [rowsOf('saved'), rowsOf('nearby')];
  const scanButton = <Button kind="plain" icon="refresh" label="Scan" onPress={accessories.scan} />;

  return (
    <Page title="Devices" actions={scanning ? <Scanning /> : scanned && scanButton}>
      <ScanNotice radio={radio} scan={scan} />
      {saved.length > 0 && <Section title="Saved">{saved}</Section>}
      {(scanning || scanned) && (
        <>
          <Section title="Nearby">
            {nearby}
            {nearby.length === 0 && (
              <Text>
                {scanning ? 'Looking for receivers and sensors.' : 'No receiver or sensor found.'}{' '}
                Switch yours on, keep it close, and close any other app that uses it.
              </Text>
            )}
          </Section>
          <OtherDevices rows={rowsOf('others')} />
          {hint === 'sparkfun-ble' && <SparkFunHint />}
        </>
      )}
      {asking && <CuffQuestion onAnswer={cuffLoop.consent} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  scanning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    padding: SPACE.m - SPACE.xs,
  },
});
