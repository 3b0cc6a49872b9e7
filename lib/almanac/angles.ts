export const RASI_DEG = 30;
export const ARCSEC_DEG = 1 / 3600;

/** The same angle, from 0 up to 360. */
export function wrapDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The short way round from one angle to another, from -180 up to 180. */
export function degreesBetween(from: number, to: number): number {
  return wrapDegrees(to - from + 180) - 180;
}

/** 1 is Mesham. */
export function rasiOfLongitude(longitude: number): number {
  return Math.floor(wrapDegrees(longitude) / RASI_DEG) + 1;
}
