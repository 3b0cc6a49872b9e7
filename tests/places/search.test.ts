import * as fc from 'fast-check';

import { searchPlaces } from '@/lib/places';
import { whereabouts } from '@/lib/places/place';

import { ALL_PLACES } from './all-places';

const SEEDED = { seed: 7, numRuns: 300 };
const anyPlace = fc.nat(ALL_PLACES.length - 1).map((row) => ALL_PLACES[row]);
const idsFor = (query) => searchPlaces(query).map(({ id }) => id);

test.each([
  ['சென்னை', ['Chennai', '  CHENNAI. ', 'chen', 'Madras', 'சென்', 'சென்\u200cனை', 'Chennai 600028']],
  ['கோயம்புத்தூர்', ['கோவை', 'கோவை'.normalize('NFD'), 'Kovai', 'Koyambuthur', 'Ｃｏｉｍｂａｔｏｒｅ']],
  ['திருச்சிராப்பள்ளி', ['Trichy', 'thiruchi', 'திருச்சி', 'Tiruchirapalli']],
  ['திருநெல்வேலி', ['நெல்லை', 'Thirunelveli', 'thiru nelveli']],
  ['தூத்துக்குடி', ['Tuticorin', 'Thoothukkudi', 'tutukudi']],
  ['தஞ்சாவூர்', ['Tanjore', 'Thanjavoor']],
  ['பழனி', ['Pazhani', 'Palani']],
  ['இராமநாதபுரம்', ['ராமநாதபுரம்', 'Ramnad']],
  ['கூடலூர்', ['Gudalur']],
  ['மும்பை', ['Bombay']],
  ['யாழ்ப்பாணம்', ['Jaffna', 'Yazhpanam', 'Jaffna, Sri Lanka']],
  ['சூரிச்', ['Zürich', 'zurich']],
  ['நியூயார்க்', ['new york', 'new y', 'New York, New York, USA']],
  ['லண்டன்', ['இலண்டன்', 'லண்டன்', 'lon']],
  ['Tromsø', ['tromso']],
  ['Nanguneri', ['நாங்குநேரி']],
  ['Vasudevanallur', ['வாசுதேவநல்லூர்']],
  ['Vilattikulam', ['விளாத்திகுளம்', 'Vilathikulam']],
  ['வெம்ப்லி', ['Wembley, London']],
])('%s comes first for %j', (name, queries) => {
  expect(queries.map((query) => searchPlaces(query)[0]?.nameTa)).toEqual(queries.map(() => name));
});

test.each([
  ['இங்கிலாந்து, ஐக்கிய இராச்சியம்', ['London', 'London UK', 'london,england']],
  [
    'ஒன்டாரியோ, கனடா',
    ['London, Canada', 'london ontario', 'London, ON', 'லண்டன் கனடா', 'Scarborough'],
  ],
  ['சேலம் மாவட்டம், இந்தியா', ['Salem', 'Salem, Tamil Nadu, India', 'சேலம், தமிழ்நாடு']],
  ['Oregon, அமெரிக்கா', ['Salem USA', 'Salem, OR', 'salem united states']],
  ['ஸ்காட்லாந்து, ஐக்கிய இராச்சியம்', ['Perth, UK']],
  ['தேனி மாவட்டம், இந்தியா', ['Gudalur, Theni district', 'கூடலூர் தேனி மாவட்டம்']],
  ['நீலகிரி மாவட்டம், இந்தியா', ['Gudalur Nilgiris']],
  ['மாஹே மாவட்டம், இந்தியா', ['Mahe, Puducherry']],
])('the place in %s comes first for %j', (where, queries) => {
  expect(queries.map((query) => whereabouts(searchPlaces(query)[0]))).toEqual(
    queries.map(() => where),
  );
});

test.each(['', '   ', ',|', '123', '🙂', 'xqxqxq', 'chennai '.repeat(100_000)])(
  'input %# finds nothing',
  (query) => expect(searchPlaces(query)).toEqual([]),
);

test('every place is found by its own name', () => {
  expect(ALL_PLACES.filter(({ id, nameTa }) => !idsFor(nameTa).includes(id))).toEqual([]);
});

test('a place is found by its name and country as they are shown', () => {
  fc.assert(
    fc.property(anyPlace, (place) => {
      const country = whereabouts({ ...place, region: '' });
      expect(idsFor(`${place.nameTa}, ${country}`)).toContain(place.id);
    }),
    SEEDED,
  );
});

test('case, spaces, joiners and Unicode form change nothing', () => {
  fc.assert(
    fc.property(anyPlace, ({ nameTa }) => {
      const typed = ` ${[...nameTa.toUpperCase().normalize('NFD')].join('\u200d').replaceAll(' ', '  ')}\t`;
      expect(idsFor(typed)).toEqual(idsFor(nameTa));
    }),
    SEEDED,
  );
});

test('any text gives at most 20 places, each once', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ maxLength: 4 }), fc.string({ unit: 'binary' })), (query) => {
      const ids = idsFor(query);
      expect(ids).toEqual([...new Set(ids)].slice(0, 20));
    }),
    SEEDED,
  );
});
