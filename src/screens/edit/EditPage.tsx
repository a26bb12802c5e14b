import { useCallback, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Edit } from '../../logbook/edits';
import { Button } from '../design/Button';
import { Header } from '../design/Header';
import { SPACE } from '../design/tokens';
import { WorkDialog } from '../design/WorkDialog';
import type { OpenedJourney } from '../detail/opened-journey';
import { useSlowQuery } from '../detail/use-slow-query';
import { MapLayout } from '../map/MapLayout';
import { useScreens } from '../navigation/routes';
import { useApp } from '../state/app-context';
import { useWork } from '../state/use-work';
import { Outcome } from './Outcome';
import { OutcomeMap } from './OutcomeMap';

export interface EditorProps {
  opened: OpenedJourney;
  /** Where Detail's cursor stood. */
  cursorT?: number;
}

interface Props {
  opened: OpenedJourney;
  /** A new object (useMemo) is previewed anew. */
  edit: Edit;
  words: { title: string; action: string; doing: string };
  changesNothing?: boolean;
  /** The controls that shape the edit. */
  children: ReactNode;
}

/** Shows what an edit would leave, and lets it be made only once that has been shown. */
export function EditPage({ opened, edit, words, changesNothing, children }: Props): ReactNode {
  const { edits } = useApp().logbook;
  const screens = useScreens();
  const work = useWork();
  const preview = useSlowQuery(
    useCallback((progress) => edits.preview(edit, progress), [edits, edit]),
  );

  function showResult(): void {
    if (screens.isFocused()) screens.popTo('Detail', { id: edit.id });
  }
  const apply = (): void =>
    work.run(words.doing, (progress) => edits.apply(edit, progress), showResult);

  return (
    <>
      <Header title={words.title} />
      <MapLayout map={<OutcomeMap opened={opened} parts={preview.value} />}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={styles.footer}>
          <Outcome preview={preview} />
          <Button
            kind="filled"
            label={words.action}
            disabled={changesNothing || preview.outdated || !preview.value}
            onPress={apply}
          />
        </View>
      </MapLayout>
      <WorkDialog work={work} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.m, paddingBottom: 0, gap: SPACE.s },
  footer: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s, gap: SPACE.s },
});
