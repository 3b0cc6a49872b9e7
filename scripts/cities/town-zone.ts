import { readFileSync } from 'node:fs';

import { canonicalZone } from '../../lib/almanac/zones';
import type { Town } from './town';

/** Zones that IANA made after the source was cut, by division. */
const NEWER_ZONES: Record<string, string | undefined> = { 'CL.02': 'America/Coyhaique' };
// IANA itself puts north Vietnam in Asia/Bangkok.
const SHARES_A_ZONE = 'VN';

const COUNTRY_ZONES = [
  ...readFileSync('/usr/share/zoneinfo/zone.tab', 'utf8').matchAll(/^([A-Z]{2})\t\S+\t(\S+)/gm),
];

/** GeoNames uses retired zone names, and gives a few border towns their neighbour's zone. */
export function correctedZone({ country, division, tzId }: Town): string {
  const zones = COUNTRY_ZONES.filter(([, code]) => code === country).map(([, , zone]) => zone);
  if (zones.length === 1 && country !== SHARES_A_ZONE) return zones[0];
  return NEWER_ZONES[division.slice(0, 5)] ?? (zones.includes(tzId) ? tzId : canonicalZone(tzId));
}
