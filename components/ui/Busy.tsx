import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { commonText } from '@/lib/tamil/common';

import { Text } from './Text';
import { usePalette } from './ThemeScope';

export function Busy({ label = commonText.loading }: { label?: string }): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-3 p-3">
      <ActivityIndicator accessibilityLabel={label} color={usePalette().accent} />
      <Text colour="quiet" className="shrink">
        {label}
      </Text>
    </View>
  );
}
