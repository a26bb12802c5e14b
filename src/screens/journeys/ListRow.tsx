import { memo, useCallback, type ReactNode } from 'react';
import type { Journey } from '../../journey/journey';
import type { ListedJourney } from '../../logbook/journey-list';
import { Icon } from '../design/Icon';
import { JourneyRow } from './JourneyRow';
import { SwipeToDelete } from './SwipeToDelete';

const SPOKEN_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export interface RowActions {
  open: (journey: Journey) => void;
  askToDelete: (journey: Journey) => void;
  toggle: (id: string) => void;
}

interface Props {
  listed: ListedJourney;
  /** Undefined outside Select mode. */
  checked?: boolean;
  actions: RowActions;
}

/** A journey that is opened by a tap and deleted by a swipe, or ticked in Select mode. */
export const ListRow = memo(function ListRow({ listed, checked, actions }: Props): ReactNode {
  const { journey } = listed;
  const askToDelete = useCallback(() => actions.askToDelete(journey), [actions, journey]);
  const toggle = (): void => actions.toggle(journey.id);

  const button = (swiping: boolean): ReactNode => (
    <JourneyRow
      listed={listed}
      onPress={swiping ? undefined : () => actions.open(journey)}
      accessibilityActions={SPOKEN_ACTIONS}
      onAccessibilityAction={askToDelete}
    />
  );
  const checkbox = (): ReactNode => (
    <JourneyRow listed={listed} role="checkbox" aria-checked={checked} onPress={toggle}>
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        tone={checked ? 'accent' : 'muted'}
      />
    </JourneyRow>
  );

  const selecting = checked !== undefined;
  return (
    <SwipeToDelete enabled={!selecting} onSwiped={askToDelete}>
      {selecting ? checkbox : button}
    </SwipeToDelete>
  );
});
