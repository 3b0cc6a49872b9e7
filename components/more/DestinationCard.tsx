import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Destination } from '@/components/shell/destinations';
import { ActionRow } from '@/components/ui/ActionRow';
import { Card } from '@/components/ui/Card';

export function DestinationCard({ destinations }: { destinations: Destination[] }): ReactElement {
  return (
    <Card>
      {destinations.map(({ href, label, icon }) => (
        <ActionRow key={href} icon={icon} label={label} onPress={() => router.navigate(href)} />
      ))}
    </Card>
  );
}
