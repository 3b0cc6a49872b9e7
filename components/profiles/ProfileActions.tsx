import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { Profile } from '@/lib/family/profile';
import { commonText } from '@/lib/tamil/common';
import { profileText } from '@/lib/tamil/profiles';

type Props = { profile: Profile; onDelete: () => void };

/** The ruled footer of a profile's card in the list. */
export function ProfileActions({ profile: { id, name }, onDelete }: Props): ReactElement {
  const actions = [
    { label: profileText.edit, onPress: () => router.navigate(`/profiles/${id}/edit`) },
    { label: commonText.delete, onPress: onDelete },
  ];
  return (
    <View className="flex-row flex-wrap border-t border-rule">
      {actions.map(({ label, onPress }) => (
        <Button
          key={label}
          variant="plain"
          className="grow"
          label={label}
          accessibilityLabel={`${label}: ${name}`}
          onPress={onPress}
        />
      ))}
    </View>
  );
}
