import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';

type Props = PropsWithChildren<{
  previousLabel: string;
  nextLabel: string;
  atFirst: boolean;
  atLast: boolean;
  onStep: (step: -1 | 1) => void;
}>;

const ARROW_BOX = 'border border-outline bg-card';

export function Stepper({ children, onStep, ...props }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        label={props.previousLabel}
        disabled={props.atFirst}
        className={ARROW_BOX}
        onPress={() => onStep(-1)}
      />
      <View className="flex-1">{children}</View>
      <IconButton
        icon="chevron-forward"
        label={props.nextLabel}
        disabled={props.atLast}
        className={ARROW_BOX}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
