import { ayanamsaAt, grahaPlacementsAt, rasiOfLongitude } from '@/lib/almanac';
import { degreesBetween } from '@/lib/almanac/angles';

import charts from '../reference/charts.json';

const arcsecApart = (a, b) => Math.abs(degreesBetween(a, b)) * 3600;

const cases = charts.cases.map((chart) => ({
  reference: { ...chart, ketu: [(chart.rahu[0] + 180) % 360, chart.rahu[1]] },
  placements: grahaPlacementsAt(Date.parse(chart.utc)),
}));

test.each([
  ['sun', 3],
  ['moon', 6],
  ['mars', 25],
  ['mercury', 25],
  ['jupiter', 25],
  ['venus', 25],
  ['saturn', 25],
  ['rahu', 1],
  ['ketu', 1],
])('%s is within %i″, in the right rasi and direction, in every chart', (graha, limit) => {
  for (const { reference, placements } of cases) {
    const [expected, speed] = reference[graha];
    const { longitude, retro } = placements.find((placement) => placement.graha === graha);
    expect(arcsecApart(longitude, expected)).toBeLessThanOrEqual(limit);
    expect([reference.utc, rasiOfLongitude(longitude), retro]).toEqual([
      reference.utc,
      Math.floor(expected / 30) + 1,
      speed < 0,
    ]);
  }
});

test('the ayanamsa is within 1″ in every chart', () => {
  for (const { utc, ayanamsa } of charts.cases) {
    expect(arcsecApart(ayanamsaAt(Date.parse(utc)), ayanamsa)).toBeLessThanOrEqual(1);
  }
});

test.each(['1900-01-01T00:00+12:00', '2060-12-31T23:59-11:00'])('%s is in range', (time) => {
  expect(grahaPlacementsAt(Date.parse(time))).toHaveLength(9);
});

test.each(['1899-12-31T00:00Z', '2061-01-02T00:00Z', 'no time'])('%s is refused', (time) => {
  expect(() => grahaPlacementsAt(Date.parse(time))).toThrow('1900 to 2060');
  expect(() => ayanamsaAt(Date.parse(time))).toThrow('1900 to 2060');
});
