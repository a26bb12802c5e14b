import type { ExportFile } from '../../../journey/export-file';
import { newHeader } from '../../../journey/journey';
import { firstTimeOf, lastTimeOf, pour, sampleCount, type Page } from '../../../journey/page';
import type { SensorReading } from '../../../journey/reading';
import { clipSpans, within, type Span } from '../../../journey/span';
import { createStatistics } from '../../../journey/statistics';
import { journeyOf } from '../../../journey/summary';
import type { StoredTrack, Track } from '../../../journey/track';
import { ExportFailure } from '../../export-failure';
import { possibleEnds } from './ends';
import { mayBeInZones, shownSpans } from './shown-spans';
import { inZones, secretHash, zoneCentre } from './zone';

export type Privacy = Pick<ExportFile, 'endsHidden' | 'healthLeftOut'>;

function mapPages({ pages }: Track, change: (page: Page) => Page): Track['pages'] {
  return async function* () {
    for await (const page of pages()) {
      const changed = change(page);
      if (sampleCount(changed) > 0) yield changed;
    }
  };
}

function withoutHealth(track: Track): Track {
  const pages = mapPages(track, ({ points, readings }) => ({
    points,
    readings: readings.filter(({ kind }) => kind === 'accel'),
  }));
  return { ...track, pages };
}

/** Numbers the sensors, so that two of one kind stay apart without their addresses. */
function createAnonymiser(): (reading: SensorReading) => SensorReading {
  const aliases = new Map<string, string>();
  return (reading) => {
    if (!aliases.has(reading.deviceId)) aliases.set(reading.deviceId, `sensor-${aliases.size + 1}`);
    return { ...reading, deviceId: aliases.get(reading.deviceId)! };
  };
}

/** Each hidden stretch becomes a pause, which no line bridges and no figure counts. */
function pausesOf(shown: Span[], pauses: Span[]): Span[] {
  return shown.flatMap((span, index) => {
    const next = shown[index + 1];
    return [...clipSpans(pauses, span), ...(next ? [{ from: span.to, to: next.from }] : [])];
  });
}

async function withoutEnds(track: StoredTrack, secret: string): Promise<Track> {
  const { journey, markers } = track;
  const zones = (await possibleEnds(track)).map((end) => zoneCentre(end, secret));
  const shown = await shownSpans(track, zones);
  if (shown.length === 0) throw new ExportFailure('nothing-left');
  const anonymous = createAnonymiser();
  // A fresh header has no places and no given name, which may be an address in any spelling.
  const header = newHeader({
    id: secretHash(secret, journey.id),
    mode: journey.mode,
    state: 'saved',
    startedAt: shown[0]!.from,
    utcOffsetMin: journey.utcOffsetMin,
  });
  const endedAt = shown[shown.length - 1]!.to;
  return {
    journey: { ...journey, ...header, endedAt, pauses: pausesOf(shown, journey.pauses) },
    markers: shown
      .flatMap((span) => within(markers, span))
      .filter((marker) => !inZones(zones, marker)),
    pages: mapPages(track, (page) => {
      const spans = shown.filter(
        ({ from, to }) => from <= lastTimeOf(page) && to >= firstTimeOf(page),
      );
      return {
        points: spans
          .flatMap((span) => within(page.points, span))
          .filter((point) => !mayBeInZones(zones, point)),
        readings: spans.flatMap((span) => within(page.readings, span)).map(anonymous),
      };
    }),
  };
}

async function refolded(track: Track): Promise<Track> {
  const statistics = createStatistics(track.journey.pauses);
  for await (const page of track.pages()) pour(page, statistics);
  return { ...track, journey: journeyOf(track.journey, statistics.finish()) };
}

/** How many times `privateTrack` reads a track before it answers. */
export function privacyPasses({ journey }: Track, { endsHidden, healthLeftOut }: Privacy): number {
  if (endsHidden) return journey.untrimmed ? 4 : 3;
  return healthLeftOut ? 1 : 0;
}

/** What remains of a track, as a journey of its own: name, times and totals are made anew. */
export async function privateTrack(
  track: StoredTrack,
  { endsHidden, healthLeftOut }: Privacy,
  secret: () => Promise<string>,
): Promise<Track> {
  let remains: Track = track;
  if (endsHidden) remains = await withoutEnds(track, await secret());
  if (healthLeftOut) remains = withoutHealth(remains);
  return remains === track ? track : refolded(remains);
}
