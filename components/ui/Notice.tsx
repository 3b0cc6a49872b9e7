import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ColourName } from '@/lib/theme/palette';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const KINDS = {
  info: { box: 'border-rule bg-inset', icon: 'information-circle-outline', colour: 'accent' },
  success: { box: 'border-success bg-success-wash', icon: 'checkmark-circle', colour: 'success' },
  warning: { box: 'border-saffron bg-saffron-wash', icon: 'alert-circle', colour: 'saffron-ink' },
  error: { box: 'border-danger bg-danger-wash', icon: 'alert-circle', colour: 'danger' },
} satisfies Record<string, { box: string; icon: IconName; colour: ColourName }>;

type Props = ViewProps & { kind: keyof typeof KINDS; message: string };

/** A message, with what to do about it as children. */
export function Notice({ kind, message, children, className, ...props }: Props): ReactElement {
  const { box, icon, colour } = KINDS[kind];
  return (
    <View
      role={kind === 'info' ? undefined : 'alert'}
      aria-live={kind === 'info' ? undefined : 'polite'}
      {...props}
      className={clsx('gap-3 rounded-xl border p-3', box, className)}
    >
      <View className="flex-row gap-2">
        <Icon name={icon} colour={colour} />
        <Text className="flex-1">{message}</Text>
      </View>
      {children}
    </View>
  );
}
