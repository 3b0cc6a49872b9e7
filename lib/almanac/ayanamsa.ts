import { e_tilt, type AstroTime } from 'astronomy-engine';

import { ARCSEC_DEG } from './angles';
import { centuriesOf } from './time-scales';

const LAHIRI_AT_J2000_DEG = 23 + 51 / 60 + 25.53 * ARCSEC_DEG;

/** Lahiri, in degrees, for longitudes counted from the mean equinox of date. */
export function meanAyanamsaOf(time: AstroTime): number {
  const centuries = centuriesOf(time);
  return LAHIRI_AT_J2000_DEG + (5028.796195 + 1.1054348 * centuries) * centuries * ARCSEC_DEG;
}

/** Lahiri with nutation, for true longitudes. Mixing mean and true costs up to 19″. */
export function trueAyanamsaOf(time: AstroTime): number {
  return meanAyanamsaOf(time) + e_tilt(time).dpsi * ARCSEC_DEG;
}
