import * as fc from 'fast-check';

import {
  dateFromParts,
  datePartsOf,
  dayNumberOf,
  shiftDate,
  weekdayOf,
} from '@/lib/almanac/civil-date';

test.each([
  ['1900-02-28', 1, '1900-03-01'],
  ['2000-02-28', 1, '2000-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2024-01-01', 366, '2025-01-01'],
])('%s shifted by %i days is %s', (date, days, expected) => {
  expect(shiftDate(date, days)).toBe(expected);
});

test('weekdays are right on both sides of 1970', () => {
  expect(['1900-01-01', '1947-08-15', '2027-01-03'].map(weekdayOf)).toEqual([1, 5, 0]);
});

test('day numbers, parts and weekdays agree on any date', () => {
  fc.assert(
    fc.property(fc.integer({ min: -26_000, max: 34_000 }), (days) => {
      const date = shiftDate('1970-01-01', days);
      expect(dayNumberOf(date)).toBe(days);
      expect(dateFromParts(datePartsOf(date))).toBe(date);
      expect(weekdayOf(shiftDate(date, 1))).toBe((weekdayOf(date) + 1) % 7);
    }),
    { seed: 1 },
  );
});

test.each(['2027-02-29', '2027-13-01', '2027-01-00', '2027-1-5', '2027-01-05T10:00', ''])(
  'refuses "%s"',
  (date) => {
    expect(() => dayNumberOf(date)).toThrow('not a calendar date');
  },
);

test('parts that name no day are refused', () => {
  expect(() => dateFromParts({ year: 2027, month: 4, day: 31 })).toThrow('2027-04-31');
});
