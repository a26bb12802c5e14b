import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newHeader } from '../../../src/journey/journey';
import { Cancelled, unwatched } from '../../../src/time/progress';
import { addJourney } from '../../support/logbook';
import { at, leg, T0 } from '../../support/samples';
import { anyJourney } from '../import/any-journey';
import { gpx, trk, trkseg } from '../import/documents';
import { newPhone } from '../import/phone';

async function phoneWithThree(seconds = 600) {
  const phone = await newPhone();
  for (const [day, givenName] of ['One', 'Two', 'Three'].entries()) {
    const points = leg({ seconds, speedMs: 20, startS: day * 86_400 });
    await addJourney(phone.logbook, { givenName, points });
  }
  await phone.logbook.settings.update({ theme: 'night', units: 'nautical' });
  return phone;
}

const cancelInSecondJourney = (fraction: number) => {
  if (fraction > 0.35) throw new Cancelled();
};

test('restore gives back exactly what was stored, with what a trim hides', () => {
  const trim = { startedAt: at(600), endedAt: at(1200), untrimmed: { from: T0, to: at(3600) } };
  const anyLogbook = fc.array(fc.tuple(anyJourney, fc.constantFrom({}, trim)), { maxLength: 3 });
  return fc.assert(
    fc.asyncProperty(anyLogbook, async (journeys) => {
      const [old, fresh] = [await newPhone(), await newPhone()];
      for (const [contents, edit] of journeys)
        await addJourney(old.logbook, { ...contents, ...edit });
      expect((await fresh.restore(await old.backUp())).problem).toBeNull();
      expect(await fresh.stored()).toEqual(await old.stored());
    }),
    { numRuns: 30 },
  );
});

test('of the settings only the theme and units travel, and the date is kept', async () => {
  const [old, fresh] = [await phoneWithThree(), await newPhone()];
  const defaults = fresh.logbook.settings.get();
  await old.logbook.settings.update({
    safetyAccepted: true,
    calibRoll: 3,
    privacySecret: 'hush-hush',
  });
  const backup = await old.backUp();
  await fresh.restore(backup);
  expect(backup).not.toMatch(/hush-hush|safetyAccepted|calibRoll/);
  expect(fresh.logbook.settings.get()).toEqual({ ...defaults, theme: 'night', units: 'nautical' });
  expect(old.logbook.settings.get().lastBackupAt).toBe(T0);
  expect(old.files.shared[0]!.path).toMatch(/journeys-2027-01-08\.tripbackup$/);
});

test('restore adds what is missing and overwrites nothing', async () => {
  const phone = await phoneWithThree();
  const backup = await phone.backUp();
  const [one, two] = await phone.stored();
  await phone.logbook.journeys.rename(one!.journey.id, 'Renamed');
  await phone.logbook.journeys.remove(two!.journey.id);
  expect(await phone.restore(backup)).toMatchObject({
    added: [{}],
    alreadyThere: 2,
    problem: null,
  });
  expect((await phone.stored()).map(({ journey }) => journey.name)).toEqual([
    'Renamed',
    'Two',
    'Three',
  ]);
});

test('a recording is backed up as interrupted, and goes on through a backup and an import', async () => {
  const phone = await newPhone();
  const points = leg({ seconds: 19, speedMs: 5 });
  const header = newHeader({
    id: 'live',
    mode: 'car',
    state: 'recording',
    startedAt: T0,
    utcOffsetMin: 0,
  });
  const recording = await phone.logbook.recordings.begin(header);
  const record = (from: number) =>
    recording.write({
      points: points.slice(from, from + 10),
      readings: [],
      markers: [],
      pauses: null,
    });
  await record(0);
  const backup = await phone.backUp();
  const earlier = gpx(trk(trkseg(leg({ seconds: 3000, speedMs: 5, startS: -9000 }))));
  const [outcome] = await Promise.all([phone.take(earlier), record(10)]);
  expect(outcome.added).toHaveLength(1);
  expect(await recording.close(at(20), unwatched)).toMatchObject({
    state: 'saved',
    pointCount: 20,
  });
  expect((await (await newPhone()).restore(backup)).added).toMatchObject([
    { id: 'live', state: 'interrupted', pointCount: 10, endedAt: at(9) },
  ]);
});

test('a backup that is cut anywhere says so, and gives only whole journeys', async () => {
  const old = await phoneWithThree(20);
  const [backup, stored] = [await old.backUp(), await old.stored()];
  const lineEnds = [...backup.trim().matchAll(/\n/g)].map(({ index }) => index);
  for (const length of [...lineEnds.flatMap((end) => [end - 9, end + 1]), backup.length - 2]) {
    const fresh = await newPhone();
    const cut = backup.slice(0, length);
    expect((await fresh.restore(cut)).problem).toBe('cut');
    expect(await fresh.stored()).toEqual(
      stored.slice(0, cut.match(/journey-end.*\}/g)?.length ?? 0),
    );
  }
});

test.each<[string, (text: string) => string]>([
  ['a changed name', (text) => text.replace('"Two"', '"Twa"')],
  ['a broken first line', (text) => text.replace('"Two"', '"Two')],
  ['a changed chunk', (text) => text.replace(/("Two".*\n.{40}).{4}/, '$1zzzz')],
  ['a lost chunk', (text) => text.replace(/("Two".*\n).*\n/, '$1')],
  ['a lost last line', (text) => text.replace(/("Two".*\n[^{]*).*\n/, '$1')],
])('%s costs only its own journey', async (_, damage) => {
  const backup = await (await phoneWithThree()).backUp();
  expect(await (await newPhone()).restore(damage(backup))).toMatchObject({
    added: [{ name: 'One' }, { name: 'Three' }],
    problem: 'malformed',
  });
});

test('a backup from a newer version is refused whole', async () => {
  const backup = (await (await phoneWithThree()).backUp()).replace('"version":1', '"version":2');
  expect(await (await newPhone()).restore(backup)).toMatchObject({
    problem: 'newer-version',
    added: [],
  });
});

test('Import takes the journeys of a backup, and Restore sends a track file to Import', async () => {
  const fresh = await newPhone();
  expect((await fresh.take(await (await phoneWithThree()).backUp())).added).toHaveLength(3);
  expect(fresh.logbook.settings.get().theme).toBe('auto');
  expect((await fresh.restore(gpx())).problem).toBe('not-backup');
});

test('a cancelled backup leaves no file and no date, and lets go of the journey', async () => {
  const phone = await phoneWithThree();
  await expect(phone.backUp(cancelInSecondJourney)).rejects.toThrow(Cancelled);
  expect(await phone.files.list('staging')).toEqual([]);
  expect(phone.logbook.settings.get().lastBackupAt).toBeNull();
  expect(await phone.stored()).toHaveLength(3);
});

test('a cancelled restore can be taken up again', async () => {
  const [old, fresh] = [await phoneWithThree(9000), await newPhone()];
  const backup = await old.backUp();
  await expect(fresh.restore(backup, cancelInSecondJourney)).rejects.toThrow(Cancelled);
  const whole = { pointCount: 9001 };
  expect(await fresh.restore(backup)).toMatchObject({ alreadyThere: 1, added: [whole, whole] });
});

test('a journey that is deleted during a backup is left out of it', async () => {
  const phone = await phoneWithThree();
  const { id } = (await phone.stored())[2]!.journey;
  let removing: Promise<void> | undefined;
  const backup = await phone.backUp(() => void (removing ??= phone.logbook.journeys.remove(id)));
  expect(await (await newPhone()).restore(backup)).toMatchObject({
    added: [{}, {}],
    problem: null,
  });
});
