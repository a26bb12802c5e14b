import type { ReactNode } from 'react';
import { Button } from '../design/Button';
import { IconButton } from '../design/IconButton';
import { Intake } from './Intake';

/** Keep it mounted when the first journey arrives, or its progress and result go with it. */
export function ImportButton({ look }: { look: 'icon' | 'button' }): ReactNode {
  const Control = look === 'icon' ? IconButton : Button;
  return (
    <Intake kind="import">
      {(begin) => <Control icon="tray-arrow-down" label="Import journeys" onPress={begin} />}
    </Intake>
  );
}
