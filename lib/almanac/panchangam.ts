import { wrapDegrees } from './angles';
import { HOUR_MS, shiftDate } from './civil-date';
import { findZero, fitAngleCurve, type Curve } from './curves';
import { siderealLongitudeAt } from './grahas';
import { localMidnightOf, sunTimesOnTrack, type Site, type SunTimes } from './sun-times';
import { trackSunFrom } from './sun-track';
import { assertAlmanacDate } from './year-range';
import { civilDateAt } from './zones';

/** An element's number, from 1, and the instant at which the next one takes over. */
export type Span = { value: number; endsAt: number };

/** Each element lists every value in force from `dayStart` to `dayEnd`, in order. */
export type PanchangamDay = SunTimes & {
  /** Sunrise, or local midnight when there is none. */
  dayStart: number;
  /** The next date's `dayStart`. */
  dayEnd: number;
  thithi: Span[];
  nakshatra: Span[];
  yogam: Span[];
  karanam: Span[];
};

export const THITHI_COUNT = 30;
export const NAKSHATRA_COUNT = 27;
const YOGAM_COUNT = 27;
const HALF_THITHI_COUNT = 2 * THITHI_COUNT;

// The slowest Moon crosses a nakshatra in a little over 27 hours.
const LONGEST_SPAN_MS = 28 * HOUR_MS;
const MOON_SAMPLES = [0, 1, 2, 3, 4, 5];
const CACHED_DAYS = 32;

const cache = new Map<string, PanchangamDay>();

/** Seven karanams repeat through the month; four fixed ones surround the new moon. */
function karanamOf(halfThithi: number): number {
  if (halfThithi === 1) return 11;
  return halfThithi > 57 ? halfThithi - 50 : ((halfThithi - 2) % 7) + 1;
}

function trackMoon(from: number, until: number): Curve {
  const stepMs = (until - from) / (MOON_SAMPLES.length - 1);
  const samples = MOON_SAMPLES.map((step) => siderealLongitudeAt('moon', from + step * stepMs));
  return fitAngleCurve(from, stepMs, samples);
}

/** The parts of a circle cut in `count` that a growing angle passes through. */
function spansOf(angle: Curve, count: number, dayStart: number, dayEnd: number): Span[] {
  const partDeg = 360 / count;
  const spans: Span[] = [];
  let part = Math.floor(angle(dayStart) / partDeg);
  for (let endsAt = dayStart; endsAt < dayEnd; part += 1) {
    const endDeg = (part + 1) * partDeg;
    // One bracket for all, so that a thithi and its second karanam end on the same millisecond.
    endsAt = findZero((instant) => angle(instant) - endDeg, dayStart, dayEnd + LONGEST_SPAN_MS);
    const value = Math.floor(wrapDegrees(endDeg - partDeg / 2) / partDeg) + 1;
    if (endsAt > dayStart) spans.push({ value, endsAt });
  }
  return spans;
}

function computeDay(date: string, site: Site): PanchangamDay {
  const midnight = localMidnightOf(date, site.tzId);
  const track = trackSunFrom(midnight);
  // Dates are read back off the clock, because a few zones have left one out.
  const today = civilDateAt(midnight, site.tzId);
  const nextMidnight = localMidnightOf(shiftDate(today, 1), site.tzId);
  const tomorrow = civilDateAt(nextMidnight, site.tzId);

  const { sunrise, sunset } = sunTimesOnTrack(track, today, site);
  const dayStart = sunrise ?? midnight;
  const dayEnd = sunTimesOnTrack(track, tomorrow, site).sunrise ?? nextMidnight;

  const sun = track.siderealLongitude;
  const moon = trackMoon(dayStart, dayEnd + LONGEST_SPAN_MS);
  const elongation: Curve = (instant) => moon(instant) - sun(instant);
  const spans = (angle: Curve, count: number): Span[] => spansOf(angle, count, dayStart, dayEnd);
  return {
    sunrise,
    sunset,
    dayStart,
    dayEnd,
    thithi: spans(elongation, THITHI_COUNT),
    nakshatra: spans(moon, NAKSHATRA_COUNT),
    yogam: spans((instant) => moon(instant) + sun(instant), YOGAM_COUNT),
    karanam: spans(elongation, HALF_THITHI_COUNT).map(({ value, endsAt }) => ({
      value: karanamOf(value),
      endsAt,
    })),
  };
}

function copyOf(day: PanchangamDay): PanchangamDay {
  const copy = (spans: Span[]): Span[] => spans.map(({ value, endsAt }) => ({ value, endsAt }));
  return {
    ...day,
    thithi: copy(day.thithi),
    nakshatra: copy(day.nakshatra),
    yogam: copy(day.yogam),
    karanam: copy(day.karanam),
  };
}

/** A date that the zone left out, as Samoa did 2011-12-30, gives the day that followed it. */
export function panchangamOn(date: string, site: Site): PanchangamDay {
  assertAlmanacDate(date);
  const key = `${date} ${site.lat} ${site.lng} ${site.tzId}`;
  let day = cache.get(key);
  if (!day) {
    day = computeDay(date, site);
    if (cache.size === CACHED_DAYS) cache.clear();
    cache.set(key, day);
  }
  return copyOf(day);
}
