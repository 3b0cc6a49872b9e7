import { degreesBetween, RASI_DEG, wrapDegrees } from './angles';
import { DAY_MS, SECOND_MS } from './civil-date';
import { siderealLongitudeAt } from './grahas';
import { NAKSHATRA_COUNT, THITHI_COUNT } from './panchangam';
import { vakyaIngressOf, type TamilMonth } from './tamil-calendar';

/** One whole run of a nakshatra or thithi. */
export type Occurrence = { start: number; end: number };

/** An angle that only grows, and the mean time that it takes to go round. */
type Cycle = { angleAt: (instant: number) => number; periodMs: number };

export const STAR_CYCLE_MS = 27.321662 * DAY_MS;

const SUN: Cycle = {
  angleAt: (instant) => siderealLongitudeAt('sun', instant),
  periodMs: 365.256363 * DAY_MS,
};
const MOON: Cycle = {
  angleAt: (instant) => siderealLongitudeAt('moon', instant),
  periodMs: STAR_CYCLE_MS,
};
const PHASE: Cycle = {
  angleAt: (instant) => wrapDegrees(MOON.angleAt(instant) - SUN.angleAt(instant)),
  periodMs: 29.530589 * DAY_MS,
};

/** When the angle reaches `degrees`, within half a turn of `near`: the secant method. */
function crossingNear({ angleAt, periodMs }: Cycle, degrees: number, near: number): number {
  let instant = near;
  let degreesLeft = degreesBetween(angleAt(instant), degrees);
  let step = (degreesLeft / 360) * periodMs;
  while (Math.abs(step) > SECOND_MS) {
    instant += step;
    const stillLeft = degreesBetween(angleAt(instant), degrees);
    step *= stillLeft / (degreesLeft - stillLeft);
    degreesLeft = stillLeft;
  }
  return Math.round(instant + step);
}

function occurrenceNear(cycle: Cycle, value: number, count: number, near: number): Occurrence {
  const start = crossingNear(cycle, ((value - 1) * 360) / count, near);
  return { start, end: crossingNear(cycle, (value * 360) / count, start + cycle.periodMs / count) };
}

export function nakshatraNear(nakshatra: number, instant: number): Occurrence {
  return occurrenceNear(MOON, nakshatra, NAKSHATRA_COUNT, instant);
}

/**
 * A lunar month begins at the last new moon before the Lahiri Sun enters the rasi of the same
 * number, which passes over leap months.
 */
export function thithiOfLunarMonth(thithi: number, month: TamilMonth): Occurrence {
  const ingress = crossingNear(SUN, (month.month - 1) * RASI_DEG, vakyaIngressOf(month));
  const turns = (thithi - 1) / THITHI_COUNT - PHASE.angleAt(ingress) / 360;
  return occurrenceNear(PHASE, thithi, THITHI_COUNT, ingress + turns * PHASE.periodMs);
}

export function midpointOf({ start, end }: Occurrence): number {
  return (start + end) / 2;
}

export function degreesFromFullMoon(occurrence: Occurrence): number {
  return Math.abs(PHASE.angleAt(midpointOf(occurrence)) - 180);
}
