import type { ExportFormat } from '../../../journey/export-file';
import type { Track } from '../../../journey/track';
import type { TextStream } from '../../staging';
import { writeCsv } from './csv';
import { writeGpx } from './gpx';
import { writeJson } from './json';
import { writeKml } from './kml';

interface Format {
  mimeType: string;
  write: (track: Track) => TextStream;
  /** How many times `write` reads the track to its end. */
  passes: number;
  /** For a format that is an archive, the name of the text inside it. */
  zippedAs?: string;
}

export const FORMATS: Record<ExportFormat, Format> = {
  kmz: {
    mimeType: 'application/vnd.google-earth.kmz',
    write: writeKml,
    passes: 1,
    zippedAs: 'doc.kml',
  },
  gpx: { mimeType: 'application/gpx+xml', write: writeGpx, passes: 1 },
  csv: { mimeType: 'text/csv', write: writeCsv, passes: 1 },
  json: { mimeType: 'application/json', write: writeJson, passes: 2 },
};
