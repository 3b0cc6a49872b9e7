import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Horoscope } from '@/lib/family/horoscope';
import { chartText, grahaNames } from '@/lib/tamil/chart';
import { rasiName } from '@/lib/tamil/rasis';

type Planet = Horoscope['planets'][number];

/** The nodes always move backwards, so almanacs leave them unmarked. */
export function showsRetrograde({ graha, retro }: Planet): boolean {
  return retro && graha !== 'rahu' && graha !== 'ketu';
}

function House({ rasi, horoscope }: { rasi: number; horoscope: Horoscope }): ReactElement {
  const isLagnam = horoscope.lagnaRasi === rasi;
  const planets = horoscope.planets.filter((planet) => planet.rasi === rasi);
  const spoken = planets.map(({ graha }) => grahaNames[graha].full);
  return (
    <View
      testID={`house-${rasi}`}
      accessible
      role="img"
      accessibilityLabel={[rasiName(rasi), ...(isLagnam ? [chartText.lagnam] : []), ...spoken].join(
        ', ',
      )}
      className={clsx(
        'min-h-[76px] w-1/4 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 border border-accent p-1',
        isLagnam ? 'bg-saffron-wash' : 'bg-card',
      )}
    >
      {isLagnam && (
        <Text size="grid" strong colour="saffron-ink">
          {chartText.lagnamMark}
        </Text>
      )}
      {planets.map((planet) => (
        <Text key={planet.graha} size="grid" strong>
          {grahaNames[planet.graha].short +
            (showsRetrograde(planet) ? chartText.retrogradeMark : '')}
        </Text>
      ))}
    </View>
  );
}

/** The South Indian chart: each rasi has a fixed house, clockwise from Meenam at the top left. A full house makes its row taller. */
export function RasiSquare({ horoscope }: { horoscope: Horoscope }): ReactElement {
  const row = (...rasis: number[]): ReactElement => (
    <View className="flex-row justify-between">
      {rasis.map((rasi) => (
        <House key={rasi} rasi={rasi} horoscope={horoscope} />
      ))}
    </View>
  );
  const { lagnaRasi } = horoscope;

  return (
    <View
      testID="rasi-square"
      className="w-full max-w-[406px] self-center border border-accent bg-inset"
    >
      {row(12, 1, 2, 3)}
      <View>
        {row(11, 4)}
        {row(10, 5)}
        <View className="absolute bottom-0 left-1/4 right-1/4 top-0 items-center justify-center border border-accent">
          <Text strong colour="accent" className="text-center">
            {chartText.grid}
          </Text>
          <Text size="grid" className="text-center">
            {chartText.lagnam}: {lagnaRasi === null ? chartText.unknown : rasiName(lagnaRasi)}
          </Text>
        </View>
      </View>
      {row(9, 8, 7, 6)}
    </View>
  );
}
