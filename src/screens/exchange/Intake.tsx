import { useState, type ReactNode } from 'react';
import type { FileOutcome } from '../../exchange/import/outcome';
import { Cancelled } from '../../time/progress';
import { useToast } from '../design/Toasts';
import { WorkDialog } from '../design/WorkDialog';
import { useApp } from '../state/app-context';
import { useAttempt } from '../state/use-attempt';
import { useWork } from '../state/use-work';
import { OutcomeDialog } from './OutcomeDialog';

interface Props {
  kind: 'import' | 'restore';
  /** Is given the function that opens the picker. */
  children: (begin: () => void) => ReactNode;
}

/** Takes files in: the picker, then progress, then the result. They last only while it is mounted. */
export function Intake({ kind, children }: Props): ReactNode {
  const { files, importer, backups } = useApp();
  const attempt = useAttempt();
  const toast = useToast();
  const [picking, setPicking] = useState(false);
  const work = useWork();
  const [outcomes, setOutcomes] = useState<FileOutcome[] | null>(null);
  const [title, take] =
    kind === 'import' ? ['Importing', importer.importFiles] : ['Restoring', backups.restore];

  function tellIfCancelled(error: unknown): never {
    if (error instanceof Cancelled) toast('Cancelled. Any journeys that were already added stay.');
    throw error;
  }

  async function pickAndTake(): Promise<void> {
    // The picker takes a moment to appear, and refuses a second tap with an error.
    if (picking) return;
    setPicking(true);
    const picked = await files.pick().finally(() => setPicking(false));
    if (picked.length === 0) return;
    work.run(title, (progress) => take(picked, progress).catch(tellIfCancelled), setOutcomes);
  }

  return (
    <>
      {children(() => attempt(pickAndTake()))}
      <WorkDialog work={work} />
      {outcomes && <OutcomeDialog outcomes={outcomes} onClose={() => setOutcomes(null)} />}
    </>
  );
}
