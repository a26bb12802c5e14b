import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Query } from '../state/use-query';
import { explain } from '../wording/failures';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { usePalette } from './theme';
import { SPACE } from './tokens';

/** Stands in for what a query has not given: waiting, or failed with a way to try again. */
export function Pending({ query: { failure, retry } }: { query: Query<unknown> }): ReactNode {
  const { accent } = usePalette();
  if (!failure) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={accent}
        style={{ flexGrow: 1, padding: SPACE.l }}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This could not be opened"
      detail={explain(failure.error)}
    >
      <Button label="Try again" onPress={retry} />
    </EmptyState>
  );
}
