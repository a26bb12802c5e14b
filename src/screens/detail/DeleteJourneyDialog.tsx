import type { ReactNode } from 'react';
import type { Journey } from '../../journey/journey';
import { ConfirmDialog } from '../design/ConfirmDialog';
import { useApp } from '../state/app-context';
import { useAttempt } from '../state/use-attempt';

interface Props {
  journey: Journey;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteJourneyDialog({ journey, onDeleted, onClose }: Props): ReactNode {
  const { journeys } = useApp().logbook;
  const attempt = useAttempt();
  return (
    <ConfirmDialog
      title={`Delete “${journey.name}”?`}
      detail="Its track and readings are deleted for good. Files exported from it stay in Settings, under Orphan exports."
      confirmLabel="Delete"
      destructive
      onConfirm={() => attempt(journeys.remove(journey.id).then(onDeleted))}
      onClose={onClose}
    />
  );
}
