import type { ReactElement } from 'react';

import { MissingScreen } from '@/components/shell/MissingScreen';
import { goBack } from '@/components/shell/TitleBar';
import { birthFormOf } from '@/lib/family/birth-form';
import { profileText } from '@/lib/tamil/profiles';

import { BirthEditor } from './BirthEditor';
import { useRoutedProfile } from './use-routed-profile';

export function EditProfileScreen(): ReactElement {
  const profile = useRoutedProfile();
  if (!profile) return <MissingScreen />;
  return (
    <BirthEditor
      title={profileText.editTitle}
      initial={birthFormOf(profile)}
      saved={profile}
      onSaved={goBack}
    />
  );
}
