import type { ReactElement } from 'react';

import { ReminderRow } from '@/components/reminder/ReminderRow';
import { AboutCard } from '@/components/settings/AboutCard';
import { PlaceCard } from '@/components/settings/PlaceCard';
import { Page } from '@/components/shell/Page';
import { Card } from '@/components/ui/Card';
import { screenNames } from '@/lib/tamil/navigation';

export default function SettingsRoute(): ReactElement {
  return (
    <Page title={screenNames.settings}>
      <PlaceCard />
      <Card>
        <ReminderRow />
      </Card>
      <AboutCard />
    </Page>
  );
}
