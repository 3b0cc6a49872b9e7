import { MINUTE_MS, shiftDate } from './civil-date';
import { midpointOf, type Occurrence } from './occurrences';
import { decidingDays, type SunDay } from './sun-days';
import type { Site } from './sun-times';

/** The part of a date in which a festival's star or thithi should be running. */
type Window = (day: SunDay, next: SunDay | undefined) => [from: number, until: number] | null;

/** Of the dates whose window is touched: the first, the last, or the one with the largest share. */
export type Observance = { window: Window; choose: 'first' | 'last' | 'most' };

const DAWN_MS = 96 * MINUTE_MS;

function partOf(start: number, end: number, from: number, until: number): [number, number] {
  return [start + (end - start) * from, start + (end - start) * until];
}

/** Fractions of sunrise to sunset. Equal fractions name one instant. */
export function daytime(from: number, until: number): Window {
  return ({ sunrise, sunset }) => partOf(sunrise, sunset, from, until);
}

/** Fractions of sunset to the next sunrise. A night belongs to its evening's date. */
export function night(from: number, until: number): Window {
  return ({ sunset }, next) => (next ? partOf(sunset, next.sunrise, from, until) : null);
}

export const dawn: Window = ({ sunrise }) => [sunrise - DAWN_MS, sunrise];

function shareOf([from, until]: [number, number], { start, end }: Occurrence): number {
  if (from === until) return start <= from && from < end ? 1 : 0;
  return (Math.min(until, end) - Math.max(from, start)) / (until - from);
}

function chosenDate(
  { window, choose }: Observance,
  occurrence: Occurrence,
  days: SunDay[],
): string | undefined {
  const touched = days
    .map((day, index) => {
      const bounds = window(day, days[index + 1]);
      return { date: day.date, share: bounds ? shareOf(bounds, occurrence) : 0 };
    })
    .filter(({ share }) => share > 0);
  if (choose === 'last') touched.reverse();
  if (choose === 'most') touched.sort((a, b) => b.share - a.share || (a.date < b.date ? -1 : 1));
  return touched[0]?.date;
}

/**
 * The date given by the first observance whose window is touched. If none is, it is the
 * sunrise-to-sunrise day that holds the midpoint, so that a short star never loses its festival.
 */
export function observedDate(
  occurrence: Occurrence,
  observances: Observance[],
  site: Site,
): string {
  const days = decidingDays(occurrence.start, occurrence.end, site);
  for (const observance of observances) {
    const date = chosenDate(observance, occurrence, days);
    if (date) return date;
  }
  const sunrisesBefore = days.filter(({ sunrise }) => sunrise <= midpointOf(occurrence)).length;
  return shiftDate(days[0].date, sunrisesBefore - 1);
}
