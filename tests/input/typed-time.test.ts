import * as fc from 'fast-check';

import { parseTypedTime, typedTimeOf } from '@/lib/input/typed-time';
import { timeEntryText } from '@/lib/tamil/time-entry';

test('any saved time reads back from its fields', () => {
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), (...parts) => {
      const time = parts.map((part) => String(part).padStart(2, '0')).join(':');
      expect(parseTypedTime(typedTimeOf(time))).toEqual({ time });
    }),
    { seed: 6, numRuns: 300 },
  );
});

test.each([
  ['night', '12', { time: '00:30' }],
  ['night', '2', { time: '02:30' }],
  ['night', '9', { time: '21:30' }],
  ['afternoon', '12', { time: '12:30' }],
  ['evening', '18', { time: '18:30' }],
  [null, '18', { time: '18:30' }],
  [null, '6', { error: timeEntryText.noPart }],
  ['morning', '12', { error: timeEntryText.mismatch('காலை', 12) }],
  ['morning', '18', { error: timeEntryText.mismatch('காலை', 18) }],
  ['morning', '24', { error: timeEntryText.badHour }],
] as const)('%s %s:30 gives %j', (part, hour, result) => {
  expect(parseTypedTime({ part, hour, minute: '30' })).toEqual(result);
});
