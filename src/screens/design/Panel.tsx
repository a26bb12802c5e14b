import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useCoverScreen } from './PanelHost';
import { Text } from './Text';
import { usePalette } from './theme';
import { RADIUS, SPACE } from './tokens';

const WIDEST = 480;
const PLACES = { top: 'flex-start', middle: 'center', bottom: 'flex-end' } as const;

interface Props {
  title: string;
  /** At the top it clears the keyboard; at the bottom it is a sheet. */
  place?: keyof typeof PLACES;
  /** For a tap outside and the system's Back. Without it, only a button closes the panel. */
  onDismiss?: () => void;
  children: ReactNode;
  buttons: ReactNode;
}

/** A dialog or a sheet, shown while it is mounted. Navigation hooks do not work inside it. */
export function Panel({ title, place = 'middle', onDismiss, children, buttons }: Props): ReactNode {
  const { ground, rule } = usePalette();
  // On iOS Paper puts a width and a maxWidth on different views, which pushes the panel aside.
  const width = Math.min(WIDEST, useSafeAreaFrame().width - 2 * SPACE.s);
  useCoverScreen();
  return (
    <Portal>
      <Modal
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss the dialog"
        style={[styles.overlay, { justifyContent: PLACES[place] }]}
        contentContainerStyle={[styles.holder, { width }]}
      >
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          style={[styles.panel, { backgroundColor: ground, borderColor: rule }]}
        >
          <Text role="heading" variant="title" numberOfLines={3}>
            {title}
          </Text>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <View style={styles.buttons}>{buttons}</View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { padding: SPACE.s, alignItems: 'center' },
  holder: { maxHeight: '100%', borderRadius: RADIUS.panel },
  panel: {
    flexShrink: 1,
    gap: SPACE.m,
    padding: SPACE.m,
    paddingTop: SPACE.l,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
  },
  content: { gap: SPACE.m },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE.m },
});
