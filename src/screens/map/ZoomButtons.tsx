import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TARGET } from '../design/tokens';
import type { Camera } from './map-view';
import { MapButton } from './MapButton';
import type { Steering } from './steering';
import { zoomedBy } from './viewport';

export function ZoomButtons({ steering, frame }: { steering: Steering; frame: Camera }): ReactNode {
  const zoom = (levels: number): void => steering.goTo(zoomedBy(levels, steering.current.get()));
  return (
    <View style={styles.column}>
      <MapButton label="Zoom in" icon="plus" onPress={() => zoom(1)} />
      <MapButton label="Zoom out" icon="minus" onPress={() => zoom(-1)} />
      <MapButton
        label="Show the whole track"
        icon="fit-to-screen-outline"
        onPress={() => steering.goTo(frame)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', right: SPACE.s, bottom: TARGET + SPACE.s, gap: SPACE.s },
});
