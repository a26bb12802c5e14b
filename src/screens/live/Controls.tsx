import type { ReactNode } from 'react';
import { CuffControl } from '../devices/CuffControl';
import { useApp } from '../state/app-context';
import { useLive } from '../state/use-live';
import { Control } from './Control';
import { MarkControl } from './MarkControl';

export function Controls({ onStop }: { onStop: () => void }): ReactNode {
  const { recorder } = useApp();
  const paused = useLive(recorder.activity) === 'paused';
  return (
    <>
      <CuffControl />
      <MarkControl />
      {paused ? (
        <Control label="Resume" icon="play" filled onPress={recorder.resume} />
      ) : (
        <Control label="Pause" icon="pause" onPress={recorder.pause} />
      )}
      <Control label="Stop" icon="stop" onPress={onStop} />
    </>
  );
}
