import { readFileSync, renameSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { Cancelled } from '../../../src/time/progress';
import { leg } from '../../support/samples';
import { scratchFolder } from '../../support/scratch-folder';
import { exportRig } from './export-rig';
import { contentsOf } from './read-back';

const GPX = { format: 'gpx' } as const;
const points = leg({ seconds: 1500, speedMs: 10 });
const full = () => Promise.reject(new Error('ENOSPC'));
const lastingPlace = () => ({ root: scratchFolder(), databasePath: join(scratchFolder(), 'db') });

function onThirdWrite(files, instead) {
  const { create } = files;
  let writes = 0;
  files.create = async (path) => {
    const sink = await create(path);
    return { ...sink, write: (bytes) => (++writes === 3 ? instead(sink) : sink.write(bytes)) };
  };
}

describe('one journey', () => {
  test('is listed, announced, shared and deleted', async () => {
    const { root, add, exporter, logbook, files, onExported, filesOnDisk } = await exportRig();
    const { id } = await add({ points, givenName: 'To the lake' });
    const file = await exporter.exportJourney(id, GPX);
    const path = join(root, 'exports/2027-01-08-To-the-lake.gpx');
    expect(await logbook.exportFiles.of(id)).toEqual([{ ...file, sizeBytes: statSync(path).size }]);
    expect(onExported.mock.calls).toEqual([['gpx']]);
    await exporter.share(file);
    expect(files.shared).toEqual([{ path, mimeType: 'application/gpx+xml' }]);
    await exporter.remove(file);
    expect([filesOnDisk(), await logbook.exportFiles.all()]).toEqual([[], []]);
  });

  test.each([
    ['S/V Ægir: A&B <1> ]]> 100% ⛵', 'S-V-Ægir-A-B-1-100'],
    ['../x', 'x'],
    ['=1+1', '1-1'],
    ['\u0007', 'car'],
    ['東京へ', '東京へ'],
    ['𠮷'.repeat(300), '𠮷'.repeat(50)],
  ])('gets a safe and readable file name (%#)', async (givenName, title) => {
    const { add, exporter } = await exportRig();
    const { path } = await exporter.exportJourney((await add({ givenName })).id, GPX);
    expect(path).toBe(`exports/2027-01-08-${title}.gpx`);
  });

  test('never takes a name in use, whatever its case, even at the same moment', async () => {
    const { add, exporter, filesOnDisk } = await exportRig();
    const journeys = await Promise.all(
      ['Café', 'Café', 'CAFE\u0301'].map((givenName) => add({ givenName })),
    );
    await Promise.all(journeys.map(({ id }) => exporter.exportJourney(id, GPX)));
    expect(new Set(filesOnDisk().map((name) => name.toLowerCase().normalize())).size).toBe(3);
  });

  test.each([GPX, { format: 'json', endsHidden: true }, { format: 'csv', healthLeftOut: true }])(
    'reports even progress from 0 to 1 for %j',
    async (options) => {
      const { add, exporter } = await exportRig();
      const { id } = await add({ points: leg({ seconds: 6000, speedMs: 10 }) });
      const seen = [];
      await exporter.exportJourney(id, options, (fraction) => seen.push(fraction));
      const steps = seen.map((fraction, index) => fraction - (seen[index - 1] ?? 0));
      expect([seen[0], seen.at(-1), Math.min(...steps)]).toEqual([0, 1, 0]);
      expect(Math.max(...steps)).toBeLessThan(0.15);
    },
  );

  test('finishes before its journey is deleted, and stays as an orphan', async () => {
    const { add, exporter, logbook, textOf } = await exportRig();
    const { id } = await add({ points });
    let deleting;
    const file = await exporter.exportJourney(
      id,
      GPX,
      () => (deleting ??= logbook.journeys.remove(id)),
    );
    await deleting;
    expect(contentsOf(textOf(file), 'trkpt')).toHaveLength(points.length);
    expect(await logbook.exportFiles.of(null)).toEqual([{ ...file, journeyId: null }]);
    await expect(exporter.exportJourney(id, GPX)).rejects.toMatchObject({ reason: 'missing' });
  });
});

describe('nothing is left behind', () => {
  test.each([
    ['the third write', ({ files }) => onThirdWrite(files, full)],
    ['the row', ({ logbook }) => (logbook.exportFiles.add = full)],
  ])('when %s fails', async (_, breakIt) => {
    const rig = await exportRig();
    const { id } = await rig.add({ points });
    breakIt(rig);
    await expect(rig.exporter.exportJourney(id, GPX)).rejects.toThrow(
      'Export failed – free some space',
    );
    expect([rig.filesOnDisk(), await rig.logbook.exportFiles.all()]).toEqual([[], []]);
    expect(rig.onExported).not.toHaveBeenCalled();
  });

  test.each([0, 0.5, 1])('after a cancel at %f', async (when) => {
    const { add, exporter, logbook, filesOnDisk } = await exportRig();
    const { id } = await add({ points });
    const progress = (fraction) => {
      if (fraction >= when) throw new Cancelled();
    };
    await expect(exporter.exportJourney(id, { format: 'kmz' }, progress)).rejects.toThrow(
      Cancelled,
    );
    await expect(exporter.packSeveral([id], GPX, progress)).rejects.toThrow(Cancelled);
    expect([filesOnDisk(), await logbook.exportFiles.all()]).toEqual([[], []]);
  });

  test('at the launch after a kill', async () => {
    const place = lastingPlace();
    const killed = await exportRig(place);
    const { id } = await killed.add({ points });
    await new Promise((died) => {
      onThirdWrite(killed.files, (sink) => new Promise(() => died(sink.close())));
      void killed.exporter.exportJourney(id, GPX);
    });
    expect(killed.filesOnDisk()).toHaveLength(1);
    const { logbook, filesOnDisk } = await exportRig(place);
    expect([filesOnDisk(), await logbook.exportFiles.all()]).toEqual([[], []]);
  });
});

describe('a finished export', () => {
  async function finished(place = lastingPlace()) {
    const rig = await exportRig(place);
    const file = await rig.exporter.exportJourney((await rig.add({ givenName: 'Café' })).id, GPX);
    return { ...rig, place, file };
  }

  test('still opens after the documents folder has moved', async () => {
    const { place, file } = await finished();
    const root = join(scratchFolder(), 'moved');
    renameSync(place.root, root);
    const { exporter, logbook, files } = await exportRig({ ...place, root });
    expect(await logbook.exportFiles.all()).toEqual([file]);
    await exporter.share(file);
    expect(files.shared[0].path).toBe(join(root, file.path));
  });

  test('is listed as an orphan when the database has lost its row', async () => {
    const { root, file } = await finished();
    const { logbook } = await exportRig({ root });
    const { path, sizeBytes, format } = file;
    expect(await logbook.exportFiles.of(null)).toMatchObject([{ path, sizeBytes, format }]);
  });

  test('that has gone from the phone says so and leaves the list', async () => {
    const { exporter, logbook, files, file } = await finished();
    await files.remove(file.path);
    await expect(exporter.share(file)).rejects.toMatchObject({ reason: 'file-missing' });
    expect(await logbook.exportFiles.all()).toEqual([]);
  });
});

describe('several journeys', () => {
  test('are shared as one zip with a file each', async () => {
    const { add, exporter, files, filesOnDisk, onExported } = await exportRig();
    const ids = [];
    for (const givenName of ['Zürich', 'zurich', '東京']) ids.push((await add({ givenName })).id);
    const { share, leftOut } = await exporter.packSeveral(ids, { format: 'kmz' });
    expect(leftOut).toBe(0);
    await share();
    const entries = Object.entries(unzipSync(readFileSync(files.shared[0].path)));
    const nameInside = (kmz) =>
      contentsOf(new TextDecoder().decode(unzipSync(kmz)['doc.kml']), 'name')[0];
    expect(entries.map(([name, kmz]) => [name, nameInside(kmz)])).toEqual([
      ['2027-01-08-Zurich.kmz', 'Zürich'],
      ['2027-01-08-zurich-2.kmz', 'zurich'],
      ['2027-01-08-car.kmz', '東京'],
    ]);
    expect(filesOnDisk()).toEqual(['journeys-2027-01-08.zip']);
    expect(onExported.mock.calls).toEqual([['kmz']]);
  });

  test('leave out, and count, those that are wholly hidden', async () => {
    const { add, exporter } = await exportRig();
    const long = await add({ points });
    const short = await add({ points: points.slice(0, 10) });
    const options = { ...GPX, endsHidden: true };
    expect(await exporter.packSeveral([short.id, long.id], options)).toMatchObject({ leftOut: 1 });
    await expect(exporter.packSeveral([short.id], options)).rejects.toMatchObject({
      reason: 'nothing-left',
    });
  });
});
