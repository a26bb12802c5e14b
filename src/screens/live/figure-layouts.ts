import type { Mode } from '../../journey/journey';
import type { LiveFigures } from '../../recording/live-figures';
import type { Format } from '../wording/format';
import type { Quantity } from '../wording/quantities';

/** How one figure is read off a Live value. */
export interface Gauge<Source> {
  name: string;
  read: (source: Source, format: Format) => Quantity;
  /** The unit alone, unless given. */
  caption?: (unit: string) => string;
}

type TravelGauge = Gauge<LiveFigures>;

const speed = (decimals: number): TravelGauge => ({
  name: 'Speed',
  read: ({ speedMs }, format) => format.speed(speedMs, decimals),
});
const DISTANCE: TravelGauge = {
  name: 'Distance',
  read: ({ distanceM }, format) => format.distance(distanceM),
};
const ELAPSED: TravelGauge = {
  name: 'Elapsed',
  read: ({ elapsedS }, format) => format.duration(elapsedS),
  caption: () => 'elapsed',
};
const ALTITUDE: TravelGauge = {
  name: 'Altitude',
  read: ({ altM }, format) => format.height(altM),
  caption: (unit) => `alt ${unit}`,
};
const HEADING: TravelGauge = {
  name: 'Heading',
  read: ({ headingDeg }, format) => format.compassPoint(headingDeg),
  caption: () => 'heading',
};
const COURSE: TravelGauge = {
  name: 'Course',
  read: ({ headingDeg }, format) => format.course(headingDeg),
  caption: () => 'course',
};
const GROUND_SPEED: TravelGauge = {
  ...speed(0),
  name: 'Ground speed',
  caption: (unit) => `GS ${unit}`,
};
const GPS_ALTITUDE: TravelGauge = {
  ...ALTITUDE,
  name: 'GPS altitude',
  caption: (unit) => `GPS ${unit}`,
};
const TRACK: TravelGauge = { ...COURSE, name: 'Track', caption: () => 'track' };

/** From the largest figure to the smallest. A plane has the aircraft in place of a first. */
interface Layout {
  first: TravelGauge | null;
  second: TravelGauge[];
  third: TravelGauge[];
}

const ON_THE_ROAD: Layout = {
  first: speed(0),
  second: [DISTANCE, ELAPSED],
  third: [HEADING, ALTITUDE],
};

export const LAYOUTS: Record<Mode, Layout> = {
  car: ON_THE_ROAD,
  motorbike: ON_THE_ROAD,
  bicycle: { first: speed(1), second: [DISTANCE, ELAPSED], third: [ALTITUDE, HEADING] },
  foot: { first: DISTANCE, second: [ELAPSED, speed(1)], third: [ALTITUDE, HEADING] },
  boat: { first: speed(1), second: [COURSE, DISTANCE], third: [ELAPSED, ALTITUDE] },
  plane: { first: null, second: [GROUND_SPEED, GPS_ALTITUDE], third: [DISTANCE, TRACK, ELAPSED] },
};
