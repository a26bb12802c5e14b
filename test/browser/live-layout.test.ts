import { expect } from '@playwright/test';
import { connect } from './support/devices';
import { test, type Driver } from './support/driver';

/** The labels of figures and buttons that are cut off, overlap another, or leave the screen. */
const misfits = ({ screen }: Driver) =>
  screen.evaluate((main) => {
    const frame = main.getBoundingClientRect();
    const parts = [...main.querySelectorAll('[role=group], [role=alert], button')]
      .filter((part) => part.checkVisibility({ visibilityProperty: true }))
      .map((part) => ({ part, box: part.getBoundingClientRect() }));
    const overlap = (a: DOMRect, b: DOMRect) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
    return parts
      .filter(
        ({ part, box }) =>
          box.right > frame.right ||
          box.bottom > frame.bottom ||
          part.scrollHeight > part.clientHeight + 1 ||
          [...part.querySelectorAll('div')].some((text) => text.scrollWidth > text.clientWidth) ||
          parts.some((other) => other.part !== part && overlap(box, other.box)),
      )
      .map(({ part }) => part.ariaLabel ?? part.textContent);
  });

test('Live fits every screen, with every sensor and a banner', async ({ app }) => {
  for (const name of ['Facet Rover-3A7C', 'Pulse Strap 41', 'BerryMed']) await connect(app, name);
  await app.tap('Allow inflating');
  await app.control('Battery low').check();
  await app.openTab('Record');
  await app.start('Motorbike');
  await app.skip(60);
  await expect(app.figure('Blood pressure')).toHaveAccessibleName(/\d+ over \d+ .* s ago/);
  for (const size of ['320 × 568', '568 × 320', '430 × 932']) {
    await app.control(size).check();
    await expect(app.role('group')).toHaveCount(10);
    await expect.poll(() => misfits(app), size).toEqual([]);
  }
});
