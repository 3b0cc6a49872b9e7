import { useState, type ReactElement } from 'react';

import { openTab } from '@/components/shell/open-tab';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useGuardedTask } from '@/components/ui/use-guarded-task';
import type { Profile } from '@/lib/family/profile';
import { removeProfile } from '@/lib/family/records';
import { useAppDispatch } from '@/lib/store/hooks';
import { commonText } from '@/lib/tamil/common';
import { profileText } from '@/lib/tamil/profiles';

export function DeleteProfileButton({ profile }: { profile: Profile }): ReactElement {
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const { status, run } = useGuardedTask();

  const remove = async (): Promise<void> => {
    setIsAsking(false);
    await dispatch(removeProfile(profile.id));
    openTab('/profiles');
  };

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={commonText.delete}
        onPress={() => setIsAsking(true)}
      />
      {status === 'failed' && <Notice kind="error" message={profileText.deleteFailed} />}
      {isAsking && (
        <ConfirmSheet
          title={profileText.deleteTitle}
          message={profileText.deleteWarning(profile.name)}
          confirmLabel={commonText.delete}
          onConfirm={() => run(remove)}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
