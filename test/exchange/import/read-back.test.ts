import { expect, test } from 'vitest';
import { nodeDatabase } from '../../stand-ins/node-database';
import { leg } from '../../support/samples';
import { gpx, trk, trkseg } from './documents';
import { newPhone } from './phone';

function databaseThatSpoilsChunks() {
  const database = nodeDatabase();
  async function open() {
    const connection = await database.open();
    const spoilt = (row) => (row.points ? { ...row, points: row.points.subarray(1) } : row);
    const all = async (sql, params) => (await connection.all(sql, params)).map(spoilt);
    return { ...connection, all };
  }
  return { ...database, open };
}

test('a journey that does not read back is neither imported nor restored', async () => {
  const track = gpx(trk(trkseg(leg({ seconds: 20, speedMs: 5 }))));
  const sound = await newPhone();
  await sound.take(track);
  const phone = await newPhone(databaseThatSpoilsChunks());
  const refused = { problem: 'not-saved', added: [], skippedPoints: 0 };
  expect(await phone.take(track)).toMatchObject(refused);
  expect(await phone.restore(await sound.backUp())).toMatchObject(refused);
  expect(await phone.stored()).toEqual([]);
});
