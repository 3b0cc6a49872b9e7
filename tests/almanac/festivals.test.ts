import * as fc from 'fast-check';

import {
  FESTIVAL_KEYS,
  festivalDateIn,
  festivalsIn,
  nextFestivalFrom,
  panchangamOn,
  TAMIL_NADU_SITE as CHENNAI,
} from '@/lib/almanac';
import { dayNumberOf, shiftDate, weekdayOf } from '@/lib/almanac/civil-date';

import computed from '../reference/festivals-computed.json';
import published from '../reference/festivals-published.json';
import { anySite, LONGYEARBYEN } from './samples';

const anyYear = fc.integer({ min: 1900, max: 2060 });

const datesIn = (year, site) =>
  Object.fromEntries(festivalsIn(year, site).map(({ key, date }) => [key, date]));

test.each(published.cases)('$festival, published as $date in $place', (row) => {
  const year = Number(row.date.slice(0, 4));
  expect(festivalDateIn(row.festival, year, row)).toBe(row.rulesGive ?? row.date);
});

test.each(computed.cases)('the festivals of $year in $place', (expected) => {
  expect(datesIn(expected.year, expected)).toEqual(expected.dates);
});

test('Pongal 2026 is 15 January in Chennai', () => {
  expect(festivalDateIn('pongal', 2026, CHENNAI)).toBe('2026-01-15');
});

test('a festival is not lost when its star touches no sunrise', () => {
  const stars = { thaiPoosam: 8, panguniUthiram: 12, vaikasiVisakam: 16, karthigaiDeepam: 3 };
  let betweenSunrises = 0;
  for (let year = 2000; year <= 2060; year += 1) {
    for (const [key, star] of Object.entries(stars)) {
      const { nakshatra } = panchangamOn(festivalDateIn(key, year, CHENNAI), CHENNAI);
      const values = nakshatra.map(({ value }) => value);
      expect(values).toContain(star);
      if (values.length === 3 && values[1] === star) betweenSunrises += 1;
    }
  }
  expect(betweenSunrises).toBeGreaterThan(0);
});

test("the polar night and the midnight sun take Chennai's dates", () => {
  const { pongal, vaikasiVisakam, aadiPerukku, karthigaiDeepam } = datesIn(2027, CHENNAI);
  const expected = { pongal, vaikasiVisakam, aadiPerukku, karthigaiDeepam };
  expect(datesIn(2027, LONGYEARBYEN)).toMatchObject(expected);
  expect(datesIn(2027, { lat: -90, lng: 0, tzId: 'UTC' })).toEqual(datesIn(2027, CHENNAI));
});

test("any year and place has all seventeen, in order and close to Chennai's", () => {
  fc.assert(
    fc.property(anyYear, anySite, (year, site) => {
      const festivals = festivalsIn(year, site);
      const keys = festivals.map(({ key }) => key);
      const dates = festivals.map(({ date }) => date);
      expect(new Set(keys).size).toBe(17);
      expect(keys.slice(-6)).toEqual(FESTIVAL_KEYS.slice(-6));
      expect(dates).toEqual([...dates].sort());

      const inChennai = datesIn(year, CHENNAI);
      for (const { key, date } of festivals) {
        expect(date.slice(0, 4)).toBe(String(year));
        const daysApart = Math.abs(dayNumberOf(date) - dayNumberOf(inChennai[key]));
        expect(daysApart).toBeLessThanOrEqual(key === 'varalakshmi' ? 7 : 2);
        if (key === 'varalakshmi') expect(weekdayOf(date)).toBe(5);
      }
    }),
    { seed: 1, numRuns: 40, examples: [1900, 2060].map((year) => [year, CHENNAI]) },
  );
});

test("the next festival is the year list's next, on every festival and the day after", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1900, max: 2059 }), anySite, (year, site) => {
      const festivals = festivalsIn(year, site);
      const coming = [...festivals, ...festivalsIn(year + 1, site)];
      for (const from of festivals.flatMap(({ date }) => [date, shiftDate(date, 1)])) {
        expect(nextFestivalFrom(from, site)).toEqual(coming.find(({ date }) => date >= from));
      }
    }),
    { seed: 1, numRuns: 12 },
  );
});

test("there is no next festival after the almanac's last", () => {
  expect(nextFestivalFrom('2060-12-31', CHENNAI)).toBeNull();
  expect(() => nextFestivalFrom('2061-01-01', CHENNAI)).toThrow('1900 to 2060');
});

test.each([1899, 2061, 2026.5, NaN])('the year %d is refused', (year) => {
  expect(() => festivalsIn(year, CHENNAI)).toThrow('1900 to 2060');
});
