import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { usePalette } from './theme';
import { RADIUS } from './tokens';

const ToastContext = createContext<(message: string) => void>(() => undefined);

/** Gives a function that shows a short message, which outlives the screen that sent it. */
export function useToast(): (message: string) => void {
  return use(ToastContext);
}

export function Toasts({ children }: { children: ReactNode }): ReactNode {
  const { raised, muted } = usePalette();
  const { top } = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);
  return (
    <ToastContext value={setMessage}>
      <Portal.Host>{children}</Portal.Host>
      {message !== null && (
        <Snackbar
          key={message}
          visible
          role="status"
          duration={6000}
          onDismiss={() => setMessage(null)}
          wrapperStyle={[styles.place, { top }]}
          style={[styles.toast, { backgroundColor: raised, borderColor: muted }]}
        >
          <Text variant="caption">{message}</Text>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // At the top and deaf to touches, it is never in the way of Start, Stop or the tabs.
  place: { bottom: 'auto', pointerEvents: 'none' },
  toast: { borderWidth: 1, borderRadius: RADIUS.control },
});
