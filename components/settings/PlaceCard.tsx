import type { ReactElement } from 'react';

import { MyPlacePicker } from '@/components/panchangam/MyPlacePicker';
import { Card, CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { settingsText } from '@/lib/tamil/settings';

export function PlaceCard(): ReactElement {
  return (
    <Card heading={settingsText.placeHeading}>
      <CardBody>
        <MyPlacePicker />
        <Text colour="quiet">{settingsText.placeDetail}</Text>
      </CardBody>
    </Card>
  );
}
