import type { ReactElement } from 'react';

import { Card, CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { settingsText } from '@/lib/tamil/settings';

export function AboutCard(): ReactElement {
  return (
    <Card heading={settingsText.aboutHeading}>
      <CardBody>
        <Text strong>{settingsText.promise}</Text>
        {settingsText.about.map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </CardBody>
    </Card>
  );
}
