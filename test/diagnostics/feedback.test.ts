import { expect, test } from 'vitest';
import { createFeedback } from '../../src/diagnostics/feedback';
import { memoryMailer } from '../stand-ins/mailer';

const ADDRESS = 'help@example.org';
const BODY = 'Hello\n\nTrip Recording 1.0.0, ios 18';

function feedbackTo(address: string | undefined) {
  const mailer = memoryMailer();
  return { mailer, ...createFeedback({ mailer, address, build: '1.0.0, ios 18' }) };
}

test('a message goes to the composer with the version and nothing else', async () => {
  const { send, mailer } = feedbackTo(ADDRESS);
  expect(await send({ message: ' Hello\n' })).toBe('mail');
  expect(mailer.opened.get()).toMatchObject([{ address: ADDRESS, body: BODY }]);
});

test('the log and the services of an accessory are added when given', async () => {
  const { send, mailer } = feedbackTo(ADDRESS);
  await send({ message: 'Hello', log: 'recording_started', accessoryServices: ['fff0', '180a'] });
  expect(mailer.opened.get()[0]!.body).toBe(
    `${BODY}\n\nServices that the accessory advertises:\nfff0\n180a\n\nLog:\nrecording_started`,
  );
});

test('an accessory that advertises no service is reported as such', async () => {
  const { send, mailer } = feedbackTo(ADDRESS);
  await send({ message: 'Hello', accessoryServices: [] });
  expect(mailer.opened.get()[0]!.body).toMatch(/advertises:\nnone$/);
});

test.each([undefined, ''])('with the address %j it goes to the share sheet', async (address) => {
  const { send, mailer } = feedbackTo(address);
  expect(await send({ message: 'Hello' })).toBe('share');
  expect(mailer.opened.get()).toMatchObject([{ address: null, body: BODY }]);
});

test('with no mail app it goes to the share sheet, and names the address', async () => {
  const { send, mailer } = feedbackTo(ADDRESS);
  mailer.hasMailApp = false;
  expect(await send({ message: 'Hello' })).toBe('share');
  expect(mailer.opened.get()).toMatchObject([{ address: null, body: `To: ${ADDRESS}\n\n${BODY}` }]);
});

test('fails when the share sheet does not open either', async () => {
  const { send, mailer } = feedbackTo(undefined);
  mailer.share = () => Promise.reject(new Error('No activity'));
  await expect(send({ message: 'Hello' })).rejects.toThrow();
});
