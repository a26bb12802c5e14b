import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '../state/app-context';
import { Text } from './Text';
import { usePalette } from './theme';
import { RADIUS, SPACE } from './tokens';
import { useAnnouncement } from './use-announcement';

const SHOWN_MS = 6000;

const ToastContext = createContext<(message: string) => void>(() => undefined);

/** Gives a function that shows a short message, which outlives the screen that sent it. */
export function useToast(): (message: string) => void {
  return use(ToastContext);
}

export function Toasts({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useApp();
  const { raised, muted } = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  const [message, setMessage] = useState<string>();
  useAnnouncement(message);
  useEffect(
    () => (message ? clock.after(SHOWN_MS, () => setMessage(undefined)) : undefined),
    [clock, message],
  );
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== undefined && (
        <View
          role="status"
          style={[styles.toast, { top, left, right, backgroundColor: raised, borderColor: muted }]}
        >
          <Text variant="caption">{message}</Text>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    margin: SPACE.s,
    padding: SPACE.m,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    // Unlike Paper's Snackbar, it never swallows a tap that was meant for what lies under it.
    pointerEvents: 'none',
  },
});
