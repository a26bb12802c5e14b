import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import type { Theme } from '../design/theme';

export function Themed({ theme, children }: { theme: Theme; children?: ReactNode }): ReactNode {
  const { ground, night } = theme.palette;
  // The window shows behind the app while the phone turns and the keyboard slides.
  useEffect(() => void setBackgroundColorAsync(ground), [ground]);
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={night ? 'light' : 'dark'} />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: ground }}>
        {children}
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}
