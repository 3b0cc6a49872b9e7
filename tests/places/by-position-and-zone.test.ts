import * as fc from 'fast-check';

import { nearestPlace } from '@/lib/places';
import { firstPlaceFor } from '@/lib/places/first-place';

import { ALL_PLACES } from './all-places';

describe('nearestPlace', () => {
  test.each([
    ['மதுரை', 9.92, 78.12, 'Asia/Calcutta'],
    ['மதுரை', 9.92, 78.12, 'Not/AZone'],
    ['லண்டன்', 51.508, -0.126, 'Asia/Kolkata'],
  ])('is %s at %d, %d with the phone in %s', (name, lat, lng, tzId) => {
    expect(nearestPlace({ lat, lng }, tzId).nameTa).toBe(name);
  });

  test.each([
    [1.452, 103.768, 'Asia/Singapore', 'SG'],
    [1.452, 103.768, 'Asia/Kuala_Lumpur', 'MY'],
    [9.09, 79.6, 'Asia/Calcutta', 'IN'],
    [9.09, 79.6, 'Asia/Colombo', 'LK'],
    [-16.8, -179.99, 'Pacific/Fiji', 'FJ'],
  ])('at %d, %d, on a border or the date line, %s gives %s', (lat, lng, tzId, country) => {
    expect(nearestPlace({ lat, lng }, tzId).country).toBe(country);
  });

  test('at a city is that city', () => {
    fc.assert(
      fc.property(fc.nat(ALL_PLACES.length - 1), (row) => {
        const { lat, lng, tzId } = ALL_PLACES[row];
        expect(nearestPlace({ lat, lng }, tzId)).toMatchObject({ lat, lng, tzId });
      }),
      { seed: 7, numRuns: 20 },
    );
  });

  test('refuses a position that is not a number', () => {
    expect(() => nearestPlace({ lat: NaN, lng: 80 }, 'Asia/Kolkata')).toThrow(RangeError);
  });
});

describe('firstPlaceFor', () => {
  test.each([
    ['Asia/Kolkata', 'சென்னை'],
    ['Asia/Calcutta', 'சென்னை'],
    ['UTC', 'சென்னை'],
    ['constructor', 'சென்னை'],
    ['Asia/Colombo', 'கொழும்பு'],
    ['Europe/London', 'லண்டன்'],
    ['US/Eastern', 'நியூயார்க்'],
    ['America/Toronto', 'டொராண்டோ'],
  ])('%s starts at %s', (tzId, name) => expect(firstPlaceFor(tzId).nameTa).toBe(name));

  test('every zone with a city starts at a listed place in that zone', () => {
    for (const tzId of new Set(ALL_PLACES.map((place) => place.tzId))) {
      const first = firstPlaceFor(tzId);
      expect(first).toEqual({ ...ALL_PLACES.find(({ id }) => id === first.id), tzId });
    }
  });

  test('start-up modules leave the city list unloaded', () => {
    jest.isolateModules(() => {
      jest.doMock('@/lib/places/cities.generated.json', () => {
        throw new Error('loaded');
      });
      expect(() => jest.requireActual('@/lib/places/first-place')).not.toThrow();
      expect(() => jest.requireActual('@/lib/places/place')).not.toThrow();
      expect(() => jest.requireActual('@/lib/places')).toThrow('loaded');
    });
  });
});
