import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '../design/Button';
import { FittedText } from '../design/FittedText';
import { Icon, type IconName } from '../design/Icon';
import { usePalette } from '../design/theme';
import { SPACE } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { useSize } from '../design/use-size';

interface Props extends Action {
  icon: IconName;
  filled?: boolean;
}

/** A button for a gloved thumb on a rough road. It fills its share of a row or a column. */
export function Control({ label, icon, filled, onPress }: Props): ReactNode {
  const { muted, accent } = usePalette();
  const [room, onLayout] = useSize();
  const tone = filled ? 'ground' : 'ink';
  const colours = filled
    ? { borderColor: accent, backgroundColor: accent }
    : { borderColor: muted };
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={[styles.control, colours]}
    >
      <Icon name={icon} tone={tone} size={28} />
      <FittedText size={20} width={(room?.width ?? 0) - SPACE.s} weight="medium" tone={tone}>
        {label}
      </FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: SPACE.m,
  },
});
