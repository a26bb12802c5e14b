import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { RADIUS, SPACE } from './tokens';
import { useAnnouncement } from './use-announcement';

export type Urgency = 'ink' | 'caution' | 'warning';

export const URGENCY_ICONS: Record<Urgency, IconName> = {
  ink: 'information-outline',
  caution: 'alert',
  warning: 'alert-octagon',
};

interface Props {
  title: string;
  detail?: string;
  urgency?: Urgency;
  actions?: Action[];
}

/** A banner: what is the matter, and what to do about it. */
export function Notice({ title, detail, urgency = 'caution', actions = [] }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: usePalette().raised }]}>
      <Icon name={URGENCY_ICONS[urgency]} tone={urgency} />
      <View style={styles.words}>
        <Text variant="label" tone={urgency}>
          {title}
        </Text>
        {detail !== undefined && <Text variant="note">{detail}</Text>}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} kind="plain" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACE.m - SPACE.xs,
    padding: SPACE.m,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.s,
    marginLeft: -SPACE.s,
    marginBottom: -SPACE.m + SPACE.xs,
  },
});
