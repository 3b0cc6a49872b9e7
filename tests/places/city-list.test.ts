import * as v from 'valibot';

import { searchPlaces } from '@/lib/places';
import { placeSchema, whereabouts } from '@/lib/places/place';

import { ALL_PLACES } from './all-places';
import needingTamil from './needing-tamil.generated.json';

const TAMIL_ONLY = /^[\u0b80-\u0bff -]+$/;

test('every place passes the schema, so its zone is in the table', () => {
  expect(ALL_PLACES.length).toBeGreaterThan(18_000);
  expect(ALL_PLACES.filter((place) => !v.is(placeSchema, place))).toEqual([]);
});

test.each([{ tzId: 'Asia/Nowhere' }, { lat: 91 }, { lng: NaN }, { country: 'India' }])(
  'a stored place with %j is refused',
  (fault) => expect(v.is(placeSchema, { ...ALL_PLACES[0], ...fault })).toBe(false),
);

test('no two places share an id or look the same in a list', () => {
  const labels = ALL_PLACES.map((place) => `${place.nameTa} ${whereabouts(place)}`);
  expect(new Set(ALL_PLACES.map(({ id }) => id)).size).toBe(ALL_PLACES.length);
  expect(new Set(labels).size).toBe(ALL_PLACES.length);
});

test('the large towns of Tamil Nadu, India, Sri Lanka and the diaspora have Tamil names', () => {
  const towns = Object.entries(needingTamil);
  const inLatin = towns.filter(
    ([id, latin]) => !TAMIL_ONLY.test(searchPlaces(latin).find((place) => place.id === id).nameTa),
  );
  expect(towns.length).toBeGreaterThan(300);
  expect(inLatin).toEqual([]);
});

test('every country is named in Tamil', () => {
  expect(
    ALL_PLACES.filter((place) => /[a-z]/i.test(whereabouts({ ...place, region: '' }))),
  ).toEqual([]);
});

test.each([
  ['IN', 'Asia/Kolkata', 38 + 4],
  ['LK', 'Asia/Colombo', 25],
])(
  'places in %s are in %s, with Tamil regions and all %i districts',
  (country, tzId, districts) => {
    const places = ALL_PLACES.filter((place) => place.country === country);
    const regions = [...new Set(places.map(({ region }) => region.split(', ').at(-1)))];
    expect([...new Set(places.map((place) => place.tzId))]).toEqual([tzId]);
    expect(regions.filter((region) => !TAMIL_ONLY.test(region))).toEqual([]);
    expect(regions.filter((region) => region.endsWith('மாவட்டம்'))).toHaveLength(districts);
  },
);

test('Kallakurichi is listed once, and its district’s population does not put it above Kanchipuram', () => {
  expect(searchPlaces('Kallakurichi')).toHaveLength(1);
  const rowOf = (name) => ALL_PLACES.findIndex(({ nameTa }) => nameTa === name);
  expect(rowOf('கள்ளக்குறிச்சி')).toBeGreaterThan(rowOf('காஞ்சிபுரம்'));
});

test.each([
  ['Chennai', '1264527', 13.08, 80.27, 'Asia/Kolkata'],
  ['Sydney', '2147714', -33.87, 151.21, 'Australia/Sydney'],
  ['Scarborough', '43.772,-79.257', 43.77, -79.26, 'America/Toronto'],
])('%s keeps its id, position and zone', (name, id, lat, lng, tzId) => {
  expect(searchPlaces(name)[0]).toMatchObject({
    id,
    tzId,
    lat: expect.closeTo(lat, 1),
    lng: expect.closeTo(lng, 1),
  });
});

test('a town that a district is named after lies in that district', () => {
  const districts = new Set(ALL_PLACES.map(({ region }) => region));
  const strays = [...districts]
    .filter((region) => /^\S+ மாவட்டம்$/.test(region))
    .filter((region) => {
      const seat = ALL_PLACES.find(({ nameTa }) => region === `${nameTa} மாவட்டம்`);
      return seat && seat.region !== region;
    });
  expect(strays).toEqual([]);
});
