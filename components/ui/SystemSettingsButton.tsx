import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { commonText } from '@/lib/tamil/common';

import { Button } from './Button';
import { Text } from './Text';

type Props = { label?: string; open?: () => Promise<void>; testID?: string };

/** Phones only. Some makers leave a settings page out, and then the way there is given in words. */
export function SystemSettingsButton({
  label = commonText.openSystemSettings,
  open = () => Linking.openSettings(),
  testID,
}: Props): ReactElement {
  const [failed, setFailed] = useState(false);
  const tryToOpen = async (): Promise<void> => {
    try {
      await open();
    } catch {
      setFailed(true);
    }
  };
  return (
    <>
      <Button testID={testID} variant="confirm" label={label} onPress={tryToOpen} />
      {failed && <Text role="alert">{commonText.systemSettingsFailed}</Text>}
    </>
  );
}
