import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import type { Journey, Mode } from '../../journey/journey';
import { Refusal } from '../../logbook/refusal';
import { Button } from '../design/Button';
import { EmptyState } from '../design/EmptyState';
import { Pending } from '../design/Pending';
import { useToast } from '../design/Toasts';
import { SPACE } from '../design/tokens';
import { DeleteJourneyDialog } from '../detail/DeleteJourneyDialog';
import { ImportButton } from '../exchange/ImportButton';
import { useScreens } from '../navigation/routes';
import { explain } from '../wording/failures';
import { JourneysHeader } from './JourneysHeader';
import type { RowActions } from './ListRow';
import { ModeFilter } from './ModeFilter';
import { MonthList } from './MonthList';
import { SearchField } from './SearchField';
import { SelectionBar } from './SelectionBar';
import { useListing } from './use-listing';
import { useSelection } from './use-selection';

/** It is hidden and not unmounted, so an import begun here goes on showing as its journeys arrive. */
function NoJourneys({ shown }: { shown: boolean }): ReactNode {
  return (
    <ScrollView style={!shown && styles.hidden} contentContainerStyle={styles.filling}>
      <EmptyState
        icon="map-marker-path"
        title="No journeys yet – tap Start"
        detail="Start is on the Record tab. You can also bring in journeys from another app."
      >
        <ImportButton look="button" />
      </EmptyState>
    </ScrollView>
  );
}

export function JourneysScreen(): ReactNode {
  const screens = useScreens();
  const toast = useToast();
  const [search, setSearch] = useState('');
  const [mode, setMode] = useState<Mode | null>(null);
  const [toDelete, setToDelete] = useState<Journey | null>(null);
  const [selected, select] = useSelection();
  const filter = useMemo(() => ({ search, mode }), [search, mode]);
  const [query, readMore] = useListing(filter);
  const found = query.value;
  const hasNone = found?.rows.length === 0 && !found.filter.search && !found.filter.mode;

  const actions = useMemo<RowActions>(
    () => ({
      toggle: select.toggle,
      open({ id, state }) {
        Keyboard.dismiss();
        if (state === 'recording') screens.navigate('Live');
        else screens.navigate('Detail', { id });
      },
      askToDelete(journey) {
        Keyboard.dismiss();
        if (journey.state === 'recording') toast(explain(new Refusal('recording')));
        else setToDelete(journey);
      },
    }),
    [screens, select, toast],
  );

  function showAll(): void {
    setSearch('');
    setMode(null);
  }

  const filters = (
    <View style={styles.filters}>
      <SearchField text={search} onChange={setSearch} />
      <ModeFilter chosen={mode} onChoose={setMode} />
    </View>
  );
  const noMatch = (
    <EmptyState icon="magnify" title="No journeys match" detail="Try fewer words or another mode.">
      <Button label="Show all journeys" onPress={showAll} />
    </EmptyState>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <JourneysHeader
        selectedCount={selected?.size}
        canSelect={!!found?.rows.length}
        select={select}
      />
      {!found && <Pending query={query} />}
      <NoJourneys shown={hasNone} />
      {found && !hasNone && (
        <MonthList
          rows={found.rows}
          selected={selected}
          actions={actions}
          top={filters}
          whenEmpty={noMatch}
          onNearEnd={readMore}
        />
      )}
      {selected && <SelectionBar selected={selected} filter={filter} onAdd={select.add} />}
      {toDelete && <DeleteJourneyDialog journey={toDelete} onClose={() => setToDelete(null)} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  filling: { flexGrow: 1 },
  hidden: { display: 'none' },
  filters: { gap: SPACE.s, paddingHorizontal: SPACE.m },
});
