import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Page } from '../design/Page';
import { LinkRow, Row } from '../design/Row';
import { Section } from '../design/Section';
import { useApp } from '../state/app-context';
import { useAttempt } from '../state/use-attempt';
import { Advice } from './Advice';
import { WHAT_MONITORING_SENDS } from './MonitoringSwitch';

const CREDITS = [
  {
    title: '© MapTiler',
    detail: 'Maps, drawn with MapLibre',
    url: 'https://www.maptiler.com/copyright/',
  },
  {
    title: '© OpenStreetMap contributors',
    detail: 'Map data, under the ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'GeoNames',
    detail: 'Place names, abridged, under CC BY 4.0',
    url: 'https://www.geonames.org/about.html',
  },
];

export function AboutScreen(): ReactNode {
  const attempt = useAttempt();
  return (
    <Page title="About">
      <Row icon="map-marker-path" title="Trip Recording" detail={`Version ${useApp().version}`} />
      <Advice />
      <Section title="What leaves the phone">
        <Row
          title="Files that you share"
          detail="Nothing else holds your journeys, not even the phone’s cloud backup. Back them up in Settings."
        />
        <Row
          title="Map requests"
          detail="MapTiler learns which area you look at, but not your track."
        />
        <Row
          title="Crash and usage reports, unless switched off"
          detail={`${WHAT_MONITORING_SENDS} Each carries a random id of this install and the phone’s carrier, language, time zone and battery level.`}
        />
      </Section>
      <Section title="Credits">
        {CREDITS.map(({ url, ...words }) => (
          <LinkRow key={url} {...words} onPress={() => attempt(Linking.openURL(url))} />
        ))}
      </Section>
    </Page>
  );
}
