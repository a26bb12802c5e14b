import { ExportFailure } from '../../exchange/export-failure';
import { Refusal } from '../../logbook/refusal';

/** Such a failure has its own words for the user, and is no fault to report. */
export function isForeseen(error: unknown): error is Refusal | ExportFailure {
  return error instanceof Refusal || error instanceof ExportFailure;
}

/** A failure as a sentence for the user. */
export function explain(error: unknown): string {
  if (isForeseen(error)) return error.message;
  if (/disk is full|ENOSPC|no space left/i.test(String(error)))
    return 'The phone’s storage is full. Free some space and try again.';
  return `That did not work: ${error instanceof Error ? error.message : String(error)}`;
}
