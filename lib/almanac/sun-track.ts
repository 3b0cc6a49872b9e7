import { DEG2RAD, e_tilt, RAD2DEG, SiderealTime, SunPosition } from 'astronomy-engine';

import { degreesBetween } from './angles';
import { trueAyanamsaOf } from './ayanamsa';
import { DAY_MS } from './civil-date';
import { fitAngleCurve, fitCurve, type Curve } from './curves';
import { astroTimeAt } from './time-scales';

/** The Sun over three days. Angles are in degrees, and run on past 360. */
export type SunTrack = {
  siderealLongitude: Curve;
  declination: Curve;
  greenwichHourAngle: Curve;
  distanceAu: Curve;
};

type SunSample = {
  longitude: number;
  declination: number;
  equationOfTime: number;
  distanceAu: number;
};

const STEP_MS = 1.5 * DAY_MS;

function meanHourAngleAt(instant: number): number {
  return (instant / DAY_MS) * 360 - 180;
}

function sampleAt(instant: number): SunSample {
  const time = astroTimeAt(instant);
  const { elon, vec } = SunPosition(time);
  const tilt = e_tilt(time).tobl * DEG2RAD;
  const y = vec.y * Math.cos(tilt) - vec.z * Math.sin(tilt);
  const z = vec.y * Math.sin(tilt) + vec.z * Math.cos(tilt);
  const distanceAu = vec.Length();
  const hourAngle = SiderealTime(time) * 15 - Math.atan2(y, vec.x) * RAD2DEG;
  return {
    longitude: elon - trueAyanamsaOf(time),
    declination: Math.asin(z / distanceAu) * RAD2DEG,
    equationOfTime: degreesBetween(meanHourAngleAt(instant), hourAngle),
    distanceAu,
  };
}

/**
 * Parabolas through three samples of the full series, which is what costs time on a phone. From
 * a local midnight, one track serves that day's sunrise and sunset, the next sunrise, and the
 * Sun's part in every thithi and yogam between them.
 */
export function trackSunFrom(start: number): SunTrack {
  const samples = [0, 1, 2].map((step) => sampleAt(start + step * STEP_MS));
  const column = (key: keyof SunSample): number[] => samples.map((sample) => sample[key]);
  const equationOfTime = fitCurve(start, STEP_MS, column('equationOfTime'));
  return {
    siderealLongitude: fitAngleCurve(start, STEP_MS, column('longitude')),
    declination: fitCurve(start, STEP_MS, column('declination')),
    greenwichHourAngle: (instant) => meanHourAngleAt(instant) + equationOfTime(instant),
    distanceAu: fitCurve(start, STEP_MS, column('distanceAu')),
  };
}
