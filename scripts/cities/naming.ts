import { kmBetween } from '../../lib/places/distance';
import { spellingOf } from '../../lib/places/keys';
import { TAMIL_NADU_TOWNS } from '../../lib/tamil/place-names-tamil-nadu';
import { WORLD_TOWNS } from '../../lib/tamil/place-names-world';
import { DIASPORA } from './merge';
import {
  closestTo,
  grouped,
  inHomeland,
  inTamilNaduOrPuducherry,
  isCalled,
  shownName,
  type Town,
} from './town';

const NORTH_AND_EAST_SRI_LANKA = /^LK\.3[78]/;
const SAME_TOWN_KM = 8;

export function readNameEntries(text: string): Map<string, string[]> {
  const entries = text.split(/[;\n]/).map((entry) => entry.trim().normalize('NFC').split(': '));
  return new Map(entries.filter(([key]) => key).map(([key, names]) => [key, names.split(', ')]));
}

/** GeoNames lists Gudalur as another name for Cuddalore, which would then outrank Gudalur. */
export function dropBorrowedAliases(towns: Town[]): void {
  const homeland = towns.filter(inHomeland);
  const ownNames = new Set(homeland.flatMap((town) => town.names.map(spellingOf)));
  for (const town of homeland) {
    town.aliases = town.aliases.filter((alias) => !ownNames.has(spellingOf(alias)));
  }
}

/** An entry names the largest town so called, and its sizeable namesakes in Tamil Nadu. */
export function addTamilNames(towns: Town[]): void {
  const byCountry = grouped(towns, (town) => town.country);
  const lists: [Town[], string][] = [
    [towns.filter(inTamilNaduOrPuducherry), TAMIL_NADU_TOWNS],
    ...Object.entries(WORLD_TOWNS).map(([country, text]): [Town[], string] => [
      byCountry.get(country) ?? [],
      text,
    ]),
  ];
  const unknown: string[] = [];
  for (const [scope, text] of lists) {
    for (const [name, [tamil, ...aliases]] of readNameEntries(text)) {
      const [town, ...namesakes] = scope.filter((other) => isCalled(other, name));
      if (town) Object.assign(town, { tamil, aliases: [...town.aliases, ...aliases] });
      else unknown.push(name);
      for (const other of namesakes) {
        if (inHomeland(other) && other.population > 0) other.tamil ??= tamil;
      }
    }
  }
  if (unknown.length > 0) throw new Error(`No town is called ${unknown.join(', ')}`);
}

/** Drops a town that is listed twice, and gives other namesakes in one division a neighbour. */
export function separateNamesakes(towns: Town[]): Town[] {
  const repeats = new Set<Town>();
  const label = (town: Town): string => `${town.division} ${spellingOf(shownName(town))}`;
  for (const namesakes of grouped(towns, label).values()) {
    namesakes.forEach((town, index) => {
      const larger = namesakes.slice(0, index);
      if (larger.some((other) => kmBetween(town, other) < SAME_TOWN_KM)) repeats.add(town);
      else if (index > 0) {
        const taken = larger.map((other) => other.near);
        const landmarks = towns.filter(
          (other) =>
            other.country === town.country &&
            other.population > 0 &&
            !namesakes.includes(other) &&
            !taken.includes(shownName(other)),
        );
        town.near = shownName(closestTo(town, landmarks));
      }
    });
  }
  return towns.filter((town) => !repeats.has(town));
}

/** Every name a town answers to, shortened as people shorten it. */
export function searchNamesOf(town: Town): string[] {
  const shortened = town.names.flatMap((name) => [
    name.replace(/^(The|Al|Ar|As|Az|Ad) | (City|Town)$| \(.*| am .*| upon .*/gi, ''),
    name.replace(/^Saint\b/, 'St'),
    name.replace(/^St\b/, 'Saint'),
    ...(inHomeland(town) ? [name.replace(/^.*[ -](?=\S{6,}$)/, '')] : []),
  ]);
  return [shownName(town), ...town.names, ...town.aliases, ...shortened];
}

/** The towns whose names must be in Tamil, given all towns largest first. */
export function townsNeedingTamil(towns: Town[]): Town[] {
  const byCountry = grouped(towns, (town) => town.country);
  return towns.filter((town) => {
    if (inTamilNaduOrPuducherry(town)) return town.population >= 30_000;
    if (town.country === 'IN') return town.population >= 1_000_000;
    if (town.country === 'LK') return NORTH_AND_EAST_SRI_LANKA.test(town.division);
    return DIASPORA.has(town.country) && byCountry.get(town.country)?.slice(0, 5).includes(town);
  });
}
