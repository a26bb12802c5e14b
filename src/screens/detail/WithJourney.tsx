import { useMemo, type ReactNode } from 'react';
import { Refusal } from '../../logbook/refusal';
import { EmptyState } from '../design/EmptyState';
import { Page } from '../design/Page';
import { Pending } from '../design/Pending';
import { useQuery } from '../state/use-query';
import { createJourneyOpener, type OpenedJourney } from './opened-journey';

interface Props {
  id: string;
  children: (opened: OpenedJourney) => ReactNode;
}

/** Keeps a screen's journey up to date, and stands in for the screen while there is none. */
export function WithJourney({ id, children }: Props): ReactNode {
  const query = useQuery(useMemo(() => createJourneyOpener(id), [id]));
  if (query.value) return children(query.value);
  const error = query.failure?.error;
  return (
    <Page title="Journey">
      {error instanceof Refusal ? (
        <EmptyState icon="map-marker-off-outline" title={error.message} />
      ) : (
        <Pending query={query} />
      )}
    </Page>
  );
}
