import { expect } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import type { TrackPoint } from '../../../src/journey/point';
import { gpx, trk, trkpt } from '../../exchange/import/documents';
import type { Driver } from './driver';

type Format = 'GPX' | 'KMZ' | 'CSV' | 'JSON';
type Privacy = { endsHidden?: boolean; healthLeftOut?: boolean };
type InputFile = { name: string; text: string | Buffer };

interface TrackDetails {
  name?: string;
  /** As other apps name a mode, such as "cycling". */
  type?: string;
  heartRate?: (index: number) => number;
}

const element = (name: string, value?: string | number | null) =>
  value === undefined || value === null ? '' : `<${name}>${value}</${name}>`;

/** Another app's GPX file of one track. */
export function gpxOf(points: TrackPoint[], { name, type, heartRate }: TrackDetails = {}) {
  const trkpts = points.map((point, index) => {
    const extensions = element('speed', point.speedMs) + element('hr', heartRate?.(index));
    return trkpt(point, element('ele', point.altM) + element('extensions', extensions));
  });
  return gpx(
    trk(element('name', name), element('type', type), element('trkseg', trkpts.join('\n'))),
  );
}

/** The text of each file in an archive, by name. */
export function unzipped(archive: Buffer) {
  const entries = Object.entries(unzipSync(archive));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

/** A shared file's text, which for a KMZ is its doc.kml. */
export const textOf = ({ name, buffer }: { name: string; buffer: Buffer }) =>
  name.endsWith('.kmz') ? unzipped(buffer)['doc.kml']! : buffer.toString();

/** Fills in the open export sheet, and gives the file that it shares. */
export async function exportFromSheet(app: Driver, format: Format, privacy: Privacy = {}) {
  await app.choose(new RegExp(`^${format}`));
  if (privacy.endsHidden) await app.role('switch', /^Hide start and end/).check();
  if (privacy.healthLeftOut) await app.role('switch', /^Leave out health/).check();
  return app.shared(() => app.tap(`Export ${format}`));
}

export async function closeDialog(app: Driver) {
  await app.role('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(app.role('dialog')).toBeHidden();
}

/** From Detail to the exported file's text, leaving the sheet closed. */
export async function exportAs(app: Driver, format: Format, privacy?: Privacy) {
  await app.tap('Export');
  const file = await exportFromSheet(app, format, privacy);
  await closeDialog(app);
  return textOf(file);
}

/** Taps a button that opens the picker, and picks the files. */
export async function pickFiles(app: Driver, button: string | RegExp, files: InputFile[]) {
  const [picker] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)]);
  await picker.setFiles(
    files.map(({ name, text }) => ({ name, mimeType: '', buffer: Buffer.from(text) })),
  );
}

/** Imports through Settings, and stays there. The tabs must be in view. */
export async function importFiles(app: Driver, files: InputFile[]) {
  await app.openTab('Settings');
  await pickFiles(app, /^Import\./, files);
  await closeDialog(app);
}

/** Imports a file of one journey through Settings, and opens its Detail. */
export async function importAndOpen(app: Driver, text: string) {
  await app.openTab('Settings');
  await pickFiles(app, /^Import\./, [{ name: 'track', text }]);
  await app.tap('Open journey');
}
