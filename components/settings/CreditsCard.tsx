import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { settingsText } from '@/lib/tamil/settings';

export function CreditsCard(): ReactElement {
  return (
    <Card testID="credits" heading={settingsText.creditsHeading}>
      <CardBody>
        {settingsText.credits.map(({ use, source }) => (
          <View key={use} accessible>
            <Text>{use}</Text>
            <Text size="caption" colour="quiet">
              {source}
            </Text>
          </View>
        ))}
      </CardBody>
    </Card>
  );
}
