import { birthFormOf, checkBirthForm, type BirthForm } from '@/lib/family/birth-form';
import { horoscopeOf } from '@/lib/family/horoscope';
import { typedDateOf } from '@/lib/input/typed-date';
import { typedTimeOf } from '@/lib/input/typed-time';
import { searchPlaces } from '@/lib/places';
import { birthFormText } from '@/lib/tamil/profiles';

const TORONTO_EVENING = {
  now: Date.parse('2027-01-07T03:00Z'),
  tzId: 'America/Toronto',
  wall: '2027-01-06T22:00',
};

const formFor = (wall: string, city: string, more: Partial<BirthForm> = {}): BirthForm => ({
  name: 'மீனா',
  gender: 'female',
  date: typedDateOf(wall.slice(0, 10)),
  time: typedTimeOf(wall.slice(11)),
  timeKnown: true,
  place: searchPlaces(city)[0],
  occurrence: null,
  ...more,
});
const check = (form: BirthForm, saved?: any) => checkBirthForm(form, TORONTO_EVENING, saved);

test.each([
  ['1943-01-19T01:29', 'Chennai', 390],
  ['1905-10-23T23:39', 'Chennai', 321],
  ['1975-06-01T10:00', 'Singapore', 450],
  ['1990-07-01T10:00', 'London', 60],
])('%s in %s stores the offset of the time, %i minutes', (wall, city, utcOffsetMin) => {
  expect(check(formFor(wall, city)).details).toMatchObject({ birthLocal: wall, utcOffsetMin });
});

test('a time that the clocks skipped is refused', () => {
  const { errors, details } = check(formFor('2020-03-29T01:30', 'London'));
  expect([errors.time, details]).toEqual([birthFormText.skippedTime, undefined]);
});

test('a time that happened twice asks which, and remembers the answer', () => {
  const form = formFor('2020-10-25T01:30', 'London');
  expect(check(form)).toMatchObject({ asksOccurrence: true, details: undefined });
  const second = check({ ...form, occurrence: 'second' }).details!;
  expect(second.utcOffsetMin).toBe(0);
  expect(birthFormOf(second).occurrence).toBe('second');
  expect(check({ ...form, occurrence: 'first' }, second).details!.utcOffsetMin).toBe(60);
});

test('the stored offset survives a new name, but not a new birth time', () => {
  const saved = { ...check(formFor('1990-01-15T06:30', 'Chennai')).details!, utcOffsetMin: 300 };
  expect(check({ ...birthFormOf(saved), name: 'Meena' }, saved).details!.utcOffsetMin).toBe(300);
  expect(check(formFor('1990-01-15T06:31', 'Chennai'), saved).details!.utcOffsetMin).toBe(330);
});

test('"today" is the birthplace’s, and nobody is born in the future', () => {
  expect(check(formFor('2027-01-07T08:00', 'Chennai')).details).toBeDefined();
  expect(check(formFor('2027-01-07T09:00', 'Chennai')).errors.time).toBe(birthFormText.futureTime);
  expect(check(formFor('2027-01-07T01:00', 'Toronto')).errors.date).toMatch(/6 ஜனவரி 2027 வரை/);
});

test.each([
  ['  Meena \t Devi\u200b ', 'Meena Devi'],
  ['கோபி'.normalize('NFD'), 'கோபி'],
  ['😀'.repeat(60), '😀'.repeat(60)],
  ['அ'.repeat(61), undefined],
  [' \u200c ', undefined],
])('the name %j is saved as %j', (name, saved) => {
  expect(check(formFor('1990-01-15T06:30', 'Chennai', { name })).details?.name).toBe(saved);
});

test('an unknown time is noon, with no lagnam, and names both stars of that day', () => {
  const { details } = check(formFor('1979-08-22T10:50', 'Madurai', { timeKnown: false }));
  expect(details!.birthLocal).toBe('1979-08-22T12:00');
  expect(horoscopeOf(details!)).toMatchObject({
    lagnaRasi: null,
    moonPath: { nakshatras: [9, 10], rasis: [4, 5] },
  });
});
