import type { ReactNode } from 'react';
import { THEMES, UNIT_SYSTEMS } from '../../journey/settings';
import { UNITS } from '../../journey/units';
import { MonitoringSwitch } from '../about/MonitoringSwitch';
import { Choice } from '../design/Choice';
import { Page } from '../design/Page';
import { LinkRow, SwitchRow } from '../design/Row';
import { Section } from '../design/Section';
import { Text } from '../design/Text';
import { ExchangeSection } from '../exchange/ExchangeSection';
import { useScreens } from '../navigation/routes';
import { useIsUnderway } from '../state/use-recorder';
import { useSetting } from '../state/use-setting';
import { GpsSourceSection } from './GpsSourceSection';

const THEME_LABELS = { day: 'Day', night: 'Night', auto: 'Auto' };
const UNIT_LABELS = { metric: 'Metric', imperial: 'Imperial', nautical: 'Nautical' };

export function SettingsScreen(): ReactNode {
  const screens = useScreens();
  const underway = useIsUnderway();
  const [theme, setTheme] = useSetting('theme');
  const [units, setUnits] = useSetting('units');
  const [keepAwake, setKeepAwake] = useSetting('keepAwake');
  const { speed, distance, height, temperature } = UNITS[units];
  return (
    <Page title="Settings">
      <Section title="Theme">
        <Choice
          label="Theme"
          values={THEMES}
          labels={THEME_LABELS}
          chosen={theme}
          onChoose={setTheme}
        />
      </Section>
      <Section title="Units">
        <Choice
          label="Units"
          values={UNIT_SYSTEMS}
          labels={UNIT_LABELS}
          chosen={units}
          onChoose={setUnits}
        />
        <Text variant="note" tone="muted">
          {[speed, distance, height, temperature].map(({ symbol }) => symbol).join(' · ')}
        </Text>
      </Section>
      <GpsSourceSection />
      <Section title="On the way">
        <SwitchRow
          icon="cellphone-screenshot"
          title="Keep screen awake"
          detail={underway ? 'Locked on while recording' : 'Also when not recording'}
          checked={keepAwake || underway}
          disabled={underway}
          onChange={setKeepAwake}
        />
        <LinkRow
          icon="airplane"
          title="Plane calibration"
          detail="Set what counts as level"
          onPress={() => screens.navigate('Calibration')}
        />
      </Section>
      <ExchangeSection />
      <Section title="This app">
        <LinkRow
          icon="message-outline"
          title="Feedback"
          onPress={() => screens.navigate('Feedback')}
        />
        <LinkRow
          icon="information-outline"
          title="About"
          onPress={() => screens.navigate('About')}
        />
        <MonitoringSwitch detail="Never a position, reading or name" />
      </Section>
    </Page>
  );
}
