import { expect, test } from 'vitest';
import { createDates } from '../../src/screens/wording/dates';
import { createQuantities } from '../../src/screens/wording/quantities';

const metric = createQuantities('metric', 'en-GB');

test.each([
  ['metric', ['18.5 km', '90.0 km/h', '1000 m', '37.0 °C']],
  ['imperial', ['11.5 mi', '55.9 mph', '3281 ft', '98.6 °F']],
  ['nautical', ['10.0 NM', '48.6 kn', '3281 ft', '37.0 °C']],
] as const)('%s units', (system, expected) => {
  const { distance, speed, height, temperature } = createQuantities(system, 'en-GB');
  expect(
    [distance(18_520), speed(25), height(1000), temperature(37)].map(({ text }) => text),
  ).toEqual(expected);
});

test('a distance loses its decimals as it grows', () => {
  const figures = [200, 9994, 9996, 999_940, 999_960, 12_345_000].map(
    (metres) => metric.distance(metres).figure,
  );
  expect(figures).toEqual(['0.20', '9.99', '10.0', '999.9', '1000', '12,345']);
});

test('an unknown value is a dash, and nothing is minus zero or 360°', () => {
  expect(metric.speed(null)).toEqual({ figure: '–', unit: 'km/h', text: '–', spoken: 'unknown' });
  expect(metric.height(-0.3).figure).toBe('0');
  expect([metric.course(359.7).figure, metric.course(7).figure]).toEqual(['000°', '007°']);
  expect([metric.compassPoint(350).figure, metric.compassPoint(40).spoken]).toEqual([
    'N',
    'north-east',
  ]);
});

test('durations', () => {
  expect([7, 3487, 360_000].map((seconds) => metric.duration(seconds).figure)).toEqual([
    '0:07',
    '58:07',
    '100:00:00',
  ]);
  expect([40, 59.7, 3590].map(metric.roughDuration)).toEqual(['40 s', '1 min', '1 h 0 min']);
});

test('numbers follow the locale', () => {
  expect(createQuantities('metric', 'de-DE').distance(42_600).text).toBe('42,6 km');
  expect(createQuantities('metric', 'fa-IR').duration(67).figure).toBe('۱:۰۷');
});

test('a journey from 08:00 in London shows 08:00 in New York', () => {
  const inNewYork = (locale: string) => createDates(locale, () => -240);
  const start = Date.parse('2026-07-01T08:00:00+01:00');
  expect(inNewYork('en-GB').time(start, 60)).toBe('08:00');
  expect(inNewYork('en-US').time(start, 60)).toMatch(/^8:00\sAM$/);
  expect(inNewYork('en-GB').time(start)).toBe('03:00');
});
