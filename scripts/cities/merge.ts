import { kmBetween } from '../../lib/places/distance';
import { soundOf, spellingOf } from '../../lib/places/keys';
import { MISFILED, MISSING_TOWNS, POPULATIONS } from './corrections';
import type { Sources } from './sources';
import { byPopulation, closestTo, grouped, inHomeland, isCalled, type Town } from './town';
import { correctedZone } from './town-zone';

const GULF = ['AE', 'SA', 'QA', 'KW', 'BH', 'OM'];
const WESTERN_EUROPE = 'GB IE FR DE CH AT NL BE LU IT ES PT NO SE DK FI'.split(' ');
const DENSE_DIASPORA = ['MY', 'SG', 'MU', 'FJ', 'RE', 'NO'];
export const DIASPORA = new Set([
  ...['US', 'CA', 'AU', 'NZ', 'ZA'],
  ...GULF,
  ...WESTERN_EUROPE,
  ...DENSE_DIASPORA,
]);

const SAME_NAME_KM = 8;
const SAME_ALIAS_KM = 3;
const SAME_SPOT_KM = 0.05;

function leastPopulation(town: Town): number {
  if (inHomeland(town)) return 0;
  if (DENSE_DIASPORA.includes(town.country)) return 5_000;
  return town.country === 'IN' || DIASPORA.has(town.country) ? 15_000 : 50_000;
}

function soundAlike(these: string[], those: string[]): boolean {
  const sounds = these.map((name) => soundOf(spellingOf(name)));
  return those.some((name) => sounds.includes(soundOf(spellingOf(name))));
}

function twinOf(town: Town, others: Town[]): Town | undefined {
  const within = (km: number, towns: Town[]): Town[] =>
    towns.filter((other) => Math.abs(other.lat - town.lat) < 0.1 && kmBetween(town, other) < km);
  const close = within(SAME_NAME_KM, others);
  return (
    close.find((other) => soundAlike(town.names, other.names)) ??
    within(SAME_SPOT_KM, close)[0] ??
    within(SAME_ALIAS_KM, close).find((other) => soundAlike(town.aliases, other.names))
  );
}

function selectDetailed(detailed: Town[]): Town[] {
  for (const [division, name, population] of POPULATIONS) {
    const town = detailed.find(
      (other) => other.division.startsWith(division) && isCalled(other, name),
    );
    if (!town) throw new Error(`No ${name} in ${division} to correct`);
    town.population = population;
  }
  for (const town of detailed) town.tzId = correctedZone(town);
  // Numbered names are a city's wards: "Paris 15 Vaugirard".
  const towns = detailed.filter((town) => !/\d/.test(town.names[0])).sort(byPopulation);
  const largestOfZone = new Set(
    [...grouped(towns, (town) => town.tzId).values()].map(([town]) => town),
  );
  return towns.filter(
    (town) => town.population >= leastPopulation(town) || largestOfZone.has(town),
  );
}

/** One country's towns, with today's names and districts, each town once. */
function mergeCountry(
  detailed: Town[],
  recent: Town[],
  divisionNames: Map<string, string>,
): Town[] {
  const unmatched = new Set(recent);
  const unchanged = new Set<Town>();
  for (const town of detailed) {
    const twin = twinOf(town, recent);
    if (twin) {
      unmatched.delete(twin);
      const { lat, lng, division } = twin;
      Object.assign(town, { lat, lng, division, names: [...twin.names, ...town.names] });
    } else unchanged.add(town);
  }

  // An Indian town that a district is named after is large, whether or not it has a population.
  const isWanted = (town: Town): boolean =>
    inHomeland(town) ||
    (town.country === 'IN' && soundAlike(town.names, [divisionNames.get(town.division) ?? '']));
  const added = [...unmatched].filter(isWanted);
  const hasDistrict = ({ division }: Town): boolean =>
    division.split('.').length === 3 && divisionNames.has(division);
  for (const town of [...detailed, ...added].filter(inHomeland)) {
    if (town.country === 'LK') {
      // Towns are too sparse here for a neighbour to tell the district: the province stays.
      const ownDistrict = [...divisionNames].find(
        ([code, name]) =>
          code.startsWith('LK.') && soundAlike([`${town.names[0]} District`], [name]),
      );
      town.division = ownDistrict?.[0] ?? town.division;
    } else if (unchanged.has(town) || !hasDistrict(town)) {
      // Tamil Nadu's districts were redrawn, so the older source's are not trusted.
      town.division = closestTo(town, recent.filter(hasDistrict)).division;
    }
  }

  for (const town of [...detailed, ...added].filter(({ country }) => /IN|LK/.test(country))) {
    town.division = MISFILED[town.names[0]] ?? town.division;
  }

  const missing = MISSING_TOWNS.filter(([division]) =>
    division.startsWith(detailed[0].country),
  ).map(([division, name, lat, lng, population]): Town => ({
    geonameId: 0,
    names: [name],
    aliases: [],
    lat,
    lng,
    population,
    division,
    country: detailed[0].country,
    tzId: '',
  }));
  const kept: Town[] = [];
  for (const town of [...detailed, ...added.filter(isWanted), ...missing]) {
    const twin = twinOf({ ...town, aliases: [] }, kept);
    if (twin) {
      twin.names.push(...town.names);
      twin.aliases.push(...town.aliases);
      twin.tamil ??= town.tamil;
      twin.population ||= town.population;
    } else kept.push({ ...town, tzId: town.tzId || closestTo(town, detailed).tzId });
  }
  return kept;
}

/** The towns to bundle, largest first. */
export function mergeSources({ detailed, recent, divisionNames }: Sources): Town[] {
  const recentByCountry = grouped(recent, (town) => town.country);
  return [...grouped(selectDetailed(detailed), (town) => town.country)]
    .flatMap(([country, towns]) =>
      mergeCountry(towns, recentByCountry.get(country) ?? [], divisionNames),
    )
    .sort(byPopulation);
}
