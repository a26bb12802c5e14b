import { useCallback } from 'react';
import type { Journey } from '../../journey/journey';
import { useQuery, type Query } from '../state/use-query';

export function useNeighbours(
  journey: Journey,
): Query<Record<'earlier' | 'later', Journey | null>> {
  return useQuery(useCallback(({ journeys }) => journeys.neighbours(journey), [journey]));
}
