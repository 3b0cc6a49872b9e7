import { MakeTime, SetDeltaTFunction, type AstroTime } from 'astronomy-engine';

import { DAY_MS } from './civil-date';

const J2000_INSTANT = Date.UTC(2000, 0, 1, 12);
const YEAR_DAYS = 365.25;

// TT minus UT in seconds, a forecast after 2025. The library's own forecast runs high, which
// would move a thithi's end by up to 40 s.
const DELTA_T_FIRST_YEAR = 1900;
const DELTA_T_STEP_YEARS = 5;
const DELTA_T_SEC = [
  -2, 4.9, 11.1, 17.5, 21.6, 23.8, 24.4, 24.1, 24.4, 27.1, 28.9, 30.4, 33.1, 35.1, 40.2, 45.5, 50.5,
  54.3, 56.9, 60.8, 63.8, 64.7, 66.1, 67.6, 69.4, 69.1, 69.3, 70.5, 71.8, 73.1, 74.6, 76.1, 77.6,
];

SetDeltaTFunction((daysSinceJ2000) => {
  const year = 2000 + daysSinceJ2000 / YEAR_DAYS;
  const steps = (year - DELTA_T_FIRST_YEAR) / DELTA_T_STEP_YEARS;
  const row = Math.min(Math.max(Math.floor(steps), 0), DELTA_T_SEC.length - 2);
  return DELTA_T_SEC[row] + (DELTA_T_SEC[row + 1] - DELTA_T_SEC[row]) * (steps - row);
});

/** Every time given to astronomy-engine comes from here, so the table above always applies. */
export function astroTimeAt(instant: number): AstroTime {
  return MakeTime((instant - J2000_INSTANT) / DAY_MS);
}

/** Julian centuries of Terrestrial Time since J2000. */
export function centuriesOf(time: AstroTime): number {
  return time.tt / (100 * YEAR_DAYS);
}
