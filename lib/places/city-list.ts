import list from './cities.generated.json';
import type { Point } from './distance';
import { degreesOfSteps, figureAt, placeIdOf } from './packing';
import type { Place } from './place';

// A city is a row number, and the best-known come first. A division is a country, state or district.

const NAMES = list.cities.names.split('|');
const REGIONS = list.divisions.regions.split('|');
const COUNTRIES = list.divisions.countries.split('|');

export const CITY_COUNT = NAMES.length;

export function pointOf(row: number): Point {
  return {
    lat: degreesOfSteps(figureAt(list.cities.figures, row, 'lat')),
    lng: degreesOfSteps(figureAt(list.cities.figures, row, 'lng')),
  };
}

export function zoneOf(row: number): string {
  return list.zones[figureAt(list.cities.figures, row, 'zone')];
}

export function liesIn(row: number, divisions: Set<number>): boolean {
  let division = figureAt(list.cities.figures, row, 'division');
  while (division >= 0 && !divisions.has(division)) division = list.divisions.parents[division];
  return division >= 0;
}

export function placeAt(row: number): Place {
  const { lat, lng } = pointOf(row);
  const division = figureAt(list.cities.figures, row, 'division');
  return {
    id: placeIdOf(figureAt(list.cities.figures, row, 'geonameId'), lat, lng),
    nameTa: NAMES[row],
    lat,
    lng,
    tzId: zoneOf(row),
    country: COUNTRIES[division],
    region: REGIONS[division],
  };
}
