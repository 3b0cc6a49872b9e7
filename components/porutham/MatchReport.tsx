import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UnknownTimeNotice } from '@/components/chart/UnknownTimeNotice';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { poruthamOf } from '@/lib/almanac';
import { ROLES, type Match } from '@/lib/family/match';
import { starInTamil } from '@/lib/tamil/chart';
import { poruthamText } from '@/lib/tamil/porutham';
import { rasiName } from '@/lib/tamil/rasis';

import { PoruthamRow } from './PoruthamRow';

export function MatchReport({ match }: { match: Match }): ReactElement {
  const { items, score, couple } = poruthamOf(match.bride.star, match.groom.star);
  const criticalFailures = items
    .filter(({ critical, pass }) => critical && !pass)
    .map(({ key }) => key);

  return (
    <View className="gap-3">
      <Card>
        {ROLES.map((role) => (
          <Fact key={role} label={poruthamText.roles[role]}>
            <View>
              <Text strong>{match[role].name}</Text>
              <Text colour="quiet">
                {starInTamil(match[role].star)}, {rasiName(couple[role].rasi)}
              </Text>
            </View>
          </Fact>
        ))}
      </Card>
      {ROLES.map((role) => (
        <UnknownTimeNotice key={role} name={match[role].name} moonPath={match[role].moonPath} />
      ))}
      {criticalFailures.length > 0 && (
        <Notice
          testID="critical-failure"
          kind="warning"
          message={poruthamText.criticalFailure(criticalFailures)}
        />
      )}
      <Hero>
        <Text testID="porutham-score" size="hero" strong colour="on-hero">
          {poruthamText.score(score)}
        </Text>
        <Text strong colour="on-hero">
          {poruthamText.scoreCaption}
        </Text>
        <Text size="caption" colour="on-hero-warm">
          {poruthamText.scoreContext}
        </Text>
      </Hero>
      <Card>
        {items.map((item) => (
          <PoruthamRow key={item.key} item={item} couple={couple} />
        ))}
      </Card>
    </View>
  );
}
