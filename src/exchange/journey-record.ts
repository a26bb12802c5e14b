import type { Journey } from '../journey/journey';

/** The `version` of a JSON file. It rises when an older app would misread a newer file. */
export const JSON_VERSION = 1;

type Plain = 'id' | 'name' | 'mode' | 'state' | 'source' | 'startPlace' | 'endPlace';
type Figures = 'distanceM' | 'maxSpeedMs' | 'avgSpeedMs' | 'elevGainM' | 'pointCount';

/** A journey as other programs see it, with its start and end in ISO 8601. */
export interface JourneyRecord extends Pick<Journey, Plain | Figures> {
  startedAt: string;
  endedAt: string | null;
}

/** With the rest of its header, which import needs to give back the same journey. */
export type FullJourneyRecord = JourneyRecord &
  Pick<Journey, 'givenName' | 'utcOffsetMin' | 'pauses' | 'untrimmed' | 'movingS'>;

export function journeyRecord(journey: Journey): JourneyRecord {
  return {
    id: journey.id,
    name: journey.name,
    mode: journey.mode,
    state: journey.state,
    startedAt: new Date(journey.startedAt).toISOString(),
    endedAt: journey.endedAt === null ? null : new Date(journey.endedAt).toISOString(),
    distanceM: journey.distanceM,
    maxSpeedMs: journey.maxSpeedMs,
    avgSpeedMs: journey.avgSpeedMs,
    elevGainM: journey.elevGainM,
    pointCount: journey.pointCount,
    source: journey.source,
    startPlace: journey.startPlace,
    endPlace: journey.endPlace,
  };
}

export function fullJourneyRecord(journey: Journey): FullJourneyRecord {
  const { givenName, utcOffsetMin, pauses, untrimmed, movingS } = journey;
  return { ...journeyRecord(journey), movingS, givenName, utcOffsetMin, pauses, untrimmed };
}
