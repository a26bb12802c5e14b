import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createRig } from '../sensors/bluetooth/rig';
import { readNmeaLog } from '../stand-ins/bluetooth/nmea-log';
import { createSimulatedReceiver } from '../stand-ins/bluetooth/receiver';
import { corpusPath, corpusTable } from './corpus';

const near = (text, digits) => (text === '' ? null : expect.closeTo(Number(text), digits));

test.each(corpusTable('nmea', 'summary.csv'))('$file gives its fixes over Bluetooth', (summary) => {
  const rows = corpusTable('nmea', summary.file.replace(/nmea$/, 'expected.csv'));
  const log = readNmeaLog(readFileSync(corpusPath('nmea', summary.file)));
  const { accessories, receiver, fixes, wait } = createRig({
    paired: ['receiver'],
    extra: (world) => ({ receiver: createSimulatedReceiver(world) }),
  });
  wait(1);
  receiver.play(log);
  wait(log.durationMs / 1000);
  accessories.receiver.flush();

  expect(fixes).toHaveLength(Number(summary.fixes));
  expect(fixes).toEqual(
    rows.map((row) => ({
      timeOfDayMs: Date.parse(`1970-01-01T${row.time.split('T').at(-1)}`),
      lat: near(row.lat, 8),
      lon: near(row.lon, 8),
      altM: near(row.alt_msl_m, 2),
      speedMs: near(row.speed_ms, 3),
      headingDeg: near(row.course_deg, 2),
      satellites: near(row.satellites, 0),
      fixQuality: near(row.quality, 0),
      accuracyM: expect.toSatisfy((metres) => metres === null || metres > 0),
    })),
  );
  const firstDated = rows.find((row) => row.time.includes('T'));
  const moments = log.bursts.map(({ atMs }) => log.startAt + atMs);
  if (firstDated) expect(moments).toContain(Date.parse(firstDated.time));
});
