import * as fc from 'fast-check';

import { MINUTE_MS } from '@/lib/almanac/civil-date';
import { packZone, unpackZone } from '@/lib/almanac/zone-packing';
import table from '@/lib/almanac/zone-table.generated.json';
import {
  canonicalZone,
  instantAtOffset,
  instantOfWallTime,
  isKnownZone,
  offsetSecAt,
  resolveWallTime,
  wallTimeAt,
} from '@/lib/almanac/zones';

import charts from '../reference/charts.json';
import offsets from '../reference/offsets.json';

test.each(offsets.cases)('$tzId $local: $why', (reference) => {
  const { local, tzId, kind, offsetSec, offsetAfterSec, utc } = reference;
  expect(resolveWallTime(local, tzId)).toEqual({ kind, offsetSec, offsetAfterSec });
  expect(instantOfWallTime(local, tzId)).toBe(Date.parse(utc));
});

test('every reference birth converts both ways', () => {
  for (const { local, tzId, utc, offsetSec } of charts.cases) {
    expect(instantOfWallTime(local, tzId)).toBe(Date.parse(utc));
    expect(offsetSecAt(Date.parse(utc), tzId)).toBe(offsetSec);
    expect(wallTimeAt(Date.parse(utc), tzId)).toBe(local);
  }
});

test.each([
  ['2027-03-28T00:59', 'normal'],
  ['2027-03-28T01:00', 'gap'],
  ['2027-03-28T01:59', 'gap'],
  ['2027-03-28T02:00', 'normal'],
  ['2027-10-31T00:59', 'normal'],
  ['2027-10-31T01:00', 'overlap'],
  ['2027-10-31T01:59', 'overlap'],
  ['2027-10-31T02:00', 'normal'],
  ['2061-10-30T01:30', 'overlap'],
])('London at %s is %s', (wall, kind) => {
  expect(resolveWallTime(wall, 'Europe/London').kind).toBe(kind);
});

test('around any clock change, a wall time leads back to itself unless it is in a gap', () => {
  const changing = Object.keys(table.zones).filter((tzId) => !table.zones[tzId].endsWith('|'));
  const minutes = fc.integer({ min: -150, max: 150 });
  fc.assert(
    fc.property(fc.constantFrom(...changing), fc.nat(), minutes, (tzId, pick, shift) => {
      const { changes, offsetsSec } = unpackZone(table.zones[tzId]);
      const index = pick % changes.length;
      const clock = changes[index] + offsetsSec[index] * 1000 + shift * MINUTE_MS;
      const wall = wallTimeAt(clock, 'UTC');
      const { kind, offsetSec, offsetAfterSec } = resolveWallTime(wall, tzId);
      for (const offset of [offsetSec, offsetAfterSec ?? offsetSec]) {
        expect(wallTimeAt(instantAtOffset(wall, offset), tzId) === wall).toBe(kind !== 'gap');
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('every zone packs back to what the table holds', () => {
  for (const packed of Object.values(table.zones)) {
    expect(packZone(unpackZone(packed))).toBe(packed);
  }
});

test('aliases lead to their zones', () => {
  expect(canonicalZone('Asia/Calcutta')).toBe('Asia/Kolkata');
  expect(canonicalZone('Asia/Kuala_Lumpur')).toBe('Asia/Kuala_Lumpur');
  expect(wallTimeAt(0, 'Asia/Calcutta')).toBe('1970-01-01T05:30');
  expect(Object.values(table.aliases).filter((tzId) => !(tzId in table.zones))).toEqual([]);
});

test.each(['Asia/Madurai', '', 'constructor', '__proto__'])('"%s" is no zone', (tzId) => {
  expect(isKnownZone(tzId)).toBe(false);
  expect(() => offsetSecAt(0, tzId)).toThrow(`Unknown time zone "${tzId}"`);
});

test.each(['2027-01-15', '2027-01-15T24:00', '2027-01-15T06:60', '2027-02-30T06:00'])(
  'refuses the wall time %s',
  (wall) => {
    expect(() => resolveWallTime(wall, 'Asia/Kolkata')).toThrow(RangeError);
  },
);
