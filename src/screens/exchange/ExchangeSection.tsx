import type { ReactNode } from 'react';
import { LinkRow } from '../design/Row';
import { Section } from '../design/Section';
import { useScreens } from '../navigation/routes';

export function ExchangeSection(): ReactNode {
  const screens = useScreens();
  return (
    <Section title="Your journeys">
      <LinkRow
        icon="file-outline"
        title="Orphan exports"
        onPress={() => screens.navigate('OrphanExports')}
      />
    </Section>
  );
}
