import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Journey } from '../../journey/journey';
import { EmptyState } from '../design/EmptyState';

/** Takes the map's place. */
export function NoTrack({ journey }: { journey: Journey }): ReactNode {
  const detail =
    journey.pointCount === 0
      ? 'No position was recorded.'
      : 'No position was accurate enough to draw. Exports still hold them all.';
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState icon="map-marker-off-outline" title="No track" detail={detail} />
    </ScrollView>
  );
}
