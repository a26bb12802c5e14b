import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { onTestFinished, vi } from 'vitest';
import { createExporter } from '../../../src/exchange/export/exporter';
import { createStaging } from '../../../src/exchange/staging';
import {
  EXPORT_FORMATS,
  type ExportFile,
  type ExportFormat,
} from '../../../src/journey/export-file';
import { nodeDatabase } from '../../stand-ins/node-database';
import { nodeFiles } from '../../stand-ins/node-files';
import { addJourney, testLogbook } from '../../support/logbook';
import { T0 } from '../../support/samples';
import { scratchFolder } from '../../support/scratch-folder';

/** One launch of the exporter, on a real folder and real SQLite. */
export async function exportRig({ root = scratchFolder(), databasePath = ':memory:' } = {}) {
  const logbook = await testLogbook(nodeDatabase(databasePath));
  onTestFinished(logbook.close);
  const files = nodeFiles(root);
  const onExported = vi.fn();
  const clock = { now: () => T0, utcOffsetMin: () => 0 };
  const report = (error: unknown) => {
    throw error;
  };
  const shared = { files, newId: randomUUID, report };
  const exporter = createExporter({
    ...shared,
    logbook,
    clock,
    onExported,
    staging: createStaging(shared),
  });
  await exporter.sweep();

  function textOf({ path, format }: ExportFile) {
    const bytes = readFileSync(join(root, path));
    return strFromU8(format === 'kmz' ? unzipSync(bytes)['doc.kml']! : bytes);
  }

  async function inEveryFormat(id: string, privacy = {}) {
    const texts = {} as Record<ExportFormat, string>;
    for (const format of EXPORT_FORMATS) {
      texts[format] = textOf(await exporter.exportJourney(id, { format, ...privacy }));
    }
    return texts;
  }

  const filesOnDisk = () =>
    readdirSync(root, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ name }) => name);
  const add = (contents: Parameters<typeof addJourney>[1]) => addJourney(logbook, contents);
  return { root, logbook, files, exporter, onExported, add, textOf, inEveryFormat, filesOnDisk };
}
