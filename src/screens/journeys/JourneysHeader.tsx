import { memo, type ReactNode } from 'react';
import { Header } from '../design/Header';
import { IconButton } from '../design/IconButton';
import { ImportButton } from '../exchange/ImportButton';
import { useScreens } from '../navigation/routes';
import { useFormat } from '../wording/format';
import type { Select } from './use-selection';

interface Props {
  /** Undefined outside Select mode. */
  selectedCount?: number;
  canSelect: boolean;
  select: Select;
}

export const JourneysHeader = memo(function JourneysHeader(props: Props): ReactNode {
  const { selectedCount, canSelect, select } = props;
  const screens = useScreens();
  const format = useFormat();
  if (selectedCount !== undefined) {
    return (
      <Header
        title={`${format.number(selectedCount)} selected`}
        actions={<IconButton label="Stop selecting" icon="close" onPress={select.end} />}
      />
    );
  }
  const actions = (
    <>
      <IconButton label="Totals" icon="chart-bar" onPress={() => screens.navigate('Totals')} />
      <ImportButton look="icon" />
      <IconButton
        label="Select"
        icon="checkbox-multiple-marked-outline"
        disabled={!canSelect}
        onPress={select.begin}
      />
    </>
  );
  return <Header title="Journeys" actions={actions} />;
});
