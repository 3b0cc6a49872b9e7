import * as fc from 'fast-check';

import { TAMIL_NADU_SITE as CHENNAI, tamilDateOn } from '@/lib/almanac';
import { shiftDate } from '@/lib/almanac/civil-date';

import computed from '../reference/festivals-computed.json';
import { anySite, datesUpTo, LONGYEARBYEN } from './samples';

test.each(computed.cases)('the months of $year in $place', (expected) => {
  const starts = expected.monthStarts.map((date) => tamilDateOn(date, expected));
  const year = expected.year - 1986;
  expect(starts).toEqual(expected.monthStarts.map((_, i) => ({ year, month: i + 1, day: 1 })));
});

test.each([
  ['2026-01-14', { year: 39, month: 9, day: 30 }],
  ['2026-01-15', { year: 39, month: 10, day: 1 }],
  ['2024-08-03', { year: 38, month: 4, day: 18 }],
  ['1987-04-13', { year: 60, month: 12 }],
  ['1987-04-14', { year: 1, month: 1, day: 1 }],
  ['1900-01-01', { year: 33, month: 9 }],
  ['2060-12-31', { year: 14, month: 9 }],
])('%s in Chennai is %j', (date, expected) => {
  expect(tamilDateOn(date, CHENNAI)).toMatchObject(expected);
});

test.each(['2027-01-20', '2027-06-20'])("with no sunset, %s has Chennai's date", (date) => {
  expect(tamilDateOn(date, LONGYEARBYEN)).toEqual(tamilDateOn(date, CHENNAI));
});

test('anywhere, a month of dates counts on by one and turns once a month is full', () => {
  fc.assert(
    fc.property(datesUpTo('2060-11-01'), anySite, (start, site) => {
      const dates = Array.from({ length: 33 }, (_, days) => shiftDate(start, days));
      dates
        .map((date) => tamilDateOn(date, site))
        .reduce((before, today) => {
          const { year, month, day } = before;
          const turned = { year: month === 12 ? (year % 60) + 1 : year, month: (month % 12) + 1 };
          const hasTurned = today.day === 1 && day >= 28;
          expect(today).toEqual(hasTurned ? { ...turned, day: 1 } : { year, month, day: day + 1 });
          return today;
        });
    }),
    { seed: 1, numRuns: 40 },
  );
});

test.each(['1899-12-31', '2061-01-01'])('%s is refused', (date) => {
  expect(() => tamilDateOn(date, CHENNAI)).toThrow('1900 to 2060');
});
