const REASONS = {
  'newer-version':
    'These journeys were saved by a newer version of the app, so update it to open them.',
  missing: 'This journey no longer exists.',
  recording: 'This journey is still being recorded. Stop it first.',
  trimmed: 'This journey is trimmed. Take the trim back first.',
  'outside-journey': 'Choose a moment between the start and the end of the journey.',
  overlapping: 'These journeys overlap in time, so they cannot be joined.',
};

/** Something that the logbook will not do. Nothing was changed, and the message is for the user. */
export class Refusal extends Error {
  override name = 'Refusal';

  constructor(readonly reason: keyof typeof REASONS) {
    super(REASONS[reason]);
  }
}
