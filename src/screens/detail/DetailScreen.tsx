import { useCallback, useState, type ReactNode } from 'react';
import { Button } from '../design/Button';
import { NameDialog } from '../design/NameDialog';
import { Page } from '../design/Page';
import { Pending } from '../design/Pending';
import { Text } from '../design/Text';
import { ExportSheet } from '../exchange/ExportSheet';
import type { ScreenProps } from '../navigation/routes';
import { useApp } from '../state/app-context';
import { useQuery } from '../state/use-query';
import { useFormat } from '../wording/format';
import { MODE_LABELS } from '../wording/modes';
import { DeleteJourneyDialog } from './DeleteJourneyDialog';
import { Statistics } from './Statistics';

export function DetailScreen({ route, navigation }: ScreenProps<'Detail'>): ReactNode {
  const { id } = route.params;
  const { journeys } = useApp().logbook;
  const format = useFormat();
  const query = useQuery(useCallback(() => journeys.get(id), [journeys, id]));
  const [dialog, setDialog] = useState<'export' | 'rename' | 'delete' | null>(null);
  const close = (): void => setDialog(null);
  const journey = query.value;
  if (!journey)
    return (
      <Page title="Journey">
        <Pending query={query} />
      </Page>
    );
  const { startedAt, utcOffsetMin } = journey;
  return (
    <Page title={journey.name}>
      <Text>
        {format.date(startedAt, utcOffsetMin)} · {format.time(startedAt, utcOffsetMin)} ·{' '}
        {MODE_LABELS[journey.mode]}
        {journey.state === 'interrupted' && ' · Interrupted'}
      </Text>
      <Statistics journey={journey} />
      <Button kind="filled" label="Export" onPress={() => setDialog('export')} />
      <Button label="Rename" onPress={() => setDialog('rename')} />
      <Button label="Delete" onPress={() => setDialog('delete')} />
      {dialog === 'export' && <ExportSheet journeyIds={[id]} onClose={close} />}
      {dialog === 'rename' && (
        <NameDialog
          title="Rename journey"
          name={journey.name}
          onSave={(name) => journeys.rename(id, name)}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <DeleteJourneyDialog journey={journey} onDeleted={navigation.goBack} onClose={close} />
      )}
    </Page>
  );
}
