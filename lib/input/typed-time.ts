import { timeEntryText } from '@/lib/tamil/time-entry';

import { parseTypedNumber } from './typed-number';

/** The hours, of 24, that people mean by each word. They overlap, as speech does. */
const HOURS_OF_PART = {
  dawn: [0, 1, 2, 3, 4, 5, 6],
  morning: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
  afternoon: [12, 13, 14, 15, 16, 17],
  evening: [15, 16, 17, 18, 19, 20],
  night: [18, 19, 20, 21, 22, 23, 0, 1, 2, 3, 4, 5],
};

export type PartOfDay = keyof typeof HOURS_OF_PART;
export type TypedTime = { hour: string; minute: string; part: PartOfDay | null };

/** From 'HH:mm'. */
export function typedTimeOf(time: string): TypedTime {
  const hour = Number(time.slice(0, 2));
  const startHours: [PartOfDay, number][] = [
    ['night', 19],
    ['evening', 16],
    ['afternoon', 12],
    ['morning', 5],
  ];
  const part = startHours.find(([, from]) => hour >= from)?.[0] ?? 'dawn';
  return { hour: String(hour % 12 || 12), minute: time.slice(3), part };
}

/** To 'HH:mm'. Morning or night is never guessed: it takes a word, or an hour that only a 24-hour clock has. */
export function parseTypedTime(
  typed: TypedTime,
): { time: string; error?: undefined } | { time?: undefined; error: string } {
  const hour = parseTypedNumber(typed.hour);
  const minute = parseTypedNumber(typed.minute);
  if (hour === null || hour > 23) return { error: timeEntryText.badHour };
  if (minute === null || minute > 59) return { error: timeEntryText.badMinute };

  const { part } = typed;
  const readings = hour === 0 || hour > 12 ? [hour] : [hour % 12, (hour % 12) + 12];
  const fitting = readings.filter((reading) => !part || HOURS_OF_PART[part].includes(reading));
  if (fitting.length !== 1) {
    return {
      error: part ? timeEntryText.mismatch(timeEntryText.parts[part], hour) : timeEntryText.noPart,
    };
  }
  return { time: [fitting[0], minute].map((value) => String(value).padStart(2, '0')).join(':') };
}
