import type { ReactElement } from 'react';

import { SavedMatchScreen } from '@/components/porutham/SavedMatchScreen';
import { RecordsGate } from '@/components/profiles/RecordsGate';
import { screenNames } from '@/lib/tamil/navigation';

export default function SavedMatchRoute(): ReactElement {
  return (
    <RecordsGate title={screenNames.porutham}>
      <SavedMatchScreen />
    </RecordsGate>
  );
}
