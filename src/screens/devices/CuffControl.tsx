import type { ReactNode } from 'react';
import { Control } from '../live/Control';
import { useApp } from '../state/app-context';
import { useLive } from '../state/use-live';

export function CuffControl(): ReactNode {
  const { cuffLoop } = useApp();
  const { phase } = useLive(cuffLoop.state);
  return (
    phase !== 'unavailable' && <Control label="Cuff off" icon="gauge" onPress={cuffLoop.stop} />
  );
}
