import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../design/FittedText';
import { usePalette } from '../design/theme';
import { SPACE, TARGET } from '../design/tokens';
import { Touchable } from '../design/Touchable';

const TALLEST = 120;
/** An empty period keeps a stub, so that it is seen to be there. */
const SHORTEST = 2;
const LABEL = { size: 12, width: TARGET - SPACE.xs, weight: 'medium' } as const;
/** With its figure above and its name below. */
export const BAR_HEIGHT = TALLEST + 48;

interface Props {
  name: string;
  figure: string | null;
  spokenLabel: string;
  /** Of the tallest bar, from 0 to 1. */
  share: number;
  chosen: boolean;
  onChoose: () => void;
}

export function Bar({ name, figure, spokenLabel, share, chosen, onChoose }: Props): ReactNode {
  const { accent, raised } = usePalette();
  const tone = chosen ? 'accent' : 'muted';
  const height = Math.max(SHORTEST, share * TALLEST);
  return (
    <Touchable
      role="radio"
      label={spokenLabel}
      aria-checked={chosen}
      onPress={onChoose}
      style={[styles.column, chosen && { backgroundColor: raised }]}
    >
      {figure !== null && (
        <FittedText {...LABEL} tone={tone}>
          {figure}
        </FittedText>
      )}
      <View style={[styles.bar, { height, backgroundColor: accent, opacity: chosen ? 1 : 0.7 }]} />
      <FittedText {...LABEL} tone={tone}>
        {name}
      </FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
    borderRadius: SPACE.s,
  },
  bar: { width: 28, borderTopLeftRadius: SPACE.xs, borderTopRightRadius: SPACE.xs },
});
