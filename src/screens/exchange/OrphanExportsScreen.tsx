import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportFile } from '../../journey/export-file';
import type { Logbook } from '../../logbook/logbook';
import { EmptyState } from '../design/EmptyState';
import { Header } from '../design/Header';
import { Page } from '../design/Page';
import { Pending } from '../design/Pending';
import { Text } from '../design/Text';
import { SPACE } from '../design/tokens';
import { useQuery } from '../state/use-query';
import { ExportFileRow } from './ExportFileRow';

const TITLE = 'Orphan exports';

const readOrphans = ({ exportFiles }: Logbook): Promise<ExportFile[]> => exportFiles.of(null);

export function OrphanExportsScreen(): ReactNode {
  const orphans = useQuery(readOrphans);
  if (!orphans.value?.length) {
    return (
      <Page title={TITLE}>
        {orphans.value ? (
          <EmptyState
            icon="file-outline"
            title="No orphan exports"
            detail="When you delete a journey, the files exported from it are kept here."
          />
        ) : (
          <Pending query={orphans} />
        )}
      </Page>
    );
  }
  return (
    <>
      <Header title={TITLE} />
      <FlashList
        data={orphans.value}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Text variant="note" tone="muted" style={styles.line}>
            Files exported from journeys that you have since deleted.
          </Text>
        }
        renderItem={({ item }) => (
          // Keyed, so that a recycled row does not carry its question over to another file.
          <View key={item.id} style={styles.line}>
            <ExportFileRow file={item} />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
});
