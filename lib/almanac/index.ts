// This loads astronomy-engine. Code that needs only dates or zones imports those files directly.
export { rasiOfLongitude } from './angles';
export {
  ayanamsaAt,
  grahaPlacementsAt,
  siderealLongitudeAt,
  type Graha,
  type GrahaPlacement,
} from './grahas';
export { sunTimesOn, type Site, type SunTimes } from './sun-times';
export { resolveWallTime, type WallTimeResolution } from './zones';
