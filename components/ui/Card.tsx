import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';

type Props = ViewProps & { heading?: string; highlighted?: boolean };

/** Holds an optional band, then a `CardBody` or ruled rows. */
export function Card({ heading, highlighted, className, children, ...props }: Props): ReactElement {
  return (
    <View
      {...props}
      className={clsx(
        'overflow-hidden rounded-xl bg-card',
        highlighted ? 'border-2 border-accent' : 'border border-rule',
        className,
      )}
    >
      {heading !== undefined && (
        <View className="bg-accent-wash px-4 py-2.5">
          <Text role="heading" aria-level={2} strong colour="accent">
            {heading}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

export function CardBody({ children }: PropsWithChildren): ReactElement {
  return <View className="gap-3 p-4">{children}</View>;
}
