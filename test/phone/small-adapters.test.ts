import { randomFillSync } from 'node:crypto';
import { validate } from 'uuid';
import { afterEach, expect, test, vi } from 'vitest';
import { createFeedback } from '../../src/diagnostics/feedback';
import { phoneLocale } from '../../src/phone/phone-locale';
import { phoneMailer } from '../../src/phone/phone-mailer';
import { randomIds } from '../../src/phone/random-ids';
import { systemTime } from '../../src/phone/system-time';

afterEach(() => void vi.unstubAllGlobals().unstubAllEnvs().useRealTimers());

test('ids are made without the global crypto that Hermes lacks', () => {
  vi.stubGlobal('crypto', undefined);
  const ids = Array.from({ length: 100 }, randomIds({ getRandomValues: randomFillSync } as never));
  expect(new Set(ids.filter(validate)).size).toBe(100);
});

test.each([
  ['en-US', true, /^15:00$/],
  ['en-GB', false, /^0?3:00\spm$/],
  ['en-US-u-fw-mon', true, /^15:00$/],
  ['de-DE', null, /^15:00$/],
])('in %s with the 24-hour switch %s, the time reads %s', (languageTag, uses24hourClock, time) => {
  const locale = phoneLocale({
    getLocales: () => [{ languageTag }],
    getCalendars: () => [{ uses24hourClock }],
  } as never);
  const format = new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone: 'UTC' });
  expect(format.format(Date.UTC(2027, 0, 8, 15))).toMatch(time);
});

test('the UTC offset counts east, and follows summer time', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  expect([Date.UTC(2027, 0), Date.UTC(2027, 6)].map(systemTime.utcOffsetMin)).toEqual([60, 120]);
});

test('a timer runs unless it is cancelled', () => {
  vi.useFakeTimers();
  const ran: string[] = [];
  systemTime.after(1000, () => ran.push('kept'));
  systemTime.after(1000, () => ran.push('cancelled'))();
  vi.advanceTimersByTime(1000);
  expect(ran).toEqual(['kept']);
});

test('feedback goes to the composer, and to the share sheet when the composer fails', async () => {
  const MailComposer = { isAvailableAsync: vi.fn().mockResolvedValue(true), composeAsync: vi.fn() };
  const Share = { share: vi.fn() };
  const mailer = phoneMailer(MailComposer, Share as never);
  const feedback = createFeedback({ mailer, address: 'help@example.org', build: '1.0.0' });

  expect(await feedback.send({ message: 'Hello' })).toBe('mail');
  expect(MailComposer.composeAsync).toHaveBeenCalledWith({
    recipients: ['help@example.org'],
    subject: 'Trip Recording feedback',
    body: 'Hello\n\nTrip Recording 1.0.0',
  });

  MailComposer.composeAsync.mockRejectedValue(new Error('Index -1 out of bounds for length 0'));
  expect(await feedback.send({ message: 'Hello' })).toBe('share');
  expect(Share.share.mock.lastCall![0].message).toContain('Hello');
});
