import { expect } from '@playwright/test';
import { drive, test, type Driver } from './support/driver';

/** The brightest colour channel among the backgrounds, borders and text that the screen shows. */
const brightest = ({ screen }: Driver) =>
  screen.evaluate((main) => {
    const shown = [...main.querySelectorAll('*')].filter((element) => element.checkVisibility());
    const colours = shown.flatMap((element) => {
      const { backgroundColor, borderTopWidth, borderTopColor, color } = getComputedStyle(element);
      const hasText = [...element.childNodes].some((node) => node instanceof Text);
      return [
        backgroundColor,
        borderTopWidth === '0px' ? '' : borderTopColor,
        hasText ? color : '',
      ];
    });
    return Math.max(
      ...colours.flatMap((colour) => colour.match(/\d+/g)?.slice(0, 3).map(Number) ?? []),
    );
  });

const expectNight = (app: Driver) => expect.poll(() => brightest(app)).toBeLessThanOrEqual(0xf0);

test('check 12: night applies to every screen at once, and outlasts a restart', async ({ app }) => {
  await app.openTab('Settings');
  expect(await brightest(app)).toBe(0xff);
  await app.choose('Night');
  await app.expectAccessible();
  for (const tab of ['Settings', 'Devices', 'Journeys', 'Record']) {
    await app.openTab(tab);
    await expectNight(app);
  }
  await app.start('Boat');
  await app.skip(10);
  await expectNight(app);
  await app.stop();
  await app.tap('Export');
  await expectNight(app);

  await app.page.reload();
  await expect(app.role('radio', 'Boat')).toBeChecked();
  await expectNight(app);

  await app.openTab('Settings');
  await app.choose('Auto');
  await expect.poll(() => brightest(app)).toBe(0xff);
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await expectNight(app);
});

test('the safety notice, feedback with its log, About, and a second tab', async ({
  page,
  context,
}) => {
  const app = drive(page);
  await page.goto('/');
  await app.role('switch', /^Crash and usage reports/).uncheck();
  await app.expectAccessible();
  await app.tap('I understand');
  await app.start();
  await app.leaveLive();
  await app.openTab('Settings');
  await expect(app.role('switch', /^Crash and usage reports/)).not.toBeChecked();

  await app.tap('Feedback');
  await app.tap('Send');
  await expect(app.role('alert')).toHaveText('Write a message first.');
  await app.role('textbox', 'Message').fill('The boat needs sails.');
  await app.tap('Back');
  await app.tap('Keep writing');
  await app.role('switch', /^Add device logs/).check();
  await expect(app.text('recording_started')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Send');
  await expect(app.panel).toContainText(
    /feedback@example.com.*The boat needs sails.*recording_started/s,
  );

  await app.tap('Back');
  await app.tap('About');
  await expect(app.text(/^Version \d/)).toBeVisible();
  await expect(app.text('GeoNames')).toBeAttached();
  await app.expectAccessible();

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
});
