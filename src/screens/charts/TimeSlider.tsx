import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { fractionOf, type Span } from '../../journey/span';
import { IconButton } from '../design/IconButton';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { SPACE, TABULAR, TARGET } from '../design/tokens';
import { useSize } from '../design/use-size';
import { GUTTER_DP } from './Chart';

const STEPS_S = [1, 5, 10, 30, 60, 300];
const MOST_STEPS = 200;
/** A finger that goes this far sideways slides; one that goes as far up or down first scrolls. */
const SLOP_DP = 8;
const KNOB_DP = 20;

interface Props {
  label: string;
  caption: string;
  /** All that a screen reader says of the chosen moment. */
  spoken: string;
  span: Span;
  t: number | null;
  onChange: (t: number) => void;
  /** Charts on the same time axis. Sliding over them moves it too. */
  children?: ReactNode;
}

function stepMsOf({ from, to }: Span): number {
  const leastS = (to - from) / 1000 / MOST_STEPS;
  return 1000 * (STEPS_S.find((step) => step >= leastS) ?? STEPS_S.at(-1)!);
}

const timeAt = ({ from, to }: Span, fraction: number): number =>
  Math.round(from + fraction * (to - from));

/** Chooses a moment of a journey: by finger, by the buttons, or by a screen reader's swipes. */
export function TimeSlider({
  label,
  caption,
  spoken,
  span,
  t,
  onChange,
  children,
}: Props): ReactNode {
  const { accent, rule, ink } = usePalette();
  const [size, onLayout] = useSize();
  const percent = 100 * fractionOf(span, t ?? span.from);
  const step = (steps: number): void =>
    onChange(t === null ? span.from : timeAt(span, fractionOf(span, t + steps * stepMsOf(span))));

  const gesture = useMemo(() => {
    const follow = ({ x }: { x: number }): void =>
      onChange(timeAt(span, fractionOf({ from: 0, to: size?.width ?? 0 }, x - SPACE.m)));
    const slide = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SLOP_DP, SLOP_DP])
      .failOffsetY([-SLOP_DP, SLOP_DP])
      .onStart(follow)
      .onUpdate(follow);
    return Gesture.Race(slide, Gesture.Tap().runOnJS(true).maxDistance(SLOP_DP).onStart(follow));
  }, [span, size, onChange]);

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="label" tone={t === null ? 'muted' : 'ink'} style={styles.caption}>
          {caption}
        </Text>
        <IconButton
          label={`${label} earlier`}
          icon="chevron-left"
          tone="accent"
          onPress={() => step(-1)}
        />
        <IconButton
          label={`${label} later`}
          icon="chevron-right"
          tone="accent"
          onPress={() => step(1)}
        />
      </View>
      <View style={styles.body}>
        {children}
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            // On iOS, role="slider" would not be adjustable.
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(percent)}
            aria-valuetext={spoken}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) =>
              step(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            style={styles.surface}
          >
            <View onLayout={onLayout} style={styles.axis}>
              <View style={[styles.rail, { backgroundColor: rule }]} />
              {!!children && t !== null && (
                <View style={[styles.hair, { left: `${percent}%`, backgroundColor: ink }]} />
              )}
              <View style={[styles.knob, { left: `${percent}%`, backgroundColor: accent }]} />
            </View>
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}

const RAIL_FROM_BOTTOM = TARGET / 2;

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.m },
  caption: { ...TABULAR, flex: 1 },
  body: { paddingBottom: TARGET },
  // It reaches into the page's margin, so that a knob at the very start can be caught.
  surface: { position: 'absolute', top: 0, bottom: 0, left: -SPACE.m, right: 0 },
  axis: { flex: 1, marginLeft: SPACE.m, marginRight: GUTTER_DP },
  rail: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: RAIL_FROM_BOTTOM - 2,
    height: 4,
    borderRadius: 2,
  },
  hair: { position: 'absolute', top: SPACE.l, bottom: RAIL_FROM_BOTTOM, width: 1 },
  knob: {
    position: 'absolute',
    bottom: RAIL_FROM_BOTTOM - KNOB_DP / 2,
    marginLeft: -KNOB_DP / 2,
    width: KNOB_DP,
    height: KNOB_DP,
    borderRadius: KNOB_DP / 2,
  },
});
