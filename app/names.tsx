import type { ReactElement } from 'react';

import { NamesScreen } from '@/components/names/NamesScreen';
import { RecordsGate } from '@/components/profiles/RecordsGate';
import { screenNames } from '@/lib/tamil/navigation';

export default function NamesRoute(): ReactElement {
  return (
    <RecordsGate title={screenNames.names}>
      <NamesScreen />
    </RecordsGate>
  );
}
