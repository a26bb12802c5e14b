import { stepOf, unwatched, type Progress } from '../../time/progress';
import type { Report } from '../../time/report';
import { readBackup } from '../backup/read-backup';
import type { PickedFile } from '../files';
import { createCsvParser } from './csv';
import type { Finding } from './finding';
import { formatOf } from './format';
import { createGpxParser } from './gpx';
import { createJsonParser } from './json';
import { createKmlParser } from './kml';
import { kmlOf } from './kmz';
import { LIMITS } from './limits';
import { takeEach, type FileOutcome, type TakeFile } from './outcome';
import { FileProblem } from './problem';
import { blocksOf, textOf } from './text/blocks';
import { gatherContents } from './tracks/contents';
import { publishTracks, type Destination } from './tracks/publish';

const PARSERS = {
  gpx: createGpxParser,
  kml: createKmlParser,
  kmz: createKmlParser,
  csv: createCsvParser,
  json: createJsonParser,
};

export interface Importer {
  /**
   * An outcome for each file. A backup gives its journeys, and leaves the settings alone.
   * It rejects only with Cancelled, and the journeys that were whole by then stay.
   */
  importFiles: (files: PickedFile[], progress?: Progress) => Promise<FileOutcome[]>;
}

interface Surroundings extends Destination {
  report: Report;
}

export function createImporter({ report, ...destination }: Surroundings): Importer {
  const { logbook } = destination;

  async function* findingsIn(
    file: PickedFile,
    format: keyof typeof PARSERS,
    progress: Progress,
  ): AsyncGenerator<Iterable<Finding>> {
    const blocks = blocksOf(file, progress);
    const parser = PARSERS[format]();
    for await (const text of textOf(format === 'kmz' ? kmlOf(blocks) : blocks)) {
      yield parser.write(text);
      await logbook.giveWay();
    }
    yield parser.end();
  }

  const take: TakeFile = async (file, outcome, progress) => {
    const format = await formatOf(file);
    if (format === 'backup') return void (await readBackup(logbook, file, outcome, progress));
    if (file.sizeBytes > LIMITS.bytes) throw new FileProblem('too-large');
    await logbook.drafts.using(async (newDraft) => {
      const findings = findingsIn(file, format, stepOf(progress, 0, 2));
      const contents = await gatherContents(findings, newDraft);
      await publishTracks(destination, contents, outcome, stepOf(progress, 1, 2));
    });
  };

  return { importFiles: (files, progress = unwatched) => takeEach(files, take, progress, report) };
}
