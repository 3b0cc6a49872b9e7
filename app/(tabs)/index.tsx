import type { ReactElement } from 'react';

import { HomePalan } from '@/components/home/HomePalan';
import { Page } from '@/components/shell/Page';

export default function HomeRoute(): ReactElement {
  return (
    <Page isTab>
      <HomePalan />
    </Page>
  );
}
