import { useCallback, useState, type ReactElement } from 'react';

import { whereabouts, type Place } from '@/lib/places/place';
import { commonText } from '@/lib/tamil/common';
import { placeText } from '@/lib/tamil/places';

import { Busy } from '../Busy';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { PickerButton } from '../PickerButton';
import { Sheet } from '../Sheet';
import { PlaceSearch } from './PlaceSearch';
import { useCityList } from './use-city-list';

type Props = {
  label: string;
  place: Place | null;
  onPick: (place: Place) => void;
  offersLocation?: boolean;
};

export function PlacePicker({ label, place, onPick, offersLocation = false }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { cities, retry } = useCityList();
  const pick = useCallback(
    (picked: Place) => {
      setIsOpen(false);
      onPick(picked);
    },
    [onPick],
  );

  return (
    <>
      <PickerButton
        testID="place-picker"
        icon="location-outline"
        label={label}
        value={place?.nameTa ?? placeText.search}
        detail={place ? whereabouts(place) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet tall title={label} onClose={() => setIsOpen(false)}>
          {cities === 'loading' && <Busy />}
          {cities === 'failed' && (
            <Notice kind="error" message={placeText.listFailed}>
              <Button label={commonText.retry} onPress={retry} />
            </Notice>
          )}
          {typeof cities === 'object' && (
            <PlaceSearch cities={cities} offersLocation={offersLocation} onPick={pick} />
          )}
        </Sheet>
      )}
    </>
  );
}
