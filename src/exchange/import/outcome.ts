import type { Journey } from '../../journey/journey';
import { Cancelled, stepOf, type Progress } from '../../time/progress';
import type { Report } from '../../time/report';
import type { PickedFile } from '../files';
import { FileProblem, type Problem } from './problem';

/** What became of one file. */
export interface FileOutcome {
  fileName: string;
  /** In the file's order. A problem can come after some, as in a backup that is cut short. */
  added: Journey[];
  alreadyThere: number;
  /** Points with no time, no valid position, or the time of another point. */
  skippedPoints: number;
  problem: Problem | null;
}

/** Adds to the outcome as it goes, so that what it did is known even when it fails. */
export type TakeFile = (
  file: PickedFile,
  outcome: FileOutcome,
  progress: Progress,
) => Promise<void>;

/** A bad file costs only itself. It rejects only with Cancelled, and always discards the files. */
export async function takeEach(
  files: PickedFile[],
  take: TakeFile,
  progress: Progress,
  report: Report,
): Promise<FileOutcome[]> {
  const outcomes: FileOutcome[] = [];
  try {
    for (const [index, file] of files.entries()) {
      const nothing = { added: [], alreadyThere: 0, skippedPoints: 0, problem: null };
      const outcome: FileOutcome = { fileName: file.name, ...nothing };
      outcomes.push(outcome);
      await take(file, outcome, stepOf(progress, index, files.length)).catch((error: unknown) => {
        if (error instanceof Cancelled) throw error;
        outcome.problem = error instanceof FileProblem ? error.problem : 'not-saved';
        if (outcome.problem === 'not-saved') report(error);
      });
    }
    return outcomes;
  } finally {
    // The system clears its cache of a copy that stays, and its error would name the file.
    for (const file of files) await file.discard().catch(() => undefined);
  }
}
