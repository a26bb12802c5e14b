import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { SPACE, TARGET } from './tokens';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
}

/** A line of a list: words, and whatever is given as children at the right. */
export function Row({
  title,
  detail,
  icon,
  children,
}: RowProps & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} tone="muted" />}
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {detail !== undefined && (
          <Text variant="note" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const spoken = ({ title, detail }: RowProps): string => (detail ? `${title}. ${detail}` : title);

export function LinkRow({ onPress, ...row }: RowProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable label={spoken(row)} onPress={() => onPress()}>
      <Row {...row}>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Touchable>
  );
}

interface CheckedProps extends RowProps {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function RadioRow({ checked, onChange, disabled, ...row }: CheckedProps): ReactNode {
  return (
    <Touchable
      role="radio"
      label={spoken(row)}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(true)}
    >
      <Row {...row}>
        <Icon
          name={checked ? 'radiobox-marked' : 'radiobox-blank'}
          tone={checked ? 'accent' : 'muted'}
        />
      </Row>
    </Touchable>
  );
}

/** The whole row is the switch. It is drawn here because the system's has a white knob at night. */
export function SwitchRow({ checked, onChange, disabled, ...row }: CheckedProps): ReactNode {
  const { accent, muted, ground } = usePalette();
  const track = checked
    ? ({ borderColor: accent, backgroundColor: accent, alignItems: 'flex-end' } as const)
    : { borderColor: muted };
  return (
    <Touchable
      role="switch"
      label={spoken(row)}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
    >
      <Row {...row}>
        <View style={[styles.track, track]}>
          <View style={[styles.knob, { backgroundColor: checked ? ground : muted }]} />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderWidth: 2, borderRadius: 14 },
  knob: { width: 18, height: 18, borderRadius: 9 },
});
