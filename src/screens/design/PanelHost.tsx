import { createContext, use, useEffect, useReducer, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

const PanelCount = createContext<(change: number) => void>(() => undefined);

export function useCoverScreen(): void {
  const count = use(PanelCount);
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, [count]);
}

/** Where panels open. TalkBack knows nothing of modal views, so what they cover is hidden from it. */
export function PanelHost({ children }: { children: ReactNode }): ReactNode {
  const [open, count] = useReducer((sum: number, change: number) => sum + change, 0);
  return (
    <PanelCount value={count}>
      <Portal.Host>
        <View
          collapsable={false}
          importantForAccessibility={open > 0 ? 'no-hide-descendants' : 'auto'}
          style={{ flex: 1 }}
        >
          {children}
        </View>
      </Portal.Host>
    </PanelCount>
  );
}
