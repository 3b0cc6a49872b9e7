import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { STEPS, type Step } from '@/lib/slideshow/draft';
import { slideshowText } from '@/lib/tamil/slideshow';

export function StepHeading({ step }: { step: Step }): ReactElement {
  const place = STEPS.indexOf(step);
  return (
    <View testID={`slideshow-step-${step}`} className="gap-1">
      <View className="mb-1 flex-row gap-1.5">
        {STEPS.map((name, index) => (
          <View
            key={name}
            className={clsx('h-1.5 flex-1 rounded-full', index <= place ? 'bg-accent' : 'bg-rule')}
          />
        ))}
      </View>
      <Text size="caption" colour="quiet">
        {slideshowText.stepOf(place + 1, STEPS.length)}
      </Text>
      <Text role="heading" aria-level={2} size="heading" strong>
        {slideshowText.steps[step]}
      </Text>
    </View>
  );
}
