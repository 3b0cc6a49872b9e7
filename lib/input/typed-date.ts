import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { dateFromParts } from '@/lib/almanac/civil-date';
import { dateEntryText } from '@/lib/tamil/date-entry';

import { parseTypedNumber } from './typed-number';

/** A date as it stands in the fields. The month is picked by name, so it cannot be swapped with the day. */
export type TypedDate = { day: string; month: number | null; year: string };
export type DateRange = { first: string; last: string };

export function typedDateOf(date: string): TypedDate {
  const [year, month, day] = date.split('-').map(Number);
  return { day: String(day), month, year: String(year) };
}

export function parseTypedDate(
  typed: TypedDate,
  { first, last }: DateRange,
): { date: string; error?: undefined } | { date?: undefined; error: string } {
  const day = parseTypedNumber(typed.day);
  const year = parseTypedNumber(typed.year);
  const { month } = typed;
  if (day === null || day < 1 || day > 31) return { error: dateEntryText.badDay };
  if (month === null) return { error: dateEntryText.noMonth };
  if (year === null || year < 1000 || year > 9999) return { error: dateEntryText.badYear };

  const days = getDaysInMonth(new Date(year, month - 1, 15));
  if (day > days) return { error: dateEntryText.shortMonth(year, month, days) };
  const date = dateFromParts({ year, month, day });
  return date < first || date > last ? { error: dateEntryText.outOfRange(first, last) } : { date };
}
