import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ListedJourney } from '../../logbook/journey-list';
import { Text } from '../design/Text';
import { SPACE } from '../design/tokens';
import { useFormat } from '../wording/format';
import { FrozenWhileCovered } from './FrozenWhileCovered';
import { ListRow, type RowActions } from './ListRow';
import { underMonths, type ListItem } from './month-groups';

const SCREENS_READ_AHEAD = 2;
/** The list opens with only the rows in view, laid out together and not two at a time. */
const OPENING = { drawDistance: 0, overrideProps: { initialDrawBatchSize: 12 } };

const keyOf = ({ key }: ListItem): string => key;
const typeOf = ({ type }: ListItem): string => type;

interface Props {
  rows: ListedJourney[];
  selected: ReadonlySet<string> | null;
  actions: RowActions;
  /** Scrolls away with the rows, which leaves them room on a phone held sideways. */
  top: ReactElement;
  whenEmpty: ReactElement;
  onNearEnd: () => void;
}

export function MonthList({
  rows,
  selected,
  actions,
  top,
  whenEmpty,
  onNearEnd,
}: Props): ReactNode {
  const format = useFormat();
  const items = useMemo(() => underMonths(rows), [rows]);
  const list = useRef<FlashListRef<ListItem>>(null);
  const [scrolled, setScrolled] = useState(false);
  useScrollToTop(list);

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      item.type === 'month' ? (
        <Text role="heading" variant="title" style={styles.month}>
          {format.month(item.firstDayAt, 0)}
        </Text>
      ) : (
        <ListRow listed={item.listed} checked={selected?.has(item.key)} actions={actions} />
      ),
    [format, selected, actions],
  );

  return (
    <FrozenWhileCovered>
      <FlashList
        {...(!scrolled && { ...OPENING, onScroll: () => setScrolled(true) })}
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        ListHeaderComponent={top}
        ListEmptyComponent={whenEmpty}
        onEndReached={onNearEnd}
        onEndReachedThreshold={SCREENS_READ_AHEAD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </FrozenWhileCovered>
  );
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: SPACE.m, paddingTop: SPACE.m, paddingBottom: SPACE.xs },
  content: { paddingBottom: SPACE.s },
});
