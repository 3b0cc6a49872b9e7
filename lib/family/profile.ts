import * as v from 'valibot';

import { ALMANAC_DATES } from '@/lib/input/almanac-dates';
import { parseTypedDate, typedDateOf } from '@/lib/input/typed-date';
import { placeSchema, type Place } from '@/lib/places/place';

const GENDERS = ['female', 'male'] as const;

export type Birth = {
  /** 'YYYY-MM-DDTHH:mm' on the birthplace's clock; noon when the time is unknown. */
  birthLocal: string;
  timeKnown: boolean;
  /** A copy, so that a new city list cannot change or orphan it. */
  place: Place;
  /** Stored, so that a new zone table cannot change a saved chart. */
  utcOffsetMin: number;
};

export type ProfileDetails = Birth & { name: string; gender: (typeof GENDERS)[number] };

export type Profile = ProfileDetails & {
  id: string;
  createdAt: number;
  /** Counts edits, so that a saved porutham can tell that it is out of date. */
  revision: number;
};

export const profileSchema: v.GenericSchema<unknown, Profile> = v.looseObject({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  gender: v.picklist(GENDERS),
  birthLocal: v.pipe(
    v.string(),
    v.regex(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d$/),
    v.check((wall) => !parseTypedDate(typedDateOf(wall.slice(0, 10)), ALMANAC_DATES).error),
  ),
  timeKnown: v.boolean(),
  place: placeSchema,
  utcOffsetMin: v.pipe(v.number(), v.minValue(-16 * 60), v.maxValue(16 * 60)),
  createdAt: v.number(),
  revision: v.number(),
});
