import type { TrackPoint } from '../../../journey/point';
import { READING_RULES, type ReadingKind, type SensorReading } from '../../../journey/reading';
import { roundTo } from '../../../journey/rounding';
import type { Track } from '../../../journey/track';
import { POINT_COLUMNS, VALUE_COLUMNS } from '../../csv-columns';
import { createIsoTime, decimal, degrees } from './notation';
import { rowsOf, type Row } from './rows';

interface Sensor {
  columns: string[];
  cells: (reading: SensorReading) => string;
}

const oneValue = ({ value1 }: SensorReading): string => `,${decimal(value1)}`;
const twoValues = ({ value1, value2 }: SensorReading): string =>
  `,${decimal(value1)},${decimal(value2)}`;
const threeValues = ({ value1, value2, value3 }: SensorReading): string =>
  `,${decimal(value1)},${decimal(value2)},${decimal(value3)}`;

function magnitudeAndAxes(reading: SensorReading): string {
  const magnitude = Math.hypot(reading.value1, reading.value2 ?? 0, reading.value3 ?? 0);
  return `,${decimal(roundTo(magnitude, READING_RULES.accel.steps))}${threeValues(reading)}`;
}

const SENSORS: Record<ReadingKind, Sensor> = {
  hr: { columns: VALUE_COLUMNS.hr, cells: oneValue },
  bp: { columns: VALUE_COLUMNS.bp, cells: threeValues },
  temp: { columns: VALUE_COLUMNS.temp, cells: oneValue },
  spo2: { columns: VALUE_COLUMNS.spo2, cells: twoValues },
  accel: { columns: ['accel', ...VALUE_COLUMNS.accel], cells: magnitudeAndAxes },
};

function pointCells(point: TrackPoint): string {
  const { lat, lon, altM, speedMs, headingDeg, accuracyM, satellites } = point;
  return `,${degrees(lat)},${degrees(lon)},${decimal(altM)},${decimal(speedMs)},${decimal(headingDeg)},${decimal(accuracyM)},${satellites ?? ''}`;
}

const emptyCells = (columns: string[]): string => ','.repeat(columns.length);

export async function* writeCsv({ journey, pages }: Track): AsyncGenerator<string> {
  const isoTime = createIsoTime();
  const noPoint = emptyCells(POINT_COLUMNS);
  const sensors = journey.kinds.map((kind) => ({
    kind,
    ...SENSORS[kind],
    noReading: emptyCells(SENSORS[kind].columns),
  }));

  function line(row: Row): string {
    let text = isoTime(row.t) + (row.point ? pointCells(row.point) : noPoint);
    for (let index = 0; index < sensors.length; index++) {
      const { kind, cells, noReading } = sensors[index]!;
      const reading = row[kind];
      text += reading ? cells(reading) : noReading;
    }
    return text + '\n';
  }

  yield `${['time', ...POINT_COLUMNS, ...sensors.flatMap(({ columns }) => columns)].join()}\n`;
  for await (const rows of rowsOf(pages())) yield rows.map(line).join('');
}
