import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Live } from '../../time/live';
import { FittedText, LINE_HEIGHT } from '../design/FittedText';
import { SPACE } from '../design/tokens';
import { useSize } from '../design/use-size';
import { useLive } from '../state/use-live';
import { useFormat } from '../wording/format';
import type { Gauge } from './figure-layouts';

const CAPTION_SIZE = 24;
/** When a row is squeezed, its caption gives way first, down to this share of it. */
const CAPTION_SHARE = 0.36;

interface FigureProps<Source> {
  source: Live<Source>;
  gauge: Gauge<Source>;
  width: number;
  size: number;
  captionSize: number;
}

/** Renders only when its own text changes, however often the source does. */
function Figure<Source>({
  source,
  gauge,
  width,
  size,
  captionSize,
}: FigureProps<Source>): ReactNode {
  const format = useFormat();
  const shown = useLive(source, (value) => {
    const { figure, unit, spoken } = gauge.read(value, format);
    return [figure, gauge.caption?.(unit) ?? unit, spoken].join('\n');
  });
  const [figure = '', caption = '', spoken] = shown.split('\n');
  return (
    <View accessible role="group" aria-label={`${gauge.name}: ${spoken}`} style={styles.figure}>
      <FittedText size={size} width={width}>
        {figure}
      </FittedText>
      <FittedText size={captionSize} width={width} weight="medium" tone="muted">
        {caption}
      </FittedText>
    </View>
  );
}

interface Props<Source> {
  source: Live<Source>;
  gauges: Gauge<Source>[];
  /** Of its figures, when there is room. */
  size: number;
}

/** Takes its share of the height that there is, and fits its figures into that. */
export function FigureRow<Source>({ source, gauges, size }: Props<Source>): ReactNode {
  const [room, onLayout] = useSize();
  const bothSizes = (room?.height ?? 0) / LINE_HEIGHT - SPACE.xs;
  const captionSize = Math.min(CAPTION_SIZE, bothSizes * CAPTION_SHARE);
  return (
    <View onLayout={onLayout} style={[styles.row, { flex: size + 2 * CAPTION_SIZE }]}>
      {room &&
        gauges.map((gauge) => (
          <Figure
            key={gauge.name}
            source={source}
            gauge={gauge}
            width={room.width / gauges.length - SPACE.s}
            size={Math.min(size, bothSizes - captionSize)}
            captionSize={captionSize}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
