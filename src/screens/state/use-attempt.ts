import { useCallback } from 'react';
import { Refusal } from '../../logbook/refusal';
import { Cancelled } from '../../time/progress';
import { useToast } from '../design/Toasts';
import { explain } from '../wording/failures';
import { useApp } from './app-context';

/** Gives a function that sees an action through, and tells the user when it fails. */
export function useAttempt(): (action: Promise<unknown>) => void {
  const { diagnostics } = useApp();
  const toast = useToast();
  return useCallback(
    (action) => {
      action.catch((error: unknown) => {
        if (error instanceof Cancelled) return;
        if (!(error instanceof Refusal)) diagnostics.report(error);
        toast(explain(error));
      });
    },
    [diagnostics, toast],
  );
}
