import { useCallback } from 'react';
import { Cancelled } from '../../time/progress';
import { useToast } from '../design/Toasts';
import { explain, isForeseen } from '../wording/failures';
import { useApp } from './app-context';

/** Gives a function that sees an action through, and tells the user when it fails. */
export function useAttempt(): (action: Promise<unknown>) => void {
  const { diagnostics } = useApp();
  const toast = useToast();
  return useCallback(
    (action) => {
      action.catch((error: unknown) => {
        if (error instanceof Cancelled) return;
        if (!isForeseen(error)) diagnostics.report(error);
        toast(explain(error));
      });
    },
    [diagnostics, toast],
  );
}
