import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import type { JourneyFilter } from '../../logbook/journey-list';
import { useApp } from '../state/app-context';
import { useLive } from '../state/use-live';
import type { Query } from '../state/use-query';
import { createListing, type Found } from './listing';

/** The journeys that match, kept up to date for as long as the screen is in view. */
export function useListing(filter: JourneyFilter): [Query<Found>, readMore: () => void] {
  const { journeys, changes } = useApp().logbook;
  const listing = useMemo(() => createListing(journeys.list), [journeys]);
  useEffect(() => changes.subscribe(listing.expire), [changes, listing]);
  useFocusEffect(
    useCallback(() => {
      listing.show(filter);
      return listing.hide;
    }, [listing, filter]),
  );
  return [useLive(listing.query), listing.readMore];
}
