import type { ReactNode } from 'react';
import type { Journey, Marker } from '../../journey/journey';
import { Text } from '../design/Text';
import { usePalette } from '../design/theme';
import { Pin } from './Pin';

/** The square comes last and is smaller, so both show where a journey ends at its start. */
export function EndPins({ journey: { start, end } }: { journey: Journey }): ReactNode {
  const { ink, ground } = usePalette();
  const ring = { borderWidth: 3, borderColor: ink, backgroundColor: ground };
  const square = { borderRadius: 2, borderWidth: 1, borderColor: ground, backgroundColor: ink };
  return (
    <>
      {start && <Pin at={start} label="Start of the track" size={20} shape={ring} />}
      {end && <Pin at={end} label="End of the track" size={13} shape={square} />}
    </>
  );
}

export const markerName = ({ name }: Marker, index: number): string =>
  name ?? `Marker ${index + 1}`;

export function MarkerPins({ markers }: { markers: Marker[] }): ReactNode {
  const { ink, ground } = usePalette();
  return markers.map((marker, index) => (
    <Pin
      key={index}
      at={marker}
      label={markerName(marker, index)}
      caption={{ text: marker.name }}
      size={24}
      shape={{ borderWidth: 2, borderColor: ground, backgroundColor: ink }}
    >
      <Text variant="fine" tone="ground" allowFontScaling={false} numberOfLines={1}>
        {index + 1}
      </Text>
    </Pin>
  ));
}
