import { rasiOfLongitude, siderealLongitudeAt, sunTimesOn, type Site } from '../lib/almanac';

const SUPPORTING_GRAHAS = ['sun', 'mars', 'mercury', 'jupiter', 'venus', 'saturn'] as const;
// Traditions disagree on Rahu and Ketu, so the palan leaves them out.
const TRANSIT_GRAHAS = ['moon', ...SUPPORTING_GRAHAS] as const;

type SupportingGraha = (typeof SUPPORTING_GRAHAS)[number];
type TransitGraha = (typeof TRANSIT_GRAHAS)[number];
type Standing = 'good' | 'mixed' | 'care';

/** The rasi, 1 to 12, that each graha is in. */
export type Transits = Record<TransitGraha, number>;

export type TransitReading = {
  moonHouse: number;
  tone: Standing | 'chandrashtamam';
  /** The other grahas that are in a good house and unblocked. */
  supporters: SupportingGraha[];
};

const CHENNAI: Site = { lat: 13.0827, lng: 80.2707, tzId: 'Asia/Kolkata' };
const CHANDRASHTAMAM_HOUSE = 8;

/** Each graha's good houses, and for each the house from which another graha blocks it (vedha). */
const BLOCKING_HOUSES: Record<TransitGraha, Partial<Record<number, number>>> = {
  sun: { 3: 9, 6: 12, 10: 4, 11: 5 },
  moon: { 1: 5, 3: 9, 6: 12, 7: 2, 10: 4, 11: 8 },
  mars: { 3: 12, 6: 9, 11: 5 },
  mercury: { 2: 5, 4: 3, 6: 9, 8: 1, 10: 8, 11: 12 },
  jupiter: { 2: 12, 5: 4, 7: 3, 9: 10, 11: 8 },
  venus: { 1: 8, 2: 7, 3: 1, 4: 10, 5: 9, 8: 5, 9: 11, 11: 3, 12: 6 },
  saturn: { 3: 12, 6: 9, 11: 5 },
};

const NEVER_BLOCKED_BY: Partial<Record<TransitGraha, TransitGraha>> = {
  sun: 'saturn',
  saturn: 'sun',
  moon: 'mercury',
  mercury: 'moon',
};

/** At Chennai's sunrise: the feed's address names no place, so one file serves the world. */
export function transitsOn(date: string): Transits {
  const { sunrise } = sunTimesOn(date, CHENNAI);
  if (sunrise === null) throw new Error(`No sunrise in Chennai on ${date}`);
  return Object.fromEntries(
    TRANSIT_GRAHAS.map((graha) => [graha, rasiOfLongitude(siderealLongitudeAt(graha, sunrise))]),
  ) as Transits;
}

export function readTransits(transits: Transits, janmaRasi: number): TransitReading {
  const houseOf = (graha: TransitGraha): number => ((transits[graha] - janmaRasi + 12) % 12) + 1;

  function standingOf(graha: TransitGraha): Standing {
    const blockingHouse = BLOCKING_HOUSES[graha][houseOf(graha)];
    if (blockingHouse === undefined) return 'care';
    const blocked = TRANSIT_GRAHAS.some(
      (other) => other !== NEVER_BLOCKED_BY[graha] && houseOf(other) === blockingHouse,
    );
    return blocked ? 'mixed' : 'good';
  }

  const moonHouse = houseOf('moon');
  return {
    moonHouse,
    tone: moonHouse === CHANDRASHTAMAM_HOUSE ? 'chandrashtamam' : standingOf('moon'),
    supporters: SUPPORTING_GRAHAS.filter((graha) => standingOf(graha) === 'good'),
  };
}
