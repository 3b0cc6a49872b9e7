import type { ReactElement } from 'react';

import { Card, CardBody } from '@/components/ui/Card';
import { SystemSettingsButton } from '@/components/ui/SystemSettingsButton';
import { Text } from '@/components/ui/Text';
import { openExactAlarmSettings } from '@/lib/reminder/system-pages';
import { reminderText } from '@/lib/tamil/reminder';

/** The library cannot read whether exact alarms are allowed, so this offers the page and claims no state. */
export function OnTimeCard(): ReactElement {
  return (
    <Card heading={reminderText.onTime}>
      <CardBody>
        <Text>{reminderText.onTimeDetail}</Text>
        <SystemSettingsButton
          testID="reminder-on-time"
          label={reminderText.allowAlarms}
          open={openExactAlarmSettings}
        />
        <Text size="caption" colour="quiet">
          {reminderText.batteryHint}
        </Text>
      </CardBody>
    </Card>
  );
}
