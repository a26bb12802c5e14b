const REASONS = {
  'nothing-left': 'Nothing is left once the start and end are hidden, so no file was made.',
  'no-journeys': 'There are no journeys to export.',
  'file-missing': 'This file is no longer on the phone.',
  'not-deleted': 'This file could not be deleted. Try again.',
};

/** An export that cannot be made, shared or deleted. The message is for the user. */
export class ExportRefusal extends Error {
  override name = 'ExportRefusal';

  constructor(readonly reason: keyof typeof REASONS) {
    super(REASONS[reason]);
  }
}
