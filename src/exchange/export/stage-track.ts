import type { ExportFormat } from '../../journey/export-file';
import { spanOf, type Journey } from '../../journey/journey';
import { lastTimeOf, type Page } from '../../journey/page';
import { clipSpans, fractionOf } from '../../journey/span';
import type { Track } from '../../journey/track';
import { stepOf, type Progress } from '../../time/progress';
import type { Stage } from '../staging';
import { FORMATS } from './formats/formats';
import { privacyPasses, privateTrack, type Privacy } from './private/private-track';

export interface ExportOptions extends Partial<Privacy> {
  format: ExportFormat;
}

interface Job {
  stage: Stage;
  options: ExportOptions;
  secret: () => Promise<string>;
  /** Is given the journey as the file shows it. */
  nameFor: (journey: Journey) => string;
  progress: Progress;
}

function watched(track: Track, passes: number, progress: Progress): Track {
  const span = spanOf(track.journey);
  let passesDone = 0;
  async function* pages(): AsyncGenerator<Page> {
    const passProgress = stepOf(progress, Math.min(passesDone, passes - 1), passes);
    passProgress(0);
    for await (const page of track.pages()) {
      yield page;
      passProgress(fractionOf(span, lastTimeOf(page)));
    }
    passesDone++;
  }
  return { ...track, pages };
}

/** A file holds only what a trim shows, so in it there is no trim to take back. */
function withTrimFinal(track: Track): Track {
  const { journey } = track;
  if (journey.untrimmed === null) return track;
  const pauses = clipSpans(journey.pauses, spanOf(journey));
  return { ...track, journey: { ...journey, untrimmed: null, pauses } };
}

/** Writes one journey's file on a stage. Gives its path, and the journey as the file shows it. */
export async function stageTrack(
  whole: Track,
  { stage, options, secret, nameFor, progress }: Job,
): Promise<{ path: string; journey: Journey; privacy: Privacy }> {
  const { format, endsHidden = false, healthLeftOut = false } = options;
  const { write, passes, zippedAs } = FORMATS[format];
  const privacy = { endsHidden, healthLeftOut };
  const source = watched(withTrimFinal(whole), privacyPasses(privacy) + passes, progress);
  const track = await privateTrack(source, privacy, secret);
  const name = nameFor(track.journey);
  const textPath = await stage.write(zippedAs ?? name, write(track));
  const path = zippedAs ? await stage.zip(name, [textPath]) : textPath;
  progress(1);
  return { path, journey: track.journey, privacy };
}
