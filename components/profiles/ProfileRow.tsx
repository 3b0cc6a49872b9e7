import type { PropsWithChildren, ReactElement } from 'react';

import { ActionRow } from '@/components/ui/ActionRow';
import { Card } from '@/components/ui/Card';
import type { Profile } from '@/lib/family/profile';
import { profileText } from '@/lib/tamil/profiles';

type Props = PropsWithChildren<{ profile: Profile; onPress: () => void }>;

export function ProfileRow({ profile, onPress, children }: Props): ReactElement {
  const { name, gender, birthLocal, timeKnown, place } = profile;
  return (
    <Card>
      <ActionRow
        testID="profile-row"
        icon={gender === 'female' ? 'woman-outline' : 'man-outline'}
        label={name}
        detail={`${profileText.birth(birthLocal, timeKnown)}\n${profileText.genders[gender]} · ${place.nameTa}`}
        onPress={onPress}
      />
      {children}
    </Card>
  );
}
