import { expect } from '@playwright/test';
import { POINT_COLUMNS } from '../../../src/exchange/csv-columns';
import type { TrackPoint } from '../../../src/journey/point';
import type { Driver } from './driver';
import { pickFiles } from './files';

/** A slider's axis starts and ends this far inside it. */
const AXIS_INSETS = { left: 16, right: 44 };
/** Along the bottom of the map. The legend there has every shade, whatever the track has. */
const LEGEND_STRIP = 50;

/** Our own CSV, which unlike GPX carries accuracy and every kind of reading. */
export function csvOf(
  points: TrackPoint[],
  readings: Record<string, (index: number) => number | null> = {},
) {
  const rows = points.map(({ t, lat, lon, altM, speedMs, accuracyM }, index) => [
    ...[new Date(t).toISOString(), lat, lon, altM, speedMs, null, accuracyM, null],
    ...Object.values(readings).map((read) => read(index)),
  ]);
  return [['time', ...POINT_COLUMNS, ...Object.keys(readings)], ...rows].join('\n');
}

/** Imports a file of one journey and opens it. The tabs must be in view. */
export async function openImported(app: Driver, text: string) {
  const name = text.includes('<gpx') ? 'journey.gpx' : 'journey.csv';
  await app.openTab('Settings');
  await pickFiles(app, /^Import\./, [{ name, text }]);
  await app.tap('Open journey');
  await expect(app.role('button', 'Export')).toBeVisible();
}

export async function drawnMap(app: Driver) {
  const map = app.role('img', 'Map of the track');
  await expect(map).toHaveAttribute('aria-busy', 'false', { timeout: 60_000 });
  return map;
}

/** How many pixels of the map have exactly each colour. */
export async function pixelsOf(app: Driver, ...colours: string[]) {
  const box = (await (await drawnMap(app)).boundingBox())!;
  const clip = { ...box, height: box.height - LEGEND_STRIP };
  const png = (await app.page.screenshot({ clip })).toString('base64');
  return app.page.evaluate(
    async ({ png, colours }) => {
      const image = await createImageBitmap(await (await fetch(`data:;base64,${png}`)).blob());
      const canvas = new OffscreenCanvas(image.width, image.height);
      const context = canvas.getContext('2d', { willReadFrequently: true })!;
      context.drawImage(image, 0, 0);
      const pixels = new DataView(
        context.getImageData(0, 0, image.width, image.height).data.buffer,
      );
      return colours.map((colour) => {
        const wanted = parseInt(`${colour.slice(1)}ff`, 16);
        let count = 0;
        for (let at = 0; at < pixels.byteLength; at += 4)
          if (pixels.getUint32(at) === wanted) count++;
        return count;
      });
    },
    { png, colours },
  );
}

export async function expectOnMap(app: Driver, ...colours: string[]) {
  await expect.poll(async () => Math.min(...(await pixelsOf(app, ...colours)))).toBeGreaterThan(10);
}

export async function centreOfPin(app: Driver, name: string) {
  const { x, y, width, height } = (await app.role('img', name).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags a slider from near its start to a share of the journey's time. */
export async function slide(app: Driver, name: string, share: number) {
  const slider = app.role('slider', name);
  const { left, right } = AXIS_INSETS;
  await slider.hover({ position: { x: left, y: 24 } });
  const { x, y, width } = (await slider.boundingBox())!;
  await app.page.mouse.down();
  await app.page.mouse.move(x + left + share * (width - left - right), y + 24, { steps: 3 });
  await app.page.mouse.up();
}
