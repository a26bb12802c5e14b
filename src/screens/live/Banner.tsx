import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../design/FittedText';
import { Icon } from '../design/Icon';
import { URGENCY_ICONS } from '../design/Notice';
import { SPACE } from '../design/tokens';
import { useAnnouncement } from '../design/use-announcement';
import { useSize } from '../design/use-size';
import { useApp } from '../state/app-context';
import { useGravestAlert } from './use-gravest-alert';

/** Its slot is always there, so that no figure moves when it has something to say. */
export function Banner(): ReactNode {
  const { handset } = useApp();
  const [room, onLayout] = useSize();
  const alert = useGravestAlert();
  const announced = alert?.urgency === 'ink' ? undefined : alert?.title;
  const width = (room?.width ?? 0) - 20 - SPACE.s;

  useAnnouncement(announced);
  useEffect(() => {
    if (announced) handset.vibrate();
  }, [handset, announced]);

  return (
    <View onLayout={onLayout} style={styles.slot}>
      {alert && room && (
        <View accessible role="alert" style={styles.banner}>
          <Icon name={URGENCY_ICONS[alert.urgency]} tone={alert.urgency} size={20} />
          <View>
            <FittedText size={24} width={width} tone={alert.urgency}>
              {alert.title}
            </FittedText>
            <FittedText size={14} width={width} tone="muted" weight="medium">
              {alert.detail}
            </FittedText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { height: 48 },
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
