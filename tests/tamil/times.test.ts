import { thithiName } from '@/lib/tamil/panchangam-names';
import { timeOnPageOf } from '@/lib/tamil/times';

test.each([
  ['2027-01-06T05:29', 'அதிகாலை 5:29'],
  ['2027-01-06T05:30', 'காலை 5:30'],
  ['2027-01-06T12:09', 'பிற்பகல் 12:09'],
  ['2027-01-06T16:00', 'மாலை 4:00'],
  ['2027-01-06T20:05', 'இரவு 8:05'],
  ['2027-01-07T00:30', 'மறுநாள் நள்ளிரவு 12:30'],
  ['2027-01-08T06:10', '8 ஜனவரி 2027, காலை 6:10'],
])('on the page for 6 January, %s reads %s', (wall, words) => {
  expect(timeOnPageOf('2027-01-06', wall)).toBe(words);
});

test('a thithi names its fortnight, except at full and new moon', () => {
  expect([1, 15, 16, 29, 30].map(thithiName)).toEqual([
    'வளர்பிறை பிரதமை',
    'பௌர்ணமி',
    'தேய்பிறை பிரதமை',
    'தேய்பிறை சதுர்த்தசி',
    'அமாவாசை',
  ]);
});
