import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { zipInto } from '../../stand-ins/zip';
import { at, leg } from '../../support/samples';
import { gxTrack, kml, placemark } from './documents';
import { fileOf, newPhone } from './phone';

const ride = leg({ seconds: 3000, speedMs: 6 });
const document = kml(placemark(gxTrack(ride)));

test('a MultiTrack is one journey with a pause, its arrays and its Point placemarks', async () => {
  const phone = await newPhone();
  const first = gxTrack(ride.slice(0, 2), { heartrate: ['', 120], speed: [6, 7], accuracy: [1] });
  const second = gxTrack(ride.slice(10, 11), { speed_kts: [10], acc_horiz: [3] });
  const type = '<ExtendedData><Data name="type"><value>sailing</value></Data></ExtendedData>';
  await phone.take(
    kml(
      placemark('<name>Buoy</name><Point><coordinates> 11, 47.9,0 </coordinates></Point>'),
      placemark('<name>Race</name>', type, `<gx:MultiTrack>${first}${second}</gx:MultiTrack>`),
    ),
  );
  expect(await phone.stored()).toMatchObject([
    {
      journey: { name: 'Race', mode: 'boat', pauses: [{ from: at(1), to: at(10) }] },
      points: [
        { speedMs: 6, accuracyM: null, altM: null },
        { speedMs: 7 },
        { speedMs: 5.14, accuracyM: 3 },
      ],
      readings: [{ t: at(1), value1: 120 }],
      markers: [{ t: at(0), lat: 47.9, lon: 11, name: 'Buoy' }],
    },
  ]);
});

test('a track with more times than positions is refused, as they cannot be matched', async () => {
  const outcome = await (await newPhone()).take(document.replace(/<gx:coord>.*/, ''));
  expect(outcome.problem).toBe('malformed');
});

test('a KMZ gives its first KML, under any path, and nothing is unpacked', async () => {
  const phone = await newPhone();
  const { added } = await phone.take(
    zipSync({
      'files/photo.jpg': new Uint8Array(300_000),
      '__MACOSX/._a.kml': strToU8('x'),
      '../../Tour.KML': strToU8(document),
      'other.kml': strToU8('x'),
    }),
  );
  expect(added).toMatchObject([{ pointCount: 3001, mode: 'bicycle' }]);
  expect(await phone.files.list('.')).toEqual([]);
});

test('a zip of several KML files is refused, rather than imported in part', async () => {
  const archive = zipSync({ 'monday.kml': strToU8(document), 'tuesday.kml': strToU8(document) });
  expect(await (await newPhone()).take(archive)).toMatchObject({ problem: 'archive', added: [] });
});

test('a KMZ that was written as a stream imports, but not when it is cut', async () => {
  const pieces: Uint8Array[] = [];
  const write = (bytes: Uint8Array) => Promise.resolve(void pieces.push(bytes));
  await zipInto({ write, close: () => Promise.resolve() }, [fileOf(document, 'doc.kml')]);
  const archive = Buffer.concat(pieces);
  const phone = await newPhone();
  expect(await phone.take(archive.subarray(0, -500))).toMatchObject({ problem: 'cut', added: [] });
  expect((await phone.take(archive)).added).toMatchObject([{ pointCount: 3001 }]);
});
