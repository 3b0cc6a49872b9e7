import countries from '../../lib/tamil/countries.generated.json';
import { COUNTRY_NAMES } from '../../lib/tamil/place-names-countries';
import {
  districtInTamil,
  nearTownInTamil,
  REGION_NAMES,
} from '../../lib/tamil/place-names-regions';
import { readNameEntries } from './naming';
import { inHomeland, type Town } from './town';

export type Division = {
  country: string;
  /** What a place in it shows. */
  region: string;
  names: string[];
  /** -1 for a country. */
  parent: number;
};

const TAMIL_COUNTRIES: Record<string, string> = countries;
const TAMIL_REGIONS = readNameEntries(REGION_NAMES);
const ENGLISH = new Intl.DisplayNames('en', { type: 'region' });

/** The division to show: a district in the homeland, otherwise a state, otherwise none. */
export function shownDivision(town: Town, divisionNames: Map<string, string>): string {
  const code = inHomeland(town) ? town.division : town.division.split('.', 2).join('.');
  return divisionNames.has(code) ? code : town.country;
}

function describe(code: string, latin = ''): Pick<Division, 'region' | 'names'> {
  const [country, state, district] = code.split('.');
  if (!state) {
    const others = COUNTRY_NAMES[country]?.split(', ') ?? [];
    return {
      region: '',
      names: [country, TAMIL_COUNTRIES[country], ENGLISH.of(country) ?? '', ...others],
    };
  }
  const tamil = TAMIL_REGIONS.get(code) ?? [];
  const postalCode = country === 'US' ? [state] : [];
  const region = district ? districtInTamil(tamil[0]) : (tamil[0] ?? latin);
  return { region, names: [latin, ...tamil, ...postalCode] };
}

/** The tree of the divisions in use, and each town's row in it. */
export function listDivisions(
  towns: Town[],
  divisionNames: Map<string, string>,
): { divisions: Division[]; rowOfTown: number[] } {
  const divisions: Division[] = [];
  const rows = new Map<string, number>();

  function rowOf(code: string): number {
    const parentCode = code.split('.').slice(0, -1).join('.');
    const parent = parentCode ? rowOf(parentCode) : -1;
    const row =
      rows.get(code) ??
      divisions.push({
        country: code.slice(0, 2),
        parent,
        ...describe(code, divisionNames.get(code)),
      }) - 1;
    rows.set(code, row);
    return row;
  }

  const rowOfTown = towns.map(({ division, near, country }) => {
    const parent = rowOf(division);
    if (!near) return parent;
    const region = [nearTownInTamil(near), divisions[parent].region].filter(Boolean).join(', ');
    return divisions.push({ country, parent, region, names: [near] }) - 1;
  });
  return { divisions, rowOfTown };
}
