import type { ReactNode } from 'react';
import type { App } from '../../src/app';

export function LogbookControls(_: { launching: Promise<App> }): ReactNode {
  return (
    <fieldset>
      <legend>Logbook</legend>
    </fieldset>
  );
}
