import type { ReactNode } from 'react';
import { Button } from '../design/Button';
import { EmptyState } from '../design/EmptyState';
import { useApp } from '../state/app-context';
import { useAttempt } from '../state/use-attempt';
import { useIsUnderway } from '../state/use-recorder';
import { useScreens } from './routes';

/** It can stop the recording, in case the screen that failed is Live itself. */
export function FailedScreen({ retry }: { retry: () => void }): ReactNode {
  const { recorder } = useApp();
  const screens = useScreens();
  const attempt = useAttempt();
  const underway = useIsUnderway();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This screen could not be shown"
      detail={underway ? 'Your journey is still being recorded.' : 'Your journeys are safe.'}
    >
      <Button kind="filled" label="Try again" onPress={retry} />
      <Button label="Go to Home" onPress={() => screens.reset({ routes: [{ name: 'Tabs' }] })} />
      {underway && (
        <Button kind="plain" label="Stop and save" onPress={() => attempt(recorder.stop())} />
      )}
    </EmptyState>
  );
}
