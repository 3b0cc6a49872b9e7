import { kmBetween, type Point } from '../../lib/places/distance';
import { spellingOf } from '../../lib/places/keys';

export type Town = Point & {
  /** 0 where the source has none. */
  geonameId: number;
  /** Its Latin names, the one to show first. */
  names: string[];
  /** Further names that search takes, in either script. */
  aliases: string[];
  tamil?: string;
  country: string;
  /** GeoNames codes from the country down: 'IN.25.614'. */
  division: string;
  /** 0 where the source has none. */
  population: number;
  tzId: string;
  /** A neighbour that tells it from a namesake in the same division. */
  near?: string;
};

export const TAMIL_LETTER = /[\u0b80-\u0bff]/;

export function inTamilNaduOrPuducherry({ division }: Town): boolean {
  return /^IN\.2[25]\b/.test(division);
}

/** Where every town is taken, and shown with its district. */
export function inHomeland(town: Town): boolean {
  return town.country === 'LK' || inTamilNaduOrPuducherry(town);
}

export function shownName(town: Town): string {
  return town.tamil ?? town.names[0];
}

export function isCalled(town: Town, name: string): boolean {
  return town.names.map(spellingOf).includes(spellingOf(name));
}

export function byPopulation(a: Town, b: Town): number {
  return b.population - a.population;
}

export function closestTo(point: Point, towns: Town[]): Town {
  return towns.reduce((a, b) => (kmBetween(point, b) < kmBetween(point, a) ? b : a));
}

export function grouped(towns: Town[], keyOf: (town: Town) => string): Map<string, Town[]> {
  const groups = new Map<string, Town[]>();
  for (const town of towns) {
    const key = keyOf(town);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)?.push(town);
  }
  return groups;
}
