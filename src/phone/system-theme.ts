import type { Appearance as NativeAppearance } from 'react-native';
import type { Settings } from '../journey/settings';
import type { Live } from '../time/live';

const SCHEMES = { day: 'light', night: 'dark', auto: 'unspecified' } as const;

/** So that the keyboard, the share sheet and the picker are not white at night either. */
export function shareThemeWithSystem(
  Appearance: Pick<typeof NativeAppearance, 'setColorScheme'>,
  settings: Live<Pick<Settings, 'theme'>>,
): void {
  const apply = (): void => Appearance.setColorScheme(SCHEMES[settings.get().theme]);
  apply();
  settings.subscribe(apply);
}
