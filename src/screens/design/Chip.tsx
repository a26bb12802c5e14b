import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { SPACE, TARGET, type Tone } from './tokens';
import { Touchable } from './Touchable';

interface Props extends Action {
  icon?: IconName;
  tone?: Tone;
  spokenLabel?: string;
  /** Makes it one of a radio group. */
  checked?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  checked,
  tone = checked ? 'accent' : 'ink',
  spokenLabel,
}: Props): ReactNode {
  const { raised, accent } = usePalette();
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      label={spokenLabel ?? label}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: raised, borderColor: checked ? accent : raised }]}
    >
      {icon && <Icon name={icon} tone={tone} size={20} />}
      <Text variant="caption" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m - 2,
    borderWidth: 2,
    borderRadius: TARGET / 2,
  },
  label: { flexShrink: 1 },
});
