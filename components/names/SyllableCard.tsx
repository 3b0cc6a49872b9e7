import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import type { Star } from '@/lib/almanac';
import { padamInTamil, starInTamil } from '@/lib/tamil/chart';
import { namesText } from '@/lib/tamil/names';
import { syllablesOf } from '@/lib/tamil/syllables';

export function SyllableCard({ star }: { star: Star }): ReactElement {
  const syllables = syllablesOf(star.nakshatra).map((syllable, index) => ({
    syllable,
    padam: index + 1,
  }));
  return (
    <>
      <Hero>
        <Text colour="on-hero-warm" className="text-center">
          {namesText.firstSyllable}
        </Text>
        <Text
          testID="name-syllable"
          aria-live="polite"
          size="display"
          strong
          colour="on-hero"
          className="text-center"
        >
          {syllables[star.padam - 1].syllable}
        </Text>
        <Text colour="on-hero" className="text-center">
          {starInTamil(star)}
        </Text>
      </Hero>
      <Card testID="other-syllables" heading={namesText.otherSyllables}>
        <View className="flex-row flex-wrap justify-around gap-2 p-3">
          {syllables
            .filter(({ padam }) => padam !== star.padam)
            .map(({ syllable, padam }) => (
              <View key={padam} accessible className="items-center">
                <Text size="hero" strong>
                  {syllable}
                </Text>
                <Text size="caption" colour="quiet">
                  {padamInTamil(padam)}
                </Text>
              </View>
            ))}
        </View>
      </Card>
    </>
  );
}
