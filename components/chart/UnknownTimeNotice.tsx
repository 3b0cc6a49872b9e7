import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { MoonPath } from '@/lib/almanac';
import { unknownTimeInTamil } from '@/lib/tamil/chart';

type Props = { name: string; moonPath: MoonPath | null };

/** A warning when the nakshatra or rasi itself is in doubt; otherwise only a note. */
export function UnknownTimeNotice({ name, moonPath }: Props): ReactElement | null {
  if (moonPath === null) return null;
  const isInDoubt = moonPath.nakshatras.length > 1 || moonPath.rasis.length > 1;
  return (
    <Notice
      testID="unknown-time"
      kind={isInDoubt ? 'warning' : 'info'}
      message={unknownTimeInTamil(name, moonPath)}
    />
  );
}
