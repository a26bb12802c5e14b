import type { ReactNode } from 'react';
import { Button } from './Button';
import { Panel } from './Panel';
import { Text } from './Text';

interface Props {
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  detail,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onClose,
}: Props): ReactNode {
  function confirm(): void {
    onConfirm();
    onClose();
  }
  const buttons = (
    <>
      <Button kind="plain" label={cancelLabel} onPress={onClose} />
      <Button
        kind="filled"
        tone={destructive ? 'warning' : 'accent'}
        label={confirmLabel}
        onPress={confirm}
      />
    </>
  );
  return (
    <Panel title={title} onDismiss={onClose} buttons={buttons}>
      <Text>{detail}</Text>
    </Panel>
  );
}
