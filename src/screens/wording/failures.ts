import { Refusal } from '../../logbook/refusal';

/** A failure as a sentence for the user. */
export function explain(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (/disk is full|ENOSPC|no space left/i.test(String(error)))
    return 'The phone’s storage is full. Free some space and try again.';
  return `That did not work: ${error instanceof Error ? error.message : String(error)}`;
}
