import type { ReactElement } from 'react';

import { EditProfileScreen } from '@/components/profiles/EditProfileScreen';
import { RecordsGate } from '@/components/profiles/RecordsGate';
import { screenNames } from '@/lib/tamil/navigation';

export default function EditProfileRoute(): ReactElement {
  return (
    <RecordsGate title={screenNames.profiles}>
      <EditProfileScreen />
    </RecordsGate>
  );
}
