import { useEffect, useState, type ReactNode } from 'react';
import { useApp } from '../state/app-context';
import { Control } from './Control';

const ANSWER_SHOWN_MS = 2000;

/** Answers on the button itself and with a vibration, so that the eyes can stay ahead. */
export function MarkControl(): ReactNode {
  const { recorder, handset, clock } = useApp();
  const [answer, setAnswer] = useState<{ marked: boolean }>();
  useEffect(
    () => answer && clock.after(ANSWER_SHOWN_MS, () => setAnswer(undefined)),
    [answer, clock],
  );

  function mark(): void {
    // A bump in the road makes two taps of one.
    if (answer?.marked) return;
    const marked = recorder.mark();
    if (marked) handset.vibrate();
    setAnswer({ marked });
  }

  const label = answer ? (answer.marked ? 'Marked' : 'No fix') : 'Mark';
  return (
    <Control
      label={label}
      icon={answer?.marked ? 'check' : 'map-marker-plus'}
      filled={answer?.marked}
      onPress={mark}
    />
  );
}
