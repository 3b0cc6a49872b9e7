import { wrapDegrees } from './angles';

export type Star = { nakshatra: number; padam: number };

const PADAMS_IN_CIRCLE = 108;

export function starOfLongitude(longitude: number): Star {
  const padams = Math.floor((wrapDegrees(longitude) * PADAMS_IN_CIRCLE) / 360);
  return { nakshatra: Math.floor(padams / 4) + 1, padam: (padams % 4) + 1 };
}

/** A rasi is nine padams. */
export function rasiOfStar({ nakshatra, padam }: Star): number {
  return Math.floor(((nakshatra - 1) * 4 + padam - 1) / 9) + 1;
}
