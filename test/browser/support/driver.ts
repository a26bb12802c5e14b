import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

type Name = string | RegExp;
const SKIPS_S = { '10 min': 600, '1 min': 60, '10 s': 10 };

/** Uses the app and the simulator panel as a person would: by roles and labels. */
export function drive(page: Page) {
  const screen = page.getByRole('main');
  const panel = page.getByRole('complementary', { name: 'Simulator' });
  const role = (kind: Parameters<Page['getByRole']>[0], name?: Name) =>
    screen.getByRole(kind, { name, exact: true });
  const control = (label: string) => panel.getByLabel(label, { exact: true });
  /** A dialog comes last in the page, so its button wins over one of the same name behind it. */
  const tap = (name: Name) => role('button', name).last().click();

  return {
    page,
    screen,
    panel,
    role,
    control,
    tap,
    text: (text: Name) => screen.getByText(text).filter({ visible: true }),
    choose: (name: Name) => role('radio', name).last().click(),
    openTab: (name: string) => role('tab', name).click(),
    /** One of Live's figures. */
    figure: (name: string) => role('group', new RegExp(`^${name}: `)),

    /** Opens the app for the first time, and accepts the notice. */
    async install() {
      await page.goto('/');
      // A dev server may first have to build the app.
      await role('button', 'I understand').click({ timeout: 0 });
    },
    async start(mode?: string) {
      if (mode) await role('radio', mode).click();
      await tap('Start');
      await expect(role('button', 'Stop')).toBeVisible();
    },
    leaveLive: () => tap('Leave Live and keep recording'),
    async stop() {
      await tap('Stop');
      await tap('Stop and save');
      await expect(role('button', /^Leave Live/)).toBeHidden();
    },
    /** Moves the simulated world on, by a multiple of ten seconds. */
    async skip(seconds: number) {
      for (const [label, stepS] of Object.entries(SKIPS_S)) {
        const button = panel.getByRole('button', { name: `Skip ${label}` });
        for (; seconds >= stepS; seconds -= stepS) {
          await button.click();
          await expect(button).toBeEnabled({ timeout: 90_000 });
        }
      }
    },
    /** The file that an action hands to the share sheet. */
    async shared(action: () => Promise<void>) {
      const [download] = await Promise.all([page.waitForEvent('download'), action()]);
      return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
    },
    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page }).include('main').analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      expect(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`),
      ).toEqual([]);
    },
  };
}

export type Driver = ReturnType<typeof drive>;

/** `app` is a fresh install, on Home. An uncaught error fails the test. */
export const test = base.extend<{ app: Driver }>({
  async app({ page }, provide) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    const app = drive(page);
    await app.install();
    await provide(app);
    expect(errors).toEqual([]);
  },
});
