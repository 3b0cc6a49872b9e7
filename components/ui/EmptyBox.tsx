import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = ViewProps & { icon: IconName; title: string; detail?: string };

/** Nothing here yet; its child is the one action that changes that. */
export function EmptyBox({ icon, title, detail, children, ...props }: Props): ReactElement {
  return (
    <View {...props} className="gap-3 rounded-xl border border-dashed border-outline bg-card p-4">
      <View className="items-center">
        <Icon name={icon} size={36} />
      </View>
      <Text size="heading" strong className="text-center">
        {title}
      </Text>
      {detail !== undefined && (
        <Text colour="quiet" className="text-center">
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}
