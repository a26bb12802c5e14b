import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../design/Icon';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { SPACE } from '../design/tokens';

/** A finger that first goes this far left swipes, and one that goes up or down scrolls. */
const SLOP = 12;
const FAR_ENOUGH = 64;

interface Props {
  enabled: boolean;
  onSwiped: () => void;
  /** A mouse also clicks what it has dragged, so the row must ignore presses while it is swiped. */
  children: (swiping: boolean) => ReactNode;
}

/** The row always slides back, so the list can reuse it for another journey without mounting anew. */
export function SwipeToDelete({ enabled, onSwiped, children }: Props): ReactNode {
  const { ground, warning } = usePalette();
  const [swiping, setSwiping] = useState(false);
  const offset = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .enabled(enabled)
        .activeOffsetX(-SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onStart(() => scheduleOnRN(setSwiping, true))
        .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
        .onEnd(({ translationX }, released) => {
          if (released && translationX < -FAR_ENOUGH) scheduleOnRN(onSwiped);
          offset.set(
            withTiming(0, undefined, (finished) => {
              if (finished) scheduleOnRN(setSwiping, false);
            }),
          );
        }),
    [enabled, offset, onSwiped],
  );
  return (
    <>
      {swiping && (
        <View aria-hidden style={[styles.behind, { backgroundColor: warning }]}>
          <Text variant="label" tone="ground">
            Delete
          </Text>
          <Icon name="trash-can-outline" tone="ground" />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: ground }, slide]}>
          {children(swiping)}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  behind: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.s,
    paddingRight: SPACE.l,
  },
});
