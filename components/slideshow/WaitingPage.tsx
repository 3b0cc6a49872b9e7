import type { ReactElement } from 'react';

import { Page } from '@/components/shell/Page';
import { Busy } from '@/components/ui/Busy';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { commonText } from '@/lib/tamil/common';
import { screenNames } from '@/lib/tamil/navigation';

type Props = { failure: string | null; onRetry: () => void };

export function WaitingPage({ failure, onRetry }: Props): ReactElement {
  return (
    <Page title={screenNames.slideshow}>
      {failure === null ? (
        <Busy />
      ) : (
        <Notice kind="error" message={failure}>
          <Button label={commonText.retry} onPress={onRetry} />
        </Notice>
      )}
    </Page>
  );
}
