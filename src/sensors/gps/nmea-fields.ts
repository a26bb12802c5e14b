import type { Position } from '../../journey/geodesy';
import type { SentenceType } from './nmea-sentences';
import type { ReceiverFix } from './receiver';

/** The fields of the sentences that bear one time. */
export type Instant = Record<SentenceType, string[] | null>;

export const MS_PER_KNOT = 0.514444;
export const METRES_PER_HDOP = 5;

function numberIn(field: string | undefined): number | null {
  if (!field) return null;
  const value = +field;
  return value > -Infinity && value < Infinity ? value : null;
}

/** Reads `hhmmss.sss`. */
export function timeOfDayIn(field: string | undefined): number | null {
  const digits = numberIn(field);
  if (digits === null || digits < 0) return null;
  const hours = Math.floor(digits / 10_000);
  const minutes = Math.floor(digits / 100) % 100;
  const seconds = digits % 100;
  if (hours > 23 || minutes > 59 || seconds >= 61) return null;
  return Math.round((hours * 3600 + minutes * 60 + seconds) * 1000);
}

/** Reads `dddmm.mmm`. */
function degreesIn(field: string | undefined, greatest: number): number | null {
  const digits = numberIn(field);
  if (digits === null || digits < 0) return null;
  const minutes = digits % 100;
  const degrees = (digits - minutes) / 100 + minutes / 60;
  // Some receivers round 59.99999 up to 60 without carrying.
  return minutes <= 60 && degrees <= greatest ? degrees : null;
}

function positionIn(fields: string[] | null, at: number): Position | null {
  if (!fields) return null;
  const lat = degreesIn(fields[at], 90);
  const lon = degreesIn(fields[at + 2], 180);
  const south = fields[at + 1] === 'S';
  const west = fields[at + 3] === 'W';
  if (lat === null || (!south && fields[at + 1] !== 'N')) return null;
  if (lon === null || (!west && fields[at + 3] !== 'E')) return null;
  return { lat: south ? -lat : lat, lon: west ? -lon : lon };
}

/** An error or dilution of zero is how receivers say that they do not know. */
function accuracyOf({ GGA, GST }: Instant): number | null {
  const latErrorM = numberIn(GST?.[6]);
  const lonErrorM = numberIn(GST?.[7]);
  if (latErrorM && lonErrorM) return Math.hypot(latErrorM, lonErrorM);
  const hdop = numberIn(GGA?.[8]);
  return hdop ? hdop * METRES_PER_HDOP : null;
}

/** Null when either RMC or GGA says that there is no fix. */
export function fixOf(instant: Instant, timeOfDayMs: number): ReceiverFix | null {
  const { RMC, GGA } = instant;
  const fixQuality = numberIn(GGA?.[6]);
  if ((RMC && RMC[2] !== 'A') || (GGA && !fixQuality)) return null;
  const position = positionIn(GGA, 2) ?? positionIn(RMC, 3);
  if (!position) return null;
  const knots = numberIn(RMC?.[7]);
  return {
    timeOfDayMs,
    lat: position.lat,
    lon: position.lon,
    altM: numberIn(GGA?.[9]),
    speedMs: knots === null ? null : knots * MS_PER_KNOT,
    headingDeg: numberIn(RMC?.[8]),
    accuracyM: accuracyOf(instant),
    satellites: numberIn(GGA?.[7]),
    fixQuality,
  };
}
