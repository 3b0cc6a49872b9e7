import * as v from 'valibot';

import { poruthamOf, type MoonPath, type Star } from '@/lib/almanac';

import { horoscopeOf } from './horoscope';
import type { Profile } from './profile';

export const ROLES = ['bride', 'groom'] as const;
export type Role = (typeof ROLES)[number];

/** A profile as it was when the match was worked out. */
type Partner = { name: string; star: Star; moonPath: MoonPath | null; revision: number };

export type Match = Record<Role, Partner> & {
  brideId: string;
  groomId: string;
  items: { key: string; pass: boolean }[];
  score: number;
};

export type SavedMatch = Match & { id: string; createdAt: number };

export type MatchBlock = 'incomplete' | 'same-profile' | 'same-gender' | 'swapped';

export function matchBlockOf(bride?: Profile, groom?: Profile): MatchBlock | null {
  if (!bride || !groom) return 'incomplete';
  if (bride.id === groom.id) return 'same-profile';
  if (bride.gender === groom.gender) return 'same-gender';
  // The counts run from the bride, so the other way round gives a wrong result.
  return bride.gender === 'male' ? 'swapped' : null;
}

function partnerOf(profile: Profile): Partner {
  const { star, moonPath } = horoscopeOf(profile);
  return { name: profile.name, star, moonPath, revision: profile.revision };
}

export function matchOf(brideProfile: Profile, groomProfile: Profile): Match {
  const [bride, groom] = [brideProfile, groomProfile].map(partnerOf);
  const { items, score } = poruthamOf(bride.star, groom.star);
  return {
    brideId: brideProfile.id,
    groomId: groomProfile.id,
    bride,
    groom,
    items: items.map(({ key, pass }) => ({ key, pass })),
    score,
  };
}

const oneTo = (last: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(last));

const partnerSchema = v.looseObject({
  name: v.string(),
  star: v.looseObject({ nakshatra: oneTo(27), padam: oneTo(4) }),
  moonPath: v.nullable(
    v.looseObject({ nakshatras: v.array(oneTo(27)), rasis: v.array(oneTo(12)) }),
  ),
  revision: v.number(),
});

export const savedMatchSchema: v.GenericSchema<unknown, SavedMatch> = v.looseObject({
  id: v.string(),
  brideId: v.string(),
  groomId: v.string(),
  bride: partnerSchema,
  groom: partnerSchema,
  items: v.array(v.looseObject({ key: v.string(), pass: v.boolean() })),
  score: v.number(),
  createdAt: v.number(),
});
