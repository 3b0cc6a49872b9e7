import { chartAt, moonPathBetween, type Chart, type MoonPath, type Star } from '@/lib/almanac';
import { shiftDate } from '@/lib/almanac/civil-date';
import { instantAtOffset, instantOfWallTime } from '@/lib/almanac/zones';

import type { Birth } from './profile';

export type Horoscope = {
  planets: Chart['planets'];
  star: Star;
  /** Null when the birth time is unknown. */
  lagnaRasi: number | null;
  /** Only when the birth time is unknown: where the Moon was over that whole day. */
  moonPath: MoonPath | null;
};

function moonPathOnDayOf({ birthLocal, place }: Birth): MoonPath {
  const midnightAfter = (days: number): number =>
    instantOfWallTime(`${shiftDate(birthLocal.slice(0, 10), days)}T00:00`, place.tzId);
  return moonPathBetween(midnightAfter(0), midnightAfter(1));
}

export function horoscopeOf(birth: Birth): Horoscope {
  const chart = chartAt(instantAtOffset(birth.birthLocal, birth.utcOffsetMin * 60), birth.place);
  return {
    planets: chart.planets,
    star: { nakshatra: chart.moonNakshatra, padam: chart.padam },
    lagnaRasi: birth.timeKnown ? chart.lagnaRasi : null,
    moonPath: birth.timeKnown ? null : moonPathOnDayOf(birth),
  };
}
