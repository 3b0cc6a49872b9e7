import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { rasiOfStar } from '@/lib/almanac';
import type { Horoscope } from '@/lib/family/horoscope';
import type { Profile } from '@/lib/family/profile';
import { whereabouts } from '@/lib/places/place';
import { chartText, starInTamil } from '@/lib/tamil/chart';
import { profileText } from '@/lib/tamil/profiles';
import { rasiName } from '@/lib/tamil/rasis';

import { RasiSquare } from './RasiSquare';
import { UnknownTimeNotice } from './UnknownTimeNotice';

type Props = { profile: Profile; horoscope: Horoscope };

/** All that the shared picture needs to stand alone. */
export function HoroscopeCard({ profile, horoscope }: Props): ReactElement {
  const { name, birthLocal, timeKnown, place } = profile;
  const { star, lagnaRasi, moonPath } = horoscope;
  return (
    <View className="gap-3">
      <Hero>
        <Text size="title" strong colour="on-hero">
          {name}
        </Text>
        <Text colour="on-hero">{profileText.birth(birthLocal, timeKnown)}</Text>
        <Text colour="on-hero-warm">
          {place.nameTa}, {whereabouts(place)}
        </Text>
      </Hero>
      <UnknownTimeNotice name={name} moonPath={moonPath} />
      <RasiSquare horoscope={horoscope} />
      <Text size="caption" colour="quiet">
        {chartText.legend}
      </Text>
      <Card>
        <Fact testID="chart-rasi" label={chartText.rasi}>
          {rasiName(rasiOfStar(star))}
        </Fact>
        <Fact testID="chart-star" label={chartText.nakshatra}>
          {starInTamil(star)}
        </Fact>
        <Fact testID="chart-lagnam" label={chartText.lagnam}>
          {lagnaRasi === null ? chartText.unknown : rasiName(lagnaRasi)}
        </Fact>
      </Card>
    </View>
  );
}
