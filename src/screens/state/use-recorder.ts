import { useSelector } from '@xstate/react';
import type { RecorderState } from '../../recording/recorder';
import { useApp } from './app-context';

export function useRecorder<Part>(select: (state: RecorderState) => Part): Part {
  return useSelector(useApp().recorder.machine, select);
}

/** True from Start until the journey is saved. */
export function useIsUnderway(): boolean {
  return useRecorder(({ context }) => context.underway !== null);
}
