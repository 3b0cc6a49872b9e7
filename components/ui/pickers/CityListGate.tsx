import { useEffect, useState, type ReactElement } from 'react';

import { commonText } from '@/lib/tamil/common';
import { placeText } from '@/lib/tamil/places';

import { Busy } from '../Busy';
import { Button } from '../Button';
import { Notice } from '../Notice';

export type CityList = typeof import('@/lib/places');

/** The list is large, so it loads when a search opens, never with the app. */
export function CityListGate({
  children,
}: {
  children: (cities: CityList) => ReactElement;
}): ReactElement {
  const [cities, setCities] = useState<CityList | 'loading' | 'failed'>('loading');
  useEffect(() => {
    if (cities === 'loading') import('@/lib/places').then(setCities, () => setCities('failed'));
  }, [cities]);

  if (cities === 'loading') return <Busy />;
  if (cities !== 'failed') return children(cities);
  return (
    <Notice kind="error" message={placeText.listFailed}>
      <Button label={commonText.retry} onPress={() => setCities('loading')} />
    </Notice>
  );
}
