import type { ReactElement } from 'react';

import { commonText } from '@/lib/tamil/common';
import { placeText } from '@/lib/tamil/places';

import { Busy } from '../Busy';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { useLazyModule } from '../use-lazy-module';

export type CityList = typeof import('@/lib/places');

const loadCities = (): Promise<CityList> => import('@/lib/places');

/** The list is large, so it loads when a search opens, never with the app. */
export function CityListGate({
  children,
}: {
  children: (cities: CityList) => ReactElement;
}): ReactElement {
  const { loaded: cities, retry } = useLazyModule(loadCities);

  if (cities === 'loading') return <Busy />;
  if (cities !== 'failed') return children(cities);
  return (
    <Notice kind="error" message={placeText.listFailed}>
      <Button label={commonText.retry} onPress={retry} />
    </Notice>
  );
}
