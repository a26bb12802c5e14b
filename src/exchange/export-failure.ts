const REASONS = {
  'not-written': 'Export failed – free some space',
  'backup-not-written': 'Backup failed – free some space',
  'not-shared': 'The share sheet could not be opened. Try again.',
  'nothing-left': 'Nothing is left once the start and end are hidden, so no file was made.',
  'no-journeys': 'There are no journeys to export.',
  'file-missing': 'This file is no longer on the phone.',
  'not-deleted': 'This file could not be deleted. Try again.',
};

type Reason = keyof typeof REASONS;

/** A file that cannot be made, shared or deleted. The message is for the user. */
export class ExportFailure extends Error {
  override name = 'ExportFailure';

  constructor(readonly reason: Reason) {
    super(REASONS[reason]);
  }
}

export function failedAs(reason: Reason, error: unknown): boolean {
  return error instanceof ExportFailure && error.reason === reason;
}

/** The system's own error is dropped, as it names the file and so the journey. */
export function failingAs<T>(reason: Reason, step: Promise<T>): Promise<T> {
  return step.catch(() => Promise.reject(new ExportFailure(reason)));
}

/** On a phone, a write that fails means that the disk is full. */
export function writing<T>(step: Promise<T>): Promise<T> {
  return failingAs('not-written', step);
}
