import type { Logbook } from '../logbook/logbook';

/**
 * Lets fixes, taps and the recording's writes through. Reading a file does not, as the phone does
 * that synchronously, and a timer would be frozen in the background. A trip to the database does.
 */
export async function giveWay(logbook: Logbook): Promise<void> {
  await logbook.journeys.list({ limit: 0 });
}
