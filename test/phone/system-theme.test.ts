import { expect, test } from 'vitest';
import { shareThemeWithSystem } from '../../src/phone/system-theme';
import { testLogbook } from '../support/logbook';

test('the system follows the chosen theme, and is left to itself on Auto', async () => {
  const { settings } = await testLogbook();
  const schemes: string[] = [];
  shareThemeWithSystem({ setColorScheme: (scheme) => void schemes.push(scheme) }, settings);
  await settings.update({ theme: 'night' });
  await settings.update({ theme: 'day' });
  expect(schemes).toEqual(['unspecified', 'dark', 'light']);
});
