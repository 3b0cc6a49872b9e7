import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A ruled row of a card: a label, with its value beside it or, if there is no room, below. */
export function Fact({
  label,
  testID,
  children,
}: PropsWithChildren<{ label: string; testID?: string }>): ReactElement {
  return (
    <View
      testID={testID}
      className="-mt-px flex-row flex-wrap gap-x-3 border-t border-rule px-4 py-3"
    >
      <Text colour="quiet" className="min-w-[104px]">
        {label}
      </Text>
      <View className="min-w-[150px] flex-1 gap-2">
        {typeof children === 'string' ? <Text strong>{children}</Text> : children}
      </View>
    </View>
  );
}
