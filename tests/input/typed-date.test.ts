import * as fc from 'fast-check';

import { shiftDate } from '@/lib/almanac/civil-date';
import { ALMANAC_DATES } from '@/lib/input/almanac-dates';
import { parseTypedDate, typedDateOf } from '@/lib/input/typed-date';
import { dateEntryText } from '@/lib/tamil/date-entry';

test('any date reads back, with stray spaces, a leading zero or Tamil digits', () => {
  const tamilDigits = (text: string) => text.replace(/\d/g, (digit) => '௦௧௨௩௪௫௬௭௮௯'[Number(digit)]);
  const habits = fc.constantFrom(String, tamilDigits, (text: string) => ` 0${text}\u00a0`);
  fc.assert(
    fc.property(fc.nat(58_800), habits, (days, habit) => {
      const date = shiftDate(ALMANAC_DATES.first, days);
      const { day, month, year } = typedDateOf(date);
      expect(parseTypedDate({ day: habit(day), month, year: habit(year) }, ALMANAC_DATES)).toEqual({
        date,
      });
    }),
    { seed: 3 },
  );
});

test.each([
  ['', 1, '1990', dateEntryText.badDay],
  ['1.5', 1, '1990', dateEntryText.badDay],
  ['5', null, '1990', dateEntryText.noMonth],
  ['5', 1, '48', dateEntryText.badYear],
  ['29', 2, '1900', '1900 பிப்ரவரி மாதத்தில் 28 நாட்கள் மட்டுமே உள்ளன.'],
  ['1', 1, '2061', dateEntryText.outOfRange('1900-01-01', '2060-12-31')],
])('day "%s", month %s, year "%s" names its fault', (day, month, year, error) => {
  expect(parseTypedDate({ day, month, year }, ALMANAC_DATES)).toEqual({ error });
});
