import { useEffect, useState } from 'react';

export type CityList = typeof import('@/lib/places');

/** The list is large, so it loads with the first screen that can search it, never with the app. */
export function useCityList(): { cities: CityList | 'loading' | 'failed'; retry: () => void } {
  const [cities, setCities] = useState<CityList | 'loading' | 'failed'>('loading');
  useEffect(() => {
    if (cities === 'loading') import('@/lib/places').then(setCities, () => setCities('failed'));
  }, [cities]);
  return { cities, retry: () => setCities('loading') };
}
