import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportFile } from '../../journey/export-file';
import { ConfirmDialog } from '../design/ConfirmDialog';
import { IconButton } from '../design/IconButton';
import { Row } from '../design/Row';
import { useApp } from '../state/app-context';
import { useAttempt } from '../state/use-attempt';
import { useFormat } from '../wording/format';
import { describeFile } from './wording';

/** An export file to share again or delete. Without a title it goes by its name. */
export function ExportFileRow({ file, title }: { file: ExportFile; title?: string }): ReactNode {
  const { exporter } = useApp();
  const attempt = useAttempt();
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  const name = file.path.split('/').at(-1)!;
  return (
    <Row title={title ?? name} detail={describeFile(format, file)}>
      <View style={styles.actions}>
        <IconButton
          icon="export-variant"
          tone="accent"
          label={`Share ${name}`}
          onPress={() => attempt(exporter.share(file))}
        />
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={`Delete ${name}`}
          onPress={() => setAsking(true)}
        />
      </View>
      {asking && (
        <ConfirmDialog
          title="Delete this file?"
          detail={`${name} is removed from this phone. Copies that you shared stay where they are.`}
          confirmLabel="Delete"
          destructive
          onConfirm={() => attempt(exporter.remove(file))}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
