import type { ReactElement } from 'react';

import { PoruthamScreen } from '@/components/porutham/PoruthamScreen';
import { RecordsGate } from '@/components/profiles/RecordsGate';
import { screenNames } from '@/lib/tamil/navigation';

export default function PoruthamRoute(): ReactElement {
  return (
    <RecordsGate title={screenNames.porutham}>
      <PoruthamScreen />
    </RecordsGate>
  );
}
