import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';

type Props = ViewProps & { label?: string; error?: string };

/** A label above a control, and its error right below. */
export function Field({ label, error, children, ...props }: Props): ReactElement {
  return (
    <View {...props}>
      <View className="gap-1.5">
        {label !== undefined && <Text strong>{label}</Text>}
        {children}
        {error !== undefined && (
          <Text role="alert" aria-live="polite" colour="danger">
            {error}
          </Text>
        )}
      </View>
    </View>
  );
}
