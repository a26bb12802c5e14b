import { createGpxParser } from '../../src/exchange/import/gpx';
import { FileProblem } from '../../src/exchange/import/problem';
import type { Fix } from '../../src/journey/point';

/** The timed points of all a GPX file's tracks, as they stand in it. */
export async function readGpxRecording(
  bytes: Uint8Array,
): Promise<{ fix: Fix; hr: number | null }[]> {
  const parser = createGpxParser();
  const found = [...parser.write(new TextDecoder().decode(bytes)), ...parser.end()];
  const points = found.filter((finding) => finding.is === 'point');
  const timed = points.filter(({ fix }) => !Number.isNaN(fix.t));
  if (timed.length > 0) return timed.map(({ fix, hr }) => ({ fix, hr }));
  const hasRoute = points.length > 0 || found.some(({ is }) => is === 'untimed-route');
  throw new FileProblem(hasRoute ? 'no-times' : 'no-track');
}
