import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The least width of a chip, as a class; a long label widens its own. */
  chipWidth?: string;
};

/** Pick one of a few, as chips that wrap. */
export function Choices<Value>({
  label,
  options,
  value,
  onChange,
  chipWidth = 'min-w-[30%]',
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" accessibilityLabel={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-12 max-w-full grow items-center justify-center rounded-lg border px-2 py-1 active:opacity-70',
              chipWidth,
              isChosen ? 'border-accent bg-accent' : 'border-outline bg-card',
            )}
          >
            <Text colour={isChosen ? 'on-accent' : 'ink'} className="text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

/** From a table of labels by value. */
export function optionsOf<Value extends string>(
  labels: Record<Value, string>,
): Props<Value>['options'] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
