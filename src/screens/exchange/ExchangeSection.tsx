import type { ReactNode } from 'react';
import { LinkRow } from '../design/Row';
import { Section } from '../design/Section';
import { WorkDialog } from '../design/WorkDialog';
import { useScreens } from '../navigation/routes';
import { useApp } from '../state/app-context';
import { useSetting } from '../state/use-setting';
import { useWork } from '../state/use-work';
import { useFormat } from '../wording/format';
import { Intake } from './Intake';

export function ExchangeSection(): ReactNode {
  const { backups } = useApp();
  const screens = useScreens();
  const format = useFormat();
  const work = useWork();
  const [lastBackupAt] = useSetting('lastBackupAt');
  return (
    <Section title="Your journeys">
      <Intake kind="import">
        {(begin) => (
          <LinkRow
            icon="tray-arrow-down"
            title="Import"
            detail="GPX, KML, KMZ, CSV or JSON files"
            onPress={begin}
          />
        )}
      </Intake>
      <LinkRow
        icon="archive-arrow-up-outline"
        title="Back up"
        detail={lastBackupAt === null ? 'No backup yet' : `Last on ${format.date(lastBackupAt)}`}
        onPress={() => work.run('Backing up', backups.pack, (backup) => backup.share())}
      />
      <Intake kind="restore">
        {(begin) => (
          <LinkRow
            icon="backup-restore"
            title="Restore"
            detail="Missing journeys, theme and units"
            onPress={begin}
          />
        )}
      </Intake>
      <LinkRow
        icon="file-outline"
        title="Orphan exports"
        onPress={() => screens.navigate('OrphanExports')}
      />
      <WorkDialog work={work} />
    </Section>
  );
}
