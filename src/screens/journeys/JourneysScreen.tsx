import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { ListedJourney } from '../../logbook/journey-list';
import type { Logbook } from '../../logbook/logbook';
import { EmptyState } from '../design/EmptyState';
import { Header } from '../design/Header';
import { Pending } from '../design/Pending';
import { useScreens } from '../navigation/routes';
import { useQuery } from '../state/use-query';
import { JourneyRow } from './JourneyRow';

const newest = ({ journeys }: Logbook): Promise<ListedJourney[]> => journeys.list({ limit: 50 });

export function JourneysScreen(): ReactNode {
  const screens = useScreens();
  const query = useQuery(newest);
  const open = ({ journey: { id, state } }: ListedJourney): void =>
    state === 'recording' ? screens.navigate('Live') : screens.navigate('Detail', { id });
  return (
    <>
      <Header title="Journeys" />
      {query.value ? (
        <FlashList
          data={query.value}
          keyExtractor={({ journey }) => journey.id}
          renderItem={({ item }) => <JourneyRow listed={item} onPress={() => open(item)} />}
          ListEmptyComponent={<EmptyState icon="routes" title="No journeys yet – tap Start" />}
        />
      ) : (
        <Pending query={query} />
      )}
    </>
  );
}
