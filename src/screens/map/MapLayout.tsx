import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../design/theme';
import { useSize } from '../design/use-size';

interface Props {
  map: ReactNode;
  /** The map takes all the room that the children do not need. */
  full?: boolean;
  children: ReactNode;
}

/** Keeps a map in view: above the children, or beside them on a phone that is held sideways. */
export function MapLayout({ map, full, children }: Props): ReactNode {
  const { raised } = usePalette();
  const [room, onLayout] = useSize();
  const sideways = room !== null && room.width > room.height;
  const beside = sideways ? styles.narrow : styles.low;
  return (
    <View onLayout={onLayout} style={[styles.rest, sideways && styles.row]}>
      {room && (
        <>
          <View style={[full ? styles.rest : styles.share, { backgroundColor: raised }]}>
            {map}
          </View>
          <View style={full ? beside : styles.rest}>{children}</View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  rest: { flex: 1 },
  share: { flexBasis: '38%', minWidth: '46%' },
  narrow: { width: 280 },
  low: { maxHeight: '45%' },
});
