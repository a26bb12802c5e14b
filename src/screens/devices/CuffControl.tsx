import { useState, type ReactNode } from 'react';
import { useToast } from '../design/Toasts';
import { Control } from '../live/Control';
import { useApp } from '../state/app-context';
import { useLive } from '../state/use-live';
import { CuffQuestion } from './CuffQuestion';

function StartCuff(): ReactNode {
  const { cuffLoop } = useApp();
  const [asking, setAsking] = useState(false);
  function answer(yes: boolean): void {
    setAsking(false);
    cuffLoop.consent(yes);
  }
  return (
    <>
      <Control label="Start cuff" icon="gauge-empty" onPress={() => setAsking(true)} />
      {asking && <CuffQuestion onAnswer={answer} />}
    </>
  );
}

/** Live's button for a cuff that the phone can inflate: a question to start, one tap to stop. */
export function CuffControl(): ReactNode {
  const { cuffLoop } = useApp();
  const toast = useToast();
  const phase = useLive(cuffLoop.state, (state) => state.phase);
  function stop(): void {
    cuffLoop.stop();
    toast('Cuff stopped. Take it off if it stays tight.');
  }
  if (phase === 'unavailable') return null;
  if (phase === 'off') return <StartCuff />;
  return <Control label="Stop cuff" icon="gauge" filled onPress={stop} />;
}
