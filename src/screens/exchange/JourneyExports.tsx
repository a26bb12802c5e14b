import { useCallback, type ReactNode } from 'react';
import type { Logbook } from '../../logbook/logbook';
import { Pending } from '../design/Pending';
import { Section } from '../design/Section';
import { useQuery } from '../state/use-query';
import { ExportFileRow } from './ExportFileRow';

/** The files already made from a journey, if there are any. */
export function JourneyExports({ journeyId }: { journeyId: string }): ReactNode {
  const files = useQuery(
    useCallback(({ exportFiles }: Logbook) => exportFiles.of(journeyId), [journeyId]),
  );
  if (files.failure) return <Pending query={files} />;
  if (!files.value?.length) return null;
  return (
    <Section title="Exported files">
      {files.value.map((file) => (
        <ExportFileRow key={file.id} file={file} title={file.format.toUpperCase()} />
      ))}
    </Section>
  );
}
