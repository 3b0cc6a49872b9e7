import { DAY_MS, datePartsOf, dayNumberOf, shiftDate, weekdayOf } from './civil-date';
import {
  FESTIVAL_KEYS,
  FESTIVAL_RULES,
  THAI,
  type FestivalKey,
  type FestivalRule,
  type LunarRule,
  type StarRule,
} from './festival-rules';
import { observedDate } from './observance';
import {
  degreesFromFullMoon,
  nakshatraNear,
  STAR_CYCLE_MS,
  thithiOfLunarMonth,
  type Occurrence,
} from './occurrences';
import { TAMIL_NADU_SITE } from './sun-days';
import type { Site } from './sun-times';
import { firstDayOf, shiftMonth, vakyaIngressOf, type TamilMonth } from './tamil-calendar';
import { assertAlmanacDate, assertAlmanacYear, LAST_ALMANAC_YEAR } from './year-range';

export type FestivalDate = { key: FestivalKey; date: string };

// More than the place, the hour of observance and the Moon's uneven pace can move a date.
const SLACK_DAYS = 4;
const LUNAR_MONTH_DAYS = 30;
const LONGEST_MONTH_DAYS = 32;
const OPENING_DAYS = 2;

/** Thai, Maasi and Panguni belong to the Tamil year that began the April before. */
function monthOf({ month }: FestivalRule, year: number): TamilMonth {
  return { year: month >= THAI ? year - 1 : year, month };
}

/** A star can come twice in a month. Chennai chooses for all, or London could be a month away. */
function occurrenceOfStar(rule: StarRule, month: TamilMonth): Occurrence {
  const firstDay = dayNumberOf(firstDayOf(month, TAMIL_NADU_SITE));
  const lastDay = dayNumberOf(firstDayOf(shiftMonth(month, 1), TAMIL_NADU_SITE)) - 1;
  const daysOutside = (day: number): number => Math.max(firstDay - day, day - lastDay, 0);

  const central = nakshatraNear(rule.nakshatra, ((firstDay + lastDay) / 2) * DAY_MS);
  const rivals = [central.start - STAR_CYCLE_MS, central.start + STAR_CYCLE_MS]
    .filter((instant) => daysOutside(instant / DAY_MS) <= SLACK_DAYS)
    .map((instant) => nakshatraNear(rule.nakshatra, instant));
  if (rivals.length === 0) return central;

  const ranked = [central, ...rivals].map((occurrence) => {
    const day = dayNumberOf(observedDate(occurrence, rule.at, TAMIL_NADU_SITE));
    return { occurrence, outside: daysOutside(day), opening: day < firstDay + OPENING_DAYS };
  });
  ranked.sort(
    (a, b) =>
      a.outside - b.outside ||
      Number(a.opening) - Number(b.opening) ||
      degreesFromFullMoon(a.occurrence) - degreesFromFullMoon(b.occurrence),
  );
  return ranked[0].occurrence;
}

function lunarDate(rule: LunarRule, month: TamilMonth, site: Site): string {
  const date = observedDate(thithiOfLunarMonth(rule.thithi, month), rule.at, site);
  if (rule.weekday === undefined) return date;
  return shiftDate(date, -((weekdayOf(date) - rule.weekday + 7) % 7));
}

/** The festival's local date in a Gregorian year. */
export function festivalDateIn(key: FestivalKey, year: number, site: Site): string {
  assertAlmanacYear(year);
  const rule: FestivalRule = FESTIVAL_RULES[key];
  const month = monthOf(rule, year);
  switch (rule.type) {
    case 'solar':
      return shiftDate(firstDayOf(month, site), rule.day - 1);
    case 'nakshatra':
      return observedDate(occurrenceOfStar(rule, month), rule.at, site);
    case 'lunar':
      return lunarDate(rule, month, site);
  }
}

function byDate(a: FestivalDate, b: FestivalDate): number {
  if (a.date === b.date) return FESTIVAL_KEYS.indexOf(a.key) - FESTIVAL_KEYS.indexOf(b.key);
  return a.date < b.date ? -1 : 1;
}

export function festivalsIn(year: number, site: Site): FestivalDate[] {
  return FESTIVAL_KEYS.map((key) => ({ key, date: festivalDateIn(key, year, site) })).sort(byDate);
}

/** The earliest and latest that a rule can fall, in days after its month's ingress. */
function reachOf(rule: FestivalRule): [number, number] {
  switch (rule.type) {
    case 'solar':
      return [rule.day, rule.day];
    case 'nakshatra':
      return [0, LONGEST_MONTH_DAYS];
    case 'lunar':
      return [rule.thithi - LUNAR_MONTH_DAYS - (rule.weekday === undefined ? 0 : 6), rule.thithi];
  }
}

/** Day numbers between which the festival falls anywhere on Earth, found with no astronomy. */
function seasonOf(key: FestivalKey, year: number): { opens: number; closes: number } {
  const rule = FESTIVAL_RULES[key];
  const ingressDay = vakyaIngressOf(monthOf(rule, year)) / DAY_MS;
  const [earliest, latest] = reachOf(rule);
  return { opens: ingressDay + earliest - SLACK_DAYS, closes: ingressDay + latest + SLACK_DAYS };
}

function nextInYear(year: number, from: string, site: Site): FestivalDate | null {
  const fromDay = dayNumberOf(from);
  const seasons = FESTIVAL_KEYS.map((key) => ({ key, ...seasonOf(key, year) }))
    .filter(({ closes }) => closes >= fromDay)
    .sort((a, b) => a.opens - b.opens);
  let next: FestivalDate | null = null;
  for (const { key, opens } of seasons) {
    if (next && opens > dayNumberOf(next.date)) break;
    const festival = { key, date: festivalDateIn(key, year, site) };
    if (festival.date >= from && (!next || byDate(festival, next) < 0)) next = festival;
  }
  return next;
}

/** The first festival on or after the date, or null after the almanac's last. */
export function nextFestivalFrom(date: string, site: Site): FestivalDate | null {
  assertAlmanacDate(date);
  const { year } = datePartsOf(date);
  const next = nextInYear(year, date, site);
  return next ?? (year < LAST_ALMANAC_YEAR ? nextInYear(year + 1, date, site) : null);
}
