import type { Settings } from '../../journey/settings';
import { useApp } from './app-context';
import { useAttempt } from './use-attempt';
import { useLive } from './use-live';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useApp().logbook;
  const attempt = useAttempt();
  return [
    useLive(settings, (all) => all[name]),
    (value) => attempt(settings.update({ [name]: value })),
  ];
}
