import type { ReactElement } from 'react';

import { HoroscopeScreen } from '@/components/chart/HoroscopeScreen';
import { RecordsGate } from '@/components/profiles/RecordsGate';
import { screenNames } from '@/lib/tamil/navigation';

export default function HoroscopeRoute(): ReactElement {
  return (
    <RecordsGate title={screenNames.profiles}>
      <HoroscopeScreen />
    </RecordsGate>
  );
}
