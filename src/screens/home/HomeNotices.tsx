import { useState, type ReactNode } from 'react';
import type { SettingsPage } from '../../recording/handset';
import type { Obstacle } from '../../recording/set-off';
import { Notice } from '../design/Notice';
import { useApp } from '../state/app-context';
import { useLive } from '../state/use-live';
import { useRecorder } from '../state/use-recorder';

const OBSTACLES: Record<Obstacle, { title: string; detail: string; page?: SettingsPage }> = {
  denied: {
    title: 'Location permission is denied',
    detail: 'Allow location while the app is in use, then tap Start.',
    page: 'app',
  },
  approximate: {
    title: 'Precise location is off',
    detail:
      'An approximate position is too rough for a track. Switch on precise location, then tap Start.',
    page: 'app',
  },
  'services-off': {
    title: 'Location services are off',
    detail: 'Switch on location for this phone, then tap Start.',
    page: 'location',
  },
  'gps-failed': { title: 'The GPS did not start', detail: 'Tap Start to try again.' },
  'cannot-continue': {
    title: 'That journey cannot be continued',
    detail: 'It has been deleted or trimmed.',
  },
  'storage-failed': {
    title: 'The journey could not be stored',
    detail: 'Free some space on the phone, then tap Start.',
  },
};

function ObstacleNotice({ obstacle }: { obstacle: Obstacle }): ReactNode {
  const { handset } = useApp();
  const { page, ...words } = OBSTACLES[obstacle];
  const actions = page && [
    { label: 'Open settings', onPress: (): void => handset.openSettings(page) },
  ];
  return <Notice urgency="warning" {...words} actions={actions} />;
}

export function HomeNotices(): ReactNode {
  const { supplies, logbook } = useApp();
  const obstacle = useRecorder(({ context }) => context.obstacle);
  const lowDisk = useLive(supplies, (left) => left.lowDisk);
  const [damageUnseen, setDamageUnseen] = useState(logbook.wasSetAside);
  return (
    <>
      {obstacle && <ObstacleNotice obstacle={obstacle} />}
      {lowDisk && (
        <Notice
          title="Storage is almost full"
          detail="Less than 50 MB is free. Free some space before a long journey."
        />
      )}
      {damageUnseen && (
        <Notice
          urgency="warning"
          title="Your stored journeys were damaged"
          detail="The damaged file has been set aside, and you can record as usual. Restore a backup in Settings to get your journeys back."
          actions={[{ label: 'Dismiss', onPress: () => setDamageUnseen(false) }]}
        />
      )}
    </>
  );
}
