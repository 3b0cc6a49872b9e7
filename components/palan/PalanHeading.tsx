import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { selectToday } from '@/lib/store/clock';
import { useAppSelector } from '@/lib/store/hooks';
import { dateWithWeekday } from '@/lib/tamil/dates';

export function PalanHeading(): ReactElement {
  return (
    <Text strong colour="quiet">
      {dateWithWeekday(useAppSelector(selectToday))}
    </Text>
  );
}
