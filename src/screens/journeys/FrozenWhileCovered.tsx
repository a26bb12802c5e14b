import { useIsFocused } from '@react-navigation/native';
import { Suspense, use, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const NEVER = new Promise<never>(() => undefined);

function Suspending(): ReactNode {
  return use(NEVER);
}

/**
 * A covered screen may have no size. FlashList would then find all its rows 0 high, mount every
 * one and lose its place. Suspended, it keeps its state and measures nothing.
 */
export function FrozenWhileCovered({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const frame = useRef<View>(null);
  const [frozen, setFrozen] = useState(false);
  useLayoutEffect(() => setFrozen(!focused && frame.current?.offsetWidth === 0), [focused]);
  return (
    <View ref={frame} style={{ flex: 1 }}>
      <Suspense>
        {frozen && <Suspending />}
        {children}
      </Suspense>
    </View>
  );
}
