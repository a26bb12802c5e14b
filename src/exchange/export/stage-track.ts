import type { ExportFormat } from '../../journey/export-file';
import { spanOf, type Journey } from '../../journey/journey';
import { reporting } from '../../journey/page';
import { clipSpans } from '../../journey/span';
import type { StoredTrack, Track } from '../../journey/track';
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

function watched(track: StoredTrack, passes: number, progress: Progress): StoredTrack {
  let passesBegun = 0;
  const watch =
    (pages: Track['pages']): Track['pages'] =>
    () => {
      const passProgress = stepOf(progress, Math.min(passesBegun++, passes - 1), passes);
      passProgress(0);
      return reporting(pages(), spanOf(track.journey), passProgress);
    };
  return { ...track, pages: watch(track.pages), untrimmedPages: watch(track.untrimmedPages) };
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
  whole: StoredTrack,
  { stage, options, secret, nameFor, progress }: Job,
): Promise<{ path: string; journey: Journey; privacy: Privacy }> {
  const { format, endsHidden = false, healthLeftOut = false } = options;
  const { write, passes, zippedAs } = FORMATS[format];
  const privacy = { endsHidden, healthLeftOut };
  const source = watched(whole, privacyPasses(whole, privacy) + passes, progress);
  const track = withTrimFinal(await privateTrack(source, privacy, secret));
  const name = nameFor(track.journey);
  const textPath = await stage.write(zippedAs ?? name, write(track));
  const path = zippedAs ? await stage.zip(name, [textPath]) : textPath;
  progress(1);
  return { path, journey: track.journey, privacy };
}
