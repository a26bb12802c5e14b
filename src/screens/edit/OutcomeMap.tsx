import { useMemo, type ReactNode } from 'react';
import type { JourneyView } from '../../logbook/journey-reader';
import { usePalette } from '../design/theme';
import type { Palette } from '../design/tokens';
import { NoTrack } from '../detail/NoTrack';
import type { OpenedJourney } from '../detail/opened-journey';
import { plainStroke } from '../map/shading';
import { TrackMap } from '../map/TrackMap';
import { EndPins } from '../map/TrackPins';

const FAINT = 'rgba(128, 128, 128, 0.45)';

export const partColour = ({ accent, ink }: Palette, index: number): string =>
  index === 0 ? accent : ink;

interface Props {
  opened: OpenedJourney;
  parts: JourneyView[] | undefined;
}

/** What an edit would leave, over a faint line of the journey as it is. */
export function OutcomeMap({ opened: { journey, trace }, parts }: Props): ReactNode {
  const palette = usePalette();
  const grown = parts?.find((part) => part.journey.pointCount > journey.pointCount);
  const { line } = grown?.overview ?? trace;
  const strokes = useMemo(
    () => [
      plainStroke(line, palette, FAINT),
      ...(parts ?? []).map(({ overview }, index) =>
        plainStroke(overview.line, palette, partColour(palette, index)),
      ),
    ],
    [line, parts, palette],
  );
  if (line.length === 0) return <NoTrack journey={journey} />;
  return (
    <TrackMap line={line} strokes={strokes}>
      {parts?.map((part, index) => (
        <EndPins key={index} journey={part.journey} />
      ))}
    </TrackMap>
  );
}
