import { useState, type ReactNode } from 'react';
import type { ExportOptions } from '../../exchange/export/stage-track';
import { Button } from '../design/Button';
import { Panel } from '../design/Panel';
import { useToast } from '../design/Toasts';
import { WorkDialog } from '../design/WorkDialog';
import { useApp } from '../state/app-context';
import { useWork } from '../state/use-work';
import { useFormat } from '../wording/format';
import { ExportChoices } from './ExportChoices';
import { JourneyExports } from './JourneyExports';

interface Props {
  /** One gives a file that is listed under the journey. Several give one zip, which is not kept. */
  journeyIds: string[];
  onClose: () => void;
}

export function ExportSheet({ journeyIds, onClose }: Props): ReactNode {
  const { exporter } = useApp();
  const format = useFormat();
  const toast = useToast();
  const work = useWork();
  const [options, setOptions] = useState<ExportOptions>({ format: 'gpx' });
  const onlyId = journeyIds.length === 1 ? journeyIds[0] : undefined;

  const exportOne = (id: string): void =>
    work.run(
      'Exporting',
      (progress) => exporter.exportJourney(id, options, progress),
      exporter.share,
    );

  const exportSeveral = (): void =>
    work.run(
      'Exporting',
      (progress) => exporter.packSeveral(journeyIds, options, progress),
      async ({ share, leftOut }) => {
        onClose();
        await share();
        if (leftOut > 0)
          toast(`${format.counted(leftOut, 'journey')} left out: too short to hide the ends.`);
      },
    );

  const buttons = (
    <>
      <Button kind="plain" label="Close" onPress={onClose} />
      <Button
        kind="filled"
        icon="export-variant"
        label={`Export ${options.format.toUpperCase()}`}
        onPress={() => (onlyId ? exportOne(onlyId) : exportSeveral())}
      />
    </>
  );
  const title = onlyId ? 'Export' : `Export ${format.number(journeyIds.length)} journeys as a zip`;
  return (
    <>
      <Panel
        title={title}
        place="bottom"
        onDismiss={work.job ? undefined : onClose}
        buttons={buttons}
      >
        <ExportChoices options={options} onChange={setOptions} />
        {onlyId && <JourneyExports journeyId={onlyId} />}
      </Panel>
      <WorkDialog work={work} />
    </>
  );
}
