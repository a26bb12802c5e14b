import { randomUUID } from 'node:crypto';
import { newHeader, type JourneyHeader, type Marker } from '../../src/journey/journey';
import { emptyPage, firstTimeOf, type Page } from '../../src/journey/page';
import { openLogbook, type Logbook } from '../../src/logbook/logbook';
import { fixedPlaces } from '../stand-ins/fixed-places';
import { nodeDatabase } from '../stand-ins/node-database';
import { T0 } from './samples';

export function testLogbook(file = nodeDatabase(), places = fixedPlaces) {
  return openLogbook(file, { places, newId: randomUUID, report: () => undefined });
}

type Contents = Partial<Page & JourneyHeader & { markers: Marker[] }>;

/** Puts a saved journey into the logbook without recording it. */
export function addJourney(logbook: Logbook, contents: Contents, options = { byIdAlone: true }) {
  const { points = [], readings = [], markers = [], ...fields } = contents;
  const firstT = firstTimeOf({ points, readings });
  const startedAt = Number.isFinite(firstT) ? firstT : T0;
  const header = newHeader({
    id: randomUUID(),
    mode: 'car',
    state: 'saved',
    startedAt,
    utcOffsetMin: 0,
  });
  return logbook.drafts.using(async (newDraft) => {
    const draft = await newDraft();
    await draft.write({ points, readings });
    const finished = await draft.finish({ ...header, ...fields }, markers);
    const [journey] = await logbook.drafts.publish([finished], options);
    return journey!;
  });
}

export async function readAll(pages: AsyncIterable<Page>) {
  const all = emptyPage();
  for await (const { points, readings } of pages) {
    all.points.push(...points);
    all.readings.push(...readings);
  }
  return all;
}
