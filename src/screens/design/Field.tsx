import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { Text } from './Text';
import { RADIUS, SPACE } from './tokens';
import { useAnnouncement } from './use-announcement';

interface Props extends Omit<TextInputProps, 'label' | 'error'> {
  label: string;
  error?: string | null;
}

export function Field({ label, error, ...input }: Props): ReactNode {
  useAnnouncement(error);
  return (
    <View style={{ gap: SPACE.xs }}>
      <Text variant="caption" tone="muted" aria-hidden>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={!!error}
        outlineStyle={{ borderRadius: RADIUS.control }}
        {...input}
      />
      {!!error && (
        <Text role="alert" variant="note" tone="warning">
          {error}
        </Text>
      )}
    </View>
  );
}
