import type { ReactElement } from 'react';

import { ProfileListScreen } from '@/components/profiles/ProfileListScreen';
import { RecordsGate } from '@/components/profiles/RecordsGate';
import { screenNames } from '@/lib/tamil/navigation';

export default function ProfilesRoute(): ReactElement {
  return (
    <RecordsGate isTab title={screenNames.profiles}>
      <ProfileListScreen />
    </RecordsGate>
  );
}
