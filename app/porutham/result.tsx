import type { ReactElement } from 'react';

import { NewMatchScreen } from '@/components/porutham/NewMatchScreen';
import { RecordsGate } from '@/components/profiles/RecordsGate';
import { screenNames } from '@/lib/tamil/navigation';

export default function NewMatchRoute(): ReactElement {
  return (
    <RecordsGate title={screenNames.porutham}>
      <NewMatchScreen />
    </RecordsGate>
  );
}
