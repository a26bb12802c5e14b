import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../design/FittedText';
import { Icon } from '../design/Icon';
import { SPACE } from '../design/tokens';
import { useSize } from '../design/use-size';
import { useApp } from '../state/app-context';
import { useLive } from '../state/use-live';
import { useFormat } from '../wording/format';

const TEXT = { size: 24, weight: 'medium', tone: 'muted' } as const;

function Reception(): ReactNode {
  const { figures } = useApp().recorder;
  const format = useFormat();
  const [room, onLayout] = useSize();
  const satellites = useLive(figures, (now) => now.satellites);
  const accuracy = useLive(figures, ({ accuracyM }) =>
    accuracyM === null ? null : format.accuracy(accuracyM).figure,
  );
  const parts = [
    ...(satellites === null
      ? []
      : [{ text: `${format.number(satellites)} sats`, spoken: `${satellites} satellites` }]),
    ...(accuracy === null
      ? []
      : [{ text: `±${accuracy} m`, spoken: `accurate to ${accuracy} metres` }]),
  ];
  return (
    <View
      onLayout={onLayout}
      accessible
      role="group"
      aria-label={`GPS: ${parts.map(({ spoken }) => spoken).join(', ') || 'unknown'}`}
      style={styles.reception}
    >
      {room && (
        <FittedText {...TEXT} width={room.width}>
          {parts.map(({ text }) => text).join(' · ')}
        </FittedText>
      )}
    </View>
  );
}

export function StatusStrip(): ReactNode {
  const paused = useLive(useApp().recorder.activity) === 'paused';
  return (
    <View style={styles.strip}>
      <Icon name={paused ? 'pause' : 'circle'} tone={paused ? 'caution' : 'muted'} size={20} />
      <FittedText {...TEXT} width={96} tone={paused ? 'caution' : 'muted'}>
        {paused ? 'Paused' : 'Rec'}
      </FittedText>
      <Reception />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 40, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  reception: { flex: 1, alignItems: 'flex-end' },
});
