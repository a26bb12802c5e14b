import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApp } from '../state/app-context';
import { FailedScreen } from './FailedScreen';
import { RecordingBar } from './RecordingBar';
import { ScreenGuard } from './ScreenGuard';

/** What every screen of the stack gets. The top inset is left to it, as a map runs under that. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const { report } = useApp().diagnostics;
  const { left, right, bottom } = useSafeAreaInsets();
  const { name } = useRoute();
  return (
    <View style={{ flex: 1, paddingLeft: left, paddingRight: right, paddingBottom: bottom }}>
      <ScreenGuard onFailure={report} fallback={(retry) => <FailedScreen retry={retry} />}>
        {children}
      </ScreenGuard>
      {name !== 'Live' && name !== 'Tabs' && <RecordingBar />}
    </View>
  );
}
