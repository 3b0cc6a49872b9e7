import type { ReactElement } from 'react';

import { DestinationCard } from '@/components/more/DestinationCard';
import { APP_DESTINATIONS, FEATURE_DESTINATIONS } from '@/components/shell/destinations';
import { Page } from '@/components/shell/Page';
import { screenNames } from '@/lib/tamil/navigation';

export default function MoreRoute(): ReactElement {
  return (
    <Page isTab title={screenNames.more}>
      <DestinationCard destinations={FEATURE_DESTINATIONS} />
      <DestinationCard destinations={APP_DESTINATIONS} />
    </Page>
  );
}
