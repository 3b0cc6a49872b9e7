import { shiftDate } from '@/lib/almanac/civil-date';
import { parsePalanFeed } from '@/lib/palan/feed-schema';
import { SUPPORT_SENTENCES, UNAIDED_SENTENCES } from '@/lib/tamil/palan-sentences';
import { MOON_SENTENCES } from '@/lib/tamil/palan-sentences-moon';
import { composePalan } from '@/server/compose-palan';
import { readTransits, transitsOn } from '@/server/transits';

const fiveYears = Array.from({ length: 1830 }, (_, day) =>
  composePalan(shiftDate('2027-01-01', day)),
);
const openingOf = (text) => text.slice(0, text.indexOf('.') + 1);
const wordingsOf = (...tones) => tones.flatMap((tone) => Object.values(tone).flat());
const chandrashtamamRasis = ({ items }) =>
  items.filter(({ textTa }) => textTa.includes('சந்திராஷ்டமம்')).map(({ rasi }) => rasi);

describe('the rules', () => {
  const reading = (changes) => {
    const inMesham = { sun: 1, moon: 1, mars: 1, mercury: 1, jupiter: 1, venus: 1, saturn: 1 };
    return readTransits({ ...inMesham, ...changes }, 1);
  };

  test.each([
    ['an unblocked good house', { moon: 3 }, 'good'],
    ['a blocked good house', { moon: 3, mars: 9 }, 'mixed'],
    ['Mercury in the blocking house', { moon: 3, mercury: 9 }, 'good'],
    ['any other house', { moon: 12 }, 'care'],
    ['the eighth house', { moon: 8 }, 'chandrashtamam'],
  ])('the Moon with %s', (_, changes, tone) => {
    expect(reading(changes).tone).toBe(tone);
  });

  test('the Sun and Saturn never block each other, though others block them', () => {
    expect(reading({ sun: 11, saturn: 5 }).supporters).toEqual(['sun', 'venus']);
    expect(reading({ saturn: 11, sun: 5 }).supporters).toEqual(['venus', 'saturn']);
    expect(reading({ sun: 11, mars: 5 }).supporters).toEqual(['venus']);
  });
});

test('the transits are those of the real sky', () => {
  expect(transitsOn('1990-01-15')).toEqual({
    sun: 10,
    moon: 5,
    mars: 8,
    mercury: 9,
    jupiter: 3,
    venus: 10,
    saturn: 9,
  });
  expect(chandrashtamamRasis(composePalan('1990-01-15'))).toEqual([10]);
});

test('every day has one chandrashtamam, and six rasis with the Moon in a good house', () => {
  const goodHouse = wordingsOf(MOON_SENTENCES.good, MOON_SENTENCES.mixed);
  for (const feed of fiveYears) {
    expect(chandrashtamamRasis(feed)).toEqual([((transitsOn(feed.date).moon + 4) % 12) + 1]);
    const openings = feed.items.map(({ textTa }) => openingOf(textTa));
    expect(openings.filter((opening) => goodHouse.includes(opening))).toHaveLength(6);
  }
});

test("no rasi's first sentence, and so no text, comes back within a week", () => {
  for (let rasi = 1; rasi <= 12; rasi += 1) {
    const openings = fiveYears.map(({ items }) => openingOf(items[rasi - 1].textTa));
    const repeats = openings.filter((text, day) => openings.slice(day + 1, day + 8).includes(text));
    expect(repeats).toEqual([]);
  }
});

test('every text is three whole Tamil sentences that the app accepts', () => {
  const threeSentences = /^([\u0B80-\u0BFF ,;]+\.){3}$/;
  for (const feed of [...fiveYears, composePalan('1900-01-01'), composePalan('2060-12-31')]) {
    expect(parsePalanFeed(feed, feed.date)).toEqual(feed);
    expect(feed.items.filter(({ textTa }) => !threeSentences.test(textTa))).toEqual([]);
  }
});

test('each house and tone has four wordings, and every wording gets used', () => {
  const lists = Object.values(MOON_SENTENCES).flatMap((tone) => Object.values(tone));
  expect(lists.map((list) => list.length >= 4)).toEqual(Array(18).fill(true));
  const all = fiveYears.flatMap(({ items }) => items.map(({ textTa }) => textTa)).join(' ');
  const wordings = [...lists.flat(), ...wordingsOf(SUPPORT_SENTENCES), ...UNAIDED_SENTENCES];
  expect(wordings.filter((wording) => !all.includes(wording))).toEqual([]);
  expect(all).not.toMatch(/மரண|நோய்|விபத்த|மருந்த|மருத்துவ|முதலீ|ஏழரை/);
});

test('the same date gives the same text', () => {
  expect(composePalan('2027-01-01')).toEqual(fiveYears[0]);
});
