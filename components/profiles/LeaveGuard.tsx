import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { birthFormText } from '@/lib/tamil/profiles';

/** Asks before the screen is left with something typed and not saved. */
export function LeaveGuard({ hasUnsaved }: { hasUnsaved: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsaved, ({ data }) => setHeldBack(data.action));

  if (heldBack === null) return null;
  return (
    <ConfirmSheet
      title={birthFormText.leaveTitle}
      message={birthFormText.leaveWarning}
      confirmLabel={birthFormText.leave}
      onCancel={() => setHeldBack(null)}
      onConfirm={() => {
        setHeldBack(null);
        navigation.dispatch(heldBack);
      }}
    />
  );
}
