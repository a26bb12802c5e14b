import { expect } from '@playwright/test';
import { drive, test } from './support/driver';
import { exportAs, pickFiles } from './support/files';

test('a backup takes a journey, the theme and the units to another phone', async ({
  app,
  browser,
}) => {
  await app.start('Boat');
  await app.skip(20);
  await app.stop();
  const original = await exportAs(app, 'JSON');
  expect(JSON.parse(original).points.length).toBeGreaterThanOrEqual(15);
  await app.tap('Back');
  await app.openTab('Settings');
  await app.choose('Night');
  await app.choose('Nautical');

  await app.control('Disk full').check();
  await app.tap('Back up. No backup yet');
  await expect(app.text('Backup failed – free some space')).toBeVisible();
  await app.control('Disk full').uncheck();
  const backup = await app.shared(() => app.tap('Back up. No backup yet'));
  await expect(app.role('button', /^Back up\. Last on .*\d{4}$/)).toBeVisible();
  await app.page.close();

  const other = drive(await browser.newPage());
  await other.install();
  await other.openTab('Settings');
  await pickFiles(other, /^Restore/, [{ name: backup.name, text: backup.buffer }]);
  await other.tap('Open journey');
  expect(await exportAs(other, 'JSON')).toBe(original);
  await other.tap('Back');
  await expect(other.role('radio', 'Night')).toBeChecked();
  await expect(other.role('radio', 'Nautical')).toBeChecked();
  await other.page.close();
});
