import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Accessory } from '../../sensors/bluetooth/accessory';
import { Icon } from '../design/Icon';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { SPACE, TABULAR } from '../design/tokens';
import { useSetting } from '../state/use-setting';
import { useFormat } from '../wording/format';
import { KIND_ICONS } from '../wording/sensors';
import { identityOf, statusOf, titleOf, valueOf } from './device-words';

const BADGE = 40;
export const WORDS_INDENT = 52;

/** What a device is and how it does. Its value takes the line of its status, so the row stays put. */
export function DeviceSummary({ device }: { device: Accessory }): ReactNode {
  const { accent, raised } = usePalette();
  const format = useFormat();
  const [gpsSource] = useSetting('gpsSource');
  const { id, link, kinds, batteryPercent } = device;
  const isUp = link === 'up';
  const hasFailed = link === 'failed' || link === 'unrecognised';
  const [title, identity, status] = [titleOf(device), identityOf(device), statusOf(device, format)];
  const value = valueOf(device, format);
  const tags = [
    ...(id === gpsSource ? ['Preferred'] : []),
    ...(isUp && batteryPercent !== null ? [`Battery ${format.percent(batteryPercent).text}`] : []),
  ];
  const spoken = [identity, status, value, ...tags].filter(Boolean).join('. ');

  return (
    <View accessible role="group" aria-label={`${title}: ${spoken}`} style={styles.summary}>
      <View style={[styles.badge, { backgroundColor: isUp ? accent : raised }]}>
        <Icon
          name={kinds[0] ? KIND_ICONS[kinds[0]] : 'bluetooth'}
          tone={isUp ? 'ground' : 'muted'}
        />
      </View>
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="label" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {tags.map((tag) => (
            <Text key={tag} variant="fine" tone="muted">
              {tag}
            </Text>
          ))}
        </View>
        <Text variant="note" tone="muted">
          {identity}
        </Text>
        {value ? (
          <Text variant="caption" tone="accent" style={TABULAR}>
            {value}
          </Text>
        ) : (
          <Text variant="note" tone={hasFailed ? 'caution' : 'muted'}>
            {status}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: WORDS_INDENT - BADGE },
  badge: {
    width: BADGE,
    height: BADGE,
    borderRadius: BADGE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.s },
  title: { flexShrink: 1 },
});
