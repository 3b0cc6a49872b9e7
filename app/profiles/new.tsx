import type { ReactElement } from 'react';

import { NewProfileScreen } from '@/components/profiles/NewProfileScreen';
import { RecordsGate } from '@/components/profiles/RecordsGate';
import { screenNames } from '@/lib/tamil/navigation';

export default function NewProfileRoute(): ReactElement {
  return (
    <RecordsGate title={screenNames.profiles}>
      <NewProfileScreen />
    </RecordsGate>
  );
}
