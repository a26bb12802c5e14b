import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It cannot be made without a label, and shows that it is pressed. */
export function Touchable({ label, role = 'button', style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, (pressed || rest.disabled) && { opacity: 0.5 }]}
      {...rest}
    />
  );
}
