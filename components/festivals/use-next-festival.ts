import { useMemo } from 'react';

import { nextFestivalFrom, type FestivalDate } from '@/lib/almanac';
import { useAppSelector } from '@/lib/store/hooks';
import { selectPlace, selectTodayAtPlace } from '@/lib/store/place';

export function useNextFestival(): FestivalDate | null {
  const place = useAppSelector(selectPlace);
  const today = useAppSelector(selectTodayAtPlace);
  return useMemo(() => nextFestivalFrom(today, place), [today, place]);
}
