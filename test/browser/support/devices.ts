import { expect } from '@playwright/test';
import type { Driver } from './driver';

/** What Devices says of the devices of that name. */
export const deviceRow = (app: Driver, deviceName: string, saying = '') =>
  app.role('group', new RegExp(`^${deviceName}: .*${saying}`));

/**
 * Connects the first free device of that name, and stays on Devices.
 * The first BerryMed is the monitor, whose question is left open.
 */
export async function connect(app: Driver, deviceName: string) {
  await app.openTab('Devices');
  await app.role('button', `Connect ${deviceName}`).first().click();
  await expect(deviceRow(app, deviceName, 'Connected').first()).toBeVisible();
}
