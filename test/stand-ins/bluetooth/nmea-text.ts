import type { Fix } from '../../../src/journey/point';
import { MS_PER_KNOT } from '../../../src/sensors/gps/nmea-fields';
import { checksumOf } from '../../../src/sensors/gps/nmea-sentences';

export function sentence(body: string): string {
  return `$${body}*${checksumOf(body).toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

function coordinate(degrees: number, width: number, signs: string): string {
  const totalMinutes = Math.round(Math.abs(degrees) * 60e7) / 1e7;
  const whole = String(Math.floor(totalMinutes / 60)).padStart(width, '0');
  const minutes = (totalMinutes % 60).toFixed(7).padStart(10, '0');
  return `${whole}${minutes},${signs[degrees < 0 ? 1 : 0]}`;
}

const GSA = sentence('GNGSA,A,3,02,05,07,09,13,14,20,30,,,,,1.2,0.7,1.0,1');

/** One instant as a u-blox module in high-precision mode words it. */
export function sentencesAt(t: number, fix: Fix | null): string {
  const iso = new Date(t).toISOString();
  const time = iso.slice(11, 22).replaceAll(':', '');
  const date = iso.slice(2, 10).split('-').reverse().join('');
  if (!fix) {
    return (
      sentence(`GNRMC,${time},V,,,,,,,${date},,,N,V`) +
      sentence(`GNGGA,${time},,,,,0,00,99.99,,,,,,`)
    );
  }
  const position = `${coordinate(fix.lat, 2, 'NS')},${coordinate(fix.lon, 3, 'EW')}`;
  const knots = fix.speedMs === null ? '' : (fix.speedMs / MS_PER_KNOT).toFixed(3);
  const course = fix.headingDeg?.toFixed(2) ?? '';
  const solution = `${fix.fixQuality ?? 1},${fix.satellites ?? 12},0.70`;
  const errorM = ((fix.accuracyM ?? 1) / Math.SQRT2).toFixed(3);
  return (
    sentence(`GNRMC,${time},A,${position},${knots},${course},${date},,,A,V`) +
    sentence(`GNGGA,${time},${position},${solution},${fix.altM?.toFixed(3) ?? ''},M,46.9,M,,`) +
    GSA +
    sentence(`GNGST,${time},12,,,,${errorM},${errorM},${errorM}`)
  );
}
