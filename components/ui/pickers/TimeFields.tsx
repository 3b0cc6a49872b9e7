import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PartOfDay, TypedTime } from '@/lib/input/typed-time';
import { timeEntryText } from '@/lib/tamil/time-entry';

import { Choices, optionsOf } from '../Choices';
import { NumberBox } from '../TextBox';

const PART_OPTIONS = optionsOf<PartOfDay>(timeEntryText.parts);

type Props = { value: TypedTime; onChange: (value: TypedTime) => void };

export function TimeFields({ value, onChange }: Props): ReactElement {
  return (
    <View className="gap-2">
      <Choices
        label={timeEntryText.partOfDay}
        options={PART_OPTIONS}
        value={value.part}
        onChange={(part) => onChange({ ...value, part })}
      />
      <View className="flex-row gap-2">
        {(['hour', 'minute'] as const).map((unit) => (
          <NumberBox
            key={unit}
            className="flex-1"
            label={timeEntryText[unit]}
            value={value[unit]}
            onChangeText={(text) => onChange({ ...value, [unit]: text })}
          />
        ))}
      </View>
    </View>
  );
}
