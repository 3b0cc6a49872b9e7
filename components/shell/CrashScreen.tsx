import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyBox } from '@/components/ui/EmptyBox';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { commonText } from '@/lib/tamil/common';

/** Stands outside the store, which may be what failed. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <ThemeScope className="flex-1 justify-center bg-page p-4">
      <EmptyBox
        icon="alert-circle-outline"
        title={commonText.crashTitle}
        detail={commonText.crashBody}
      >
        <Button label={commonText.retry} onPress={retry} />
      </EmptyBox>
    </ThemeScope>
  );
}
