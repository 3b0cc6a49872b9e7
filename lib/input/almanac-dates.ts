import { FIRST_ALMANAC_YEAR, LAST_ALMANAC_YEAR } from '@/lib/almanac/year-range';

import type { DateRange } from './typed-date';

export const ALMANAC_DATES: DateRange = {
  first: `${FIRST_ALMANAC_YEAR}-01-01`,
  last: `${LAST_ALMANAC_YEAR}-12-31`,
};
