import * as fc from 'fast-check';

import { parsePalanFeed } from '@/lib/palan/feed-schema';

const DATE = '2027-01-15';
const TEXT = 'எடுத்த காரியம் இனிதே நிறைவேறும்.';
const items = Array.from({ length: 12 }, (_, index) => ({ rasi: index + 1, textTa: TEXT }));
const feed = { date: DATE, items };
const withFirst = (change) => ({ ...feed, items: [{ ...items[0], ...change }, ...items.slice(1)] });

test('any item order, padding and unknown fields give the same feed', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(items, { minLength: 12 }), (shuffled) => {
      const padded = shuffled.map(({ rasi }) => ({ rasi, textTa: ` ${TEXT}\n`, stars: 4 }));
      expect(parsePalanFeed({ date: DATE, items: padded, version: 2 }, DATE)).toEqual(feed);
    }),
    { seed: 1 },
  );
});

test.each([
  'நலம்',
  'அதிர்ஷ்ட எண்: 3, 7 – “நல்ல நாள்”…',
  'இன்று வெளிநாட்டிலிருந்து நல்ல செய்தி SMS மூலம் வரும்.',
])('accepts the Tamil text %s', (textTa) => {
  expect(parsePalanFeed(withFirst({ textTa }), DATE)?.items[0].textTa).toBe(textTa);
});

test.each([
  ['11 entries', { ...feed, items: items.slice(1) }],
  ['13 entries', { ...feed, items: [...items, items[0]] }],
  ['a repeated rasi', withFirst({ rasi: 2 })],
  ['rasi 0', withFirst({ rasi: 0 })],
  ['rasi 13', withFirst({ rasi: 13 })],
  ['a fractional rasi', withFirst({ rasi: 1.5 })],
  ['a rasi in quotes', withFirst({ rasi: '1' })],
  ['missing text', withFirst({ textTa: undefined })],
  ['empty text', withFirst({ textTa: '' })],
  ['blank text', withFirst({ textTa: ' \n\u00A0\u200B' })],
  ['question marks for letters', withFirst({ textTa: '????? ???.' })],
  ['English', withFirst({ textTa: 'A good day.' })],
  ['Hindi', withFirst({ textTa: 'आज का दिन शुभ है' })],
  ['English with a stray Tamil letter', withFirst({ textTa: 'A good day அ' })],
  ['vowel signs alone', withFirst({ textTa: '\u0BBE\u0BCD' })],
  ['UTF-8 read as Latin-1', withFirst({ textTa: Buffer.from(TEXT).toString('latin1') })],
  ['a broken character', withFirst({ textTa: `${TEXT}\uFFFD` })],
  ['absurdly long text', withFirst({ textTa: TEXT.repeat(100) })],
  ['the wrong date', { ...feed, date: '2027-01-14' }],
  ['an HTML page', '<!doctype html><title>உள்நுழைக</title>'],
  ['null', null],
])('rejects %s', (_, payload) => {
  expect(parsePalanFeed(payload, DATE)).toBeNull();
});

test('arbitrary JSON is refused without throwing', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (json) => {
      expect(parsePalanFeed(json, DATE)).toBeNull();
      expect(parsePalanFeed({ date: DATE, items: json }, DATE)).toBeNull();
    }),
    { seed: 1 },
  );
});
