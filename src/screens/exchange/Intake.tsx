import { useState, type ReactNode } from 'react';
import type { FileOutcome } from '../../exchange/import/outcome';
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

/** Takes files in: the picker, then progress, then the result. Both last only while it is mounted. */
export function Intake({ kind, children }: Props): ReactNode {
  const { files, importer, backups } = useApp();
  const attempt = useAttempt();
  const work = useWork();
  const [outcomes, setOutcomes] = useState<FileOutcome[] | null>(null);
  const [title, take] =
    kind === 'import' ? ['Importing', importer.importFiles] : ['Restoring', backups.restore];

  async function pickAndTake(): Promise<void> {
    const picked = await files.pick();
    if (picked.length > 0) work.run(title, (progress) => take(picked, progress), setOutcomes);
  }

  return (
    <>
      {children(() => attempt(pickAndTake()))}
      <WorkDialog work={work} />
      {outcomes && <OutcomeDialog outcomes={outcomes} onClose={() => setOutcomes(null)} />}
    </>
  );
}
