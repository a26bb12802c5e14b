import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { SPACE } from './tokens';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, or that failed. */
export function EmptyState({ icon, title, detail, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} tone="muted" size={48} />
      <Text variant="title" style={styles.words}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text tone="muted" style={styles.words}>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    padding: SPACE.l,
  },
  words: { textAlign: 'center' },
});
