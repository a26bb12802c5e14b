import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { App } from '../../app';
import { PanelHost } from '../design/PanelHost';
import { DAY_THEME, NIGHT_THEME } from '../design/theme';
import { Toasts } from '../design/Toasts';
import { Navigator } from '../navigation/Navigator';
import { AppContext } from '../state/app-context';
import { useLive } from '../state/use-live';
import { createDates } from '../wording/dates';
import { FormatContext } from '../wording/format';
import { createQuantities } from '../wording/quantities';
import { Themed } from './Themed';

/** The screens of a running app, with what they all share. */
export function Screens({ app }: { app: App }): ReactNode {
  const { locale, clock, logbook } = app;
  const chosenTheme = useLive(logbook.settings, ({ theme }) => theme);
  const units = useLive(logbook.settings, (settings) => settings.units);
  const systemIsDark = useColorScheme() === 'dark';
  const theme =
    chosenTheme === 'night' || (chosenTheme === 'auto' && systemIsDark) ? NIGHT_THEME : DAY_THEME;
  const format = useMemo(
    () => ({ ...createQuantities(units, locale), ...createDates(locale, clock.utcOffsetMin) }),
    [units, locale, clock],
  );
  return (
    <AppContext value={app}>
      <FormatContext value={format}>
        <Themed theme={theme}>
          <Toasts>
            <PanelHost>
              <NavigationContainer theme={theme.navigation} documentTitle={{ enabled: false }}>
                <Navigator />
              </NavigationContainer>
            </PanelHost>
          </Toasts>
        </Themed>
      </FormatContext>
    </AppContext>
  );
}
