import { memo, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Accessory } from '../../sensors/bluetooth/accessory';
import { Button } from '../design/Button';
import { IconButton } from '../design/IconButton';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { SPACE, TARGET } from '../design/tokens';
import { useScreens } from '../navigation/routes';
import { useApp } from '../state/app-context';
import { titleOf } from './device-words';
import { DeviceSheet } from './DeviceSheet';
import { DeviceSummary, WORDS_INDENT } from './DeviceSummary';

const CAUTIONS = {
  'base-mode': 'It is set up as a fixed Base station. Switch it to Rover.',
  'may-erase-readings': 'Some cuffs erase their stored readings when they connect.',
  'connect-to-identify': null,
};

interface Props {
  device: Accessory;
  radioOn: boolean;
}

function LinkActions({ device }: { device: Accessory }): ReactNode {
  const { accessories } = useApp();
  const { accent } = usePalette();
  const screens = useScreens();
  const title = titleOf(device);
  const connect = (): void => accessories.connect(device.id);
  const report = (): void => screens.navigate('Feedback', { accessoryServices: device.services });

  switch (device.link) {
    case 'idle':
    case 'failed':
      return (
        <Button kind="plain" label="Connect" spokenLabel={`Connect ${title}`} onPress={connect} />
      );
    case 'connecting':
    case 'listening':
      return <ActivityIndicator aria-label="Connecting" color={accent} style={styles.spinner} />;
    case 'unrecognised':
      return (
        <>
          <IconButton icon="refresh" tone="accent" label={`Try ${title} again`} onPress={connect} />
          <Button kind="plain" label="Report" spokenLabel={`Report ${title}`} onPress={report} />
        </>
      );
    case 'up':
    case 'waiting':
      return null;
  }
}

export const DeviceRow = memo(function DeviceRow({ device, radioOn }: Props): ReactNode {
  const [sheetOpen, setSheetOpen] = useState(false);
  const caution = device.hint && CAUTIONS[device.hint];
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <DeviceSummary device={device} />
        {radioOn && <LinkActions device={device} />}
        {device.saved && (
          <IconButton
            icon="cog-outline"
            tone="muted"
            label={`Options for ${titleOf(device)}`}
            onPress={() => setSheetOpen(true)}
          />
        )}
      </View>
      {caution && (
        <Text variant="note" tone="caution" style={styles.caution}>
          {caution}
        </Text>
      )}
      {sheetOpen && <DeviceSheet device={device} onClose={() => setSheetOpen(false)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.s },
  spinner: { width: TARGET },
  caution: { marginLeft: WORDS_INDENT },
});
