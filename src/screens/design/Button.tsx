import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { RADIUS, SPACE, TARGET, type Tone } from './tokens';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  /** A screen has at most one that is filled. */
  kind?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  icon?: IconName;
  /** For a screen reader, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's, its label wraps, so large text is never cut off. */
export function Button({
  label,
  onPress,
  kind = 'outlined',
  tone = 'accent',
  icon,
  spokenLabel,
  disabled,
  style,
}: Props): ReactNode {
  const colour = usePalette()[tone];
  const contentTone = kind === 'filled' ? 'ground' : tone;
  const looks = {
    filled: { backgroundColor: colour },
    outlined: { borderWidth: 1, borderColor: colour },
    plain: { paddingHorizontal: SPACE.s },
  };
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, looks[kind], style]}
    >
      {icon && <Icon name={icon} tone={contentTone} size={20} />}
      <Text variant="label" tone={contentTone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
