import type { ReactNode } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { Size } from '../src/screens/design/use-size';
import { useLive } from '../src/screens/state/use-live';
import type { Live } from '../src/time/live';

/** Room for a status bar and a home bar, so that a screen which ignores them shows it here. */
const UPRIGHT_INSETS = { top: 20, right: 0, bottom: 12, left: 0 };
const SIDEWAYS_INSETS = { top: 0, right: 12, bottom: 8, left: 20 };

interface Props {
  size: Size;
  inFront: Live<boolean>;
  children: ReactNode;
}

export function PhoneFrame({ size, inFront, children }: Props): ReactNode {
  return (
    <main className="phone" style={size}>
      <SafeAreaFrameContext value={{ x: 0, y: 0, ...size }}>
        <SafeAreaInsetsContext value={size.width > size.height ? SIDEWAYS_INSETS : UPRIGHT_INSETS}>
          {children}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      {!useLive(inFront) && <div className="phone-cover">Another app is in front</div>}
    </main>
  );
}
