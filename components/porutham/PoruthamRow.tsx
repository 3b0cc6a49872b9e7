import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Couple, PoruthamItem } from '@/lib/almanac';
import { gradeWords, poruthamNames, poruthamText } from '@/lib/tamil/porutham';
import { poruthamReasons } from '@/lib/tamil/porutham-reasons';

type Props = { item: PoruthamItem; couple: Couple };

export function PoruthamRow({ item: { key, pass, grade, critical }, couple }: Props): ReactElement {
  const colour = pass ? 'success' : 'danger';
  return (
    <View
      testID={`porutham-row-${key}`}
      accessible
      className="-mt-px gap-1 border-t border-rule px-4 py-3"
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text size="heading" strong>
          {poruthamNames[key]}
        </Text>
        {critical && (
          <View className="rounded-full bg-saffron-wash px-2">
            <Text size="caption" strong colour="saffron-ink">
              {poruthamText.critical}
            </Text>
          </View>
        )}
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon name={pass ? 'checkmark-circle' : 'close-circle'} size={20} colour={colour} />
        <Text strong colour={colour} className="flex-1">
          {gradeWords[grade]}
        </Text>
      </View>
      <Text colour="quiet">{poruthamReasons[key](couple, grade)}</Text>
    </View>
  );
}
