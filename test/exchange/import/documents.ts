import type { TimedPosition } from '../../../src/journey/point';

export const iso = (t: number) => new Date(t).toISOString();

export const gpx = (...parts: string[]) =>
  `<?xml version="1.0"?>\n<gpx version="1.1">${parts.join('\n')}</gpx>`;

export const trkpt = ({ t, lat, lon }: TimedPosition, details = '') =>
  `<trkpt lat="${lat}" lon="${lon}"><time>${iso(t)}</time>${details}</trkpt>`;

export const trkseg = (points: TimedPosition[]) =>
  `<trkseg>${points.map((point) => trkpt(point)).join('\n')}</trkseg>`;

export const trk = (...parts: string[]) => `<trk>${parts.join('')}</trk>`;

export const kml = (...parts: string[]) => `<kml><Document>${parts.join('\n')}</Document></kml>`;

export const placemark = (...parts: string[]) => `<Placemark>${parts.join('')}</Placemark>`;

export function gxTrack(points: TimedPosition[], arrays: Record<string, unknown[]> = {}) {
  const times = points.map(({ t }) => `<when>${iso(t)}</when>`);
  const positions = points.map(({ lat, lon }) => `<gx:coord>${lon} ${lat} 0</gx:coord>`);
  const data = Object.entries(arrays).flatMap(([name, values]) => [
    `<gx:SimpleArrayData name="${name}">`,
    ...values.map((value) => `<gx:value>${String(value)}</gx:value>`),
    '</gx:SimpleArrayData>',
  ]);
  return `<gx:Track>${[...times, ...positions, ...data].join('\n')}</gx:Track>`;
}
