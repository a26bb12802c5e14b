import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ExportOptions } from '../../exchange/export/stage-track';
import { EXPORT_FORMATS, type ExportFormat } from '../../journey/export-file';
import { RadioRow, SwitchRow } from '../design/Row';
import { Section } from '../design/Section';
import { Text } from '../design/Text';
import { SPACE } from '../design/tokens';

const PURPOSES: Record<ExportFormat, string> = {
  kmz: 'For Google Earth',
  gpx: 'For map and sports apps',
  csv: 'For spreadsheets',
  json: 'Every detail, for programs',
};

interface Props {
  options: ExportOptions;
  onChange: (options: ExportOptions) => void;
}

export function ExportChoices({ options, onChange }: Props): ReactNode {
  return (
    <>
      <Section title="Format">
        <View role="radiogroup" aria-label="Format" style={{ gap: SPACE.xs }}>
          {EXPORT_FORMATS.map((format) => (
            <RadioRow
              key={format}
              title={format.toUpperCase()}
              detail={PURPOSES[format]}
              checked={format === options.format}
              onChange={() => onChange({ ...options, format })}
            />
          ))}
        </View>
        <Text variant="note" tone="muted">
          Exports always use m/s and metres.
        </Text>
      </Section>
      <Section title="Share privately">
        <SwitchRow
          title="Hide start and end"
          detail="A few hundred metres, and place names"
          checked={options.endsHidden ?? false}
          onChange={(endsHidden) => onChange({ ...options, endsHidden })}
        />
        <SwitchRow
          title="Leave out health readings"
          checked={options.healthLeftOut ?? false}
          onChange={(healthLeftOut) => onChange({ ...options, healthLeftOut })}
        />
      </Section>
    </>
  );
}
