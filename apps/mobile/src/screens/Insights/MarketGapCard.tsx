import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { compact } from 'es-toolkit';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Row, ScoreRing, Text } from '../../components';
import { hasScores } from '../../stores/insights/hasScores';
import { SPACING } from '../../theme';
import { useMemberName } from '../shared/useMemberName';
import type { InsightsProps } from './InsightCard';

export const MarketGapCard = observer(function MarketGapCard({
  search,
  insights,
}: InsightsProps): ReactNode {
  const { t } = useLingui();
  const getMemberName = useMemberName(search);
  const { marketGap, scoredVisitCount, topScore } = insights;
  if (!marketGap) return null;

  const { gap, meanScore } = marketGap;
  const profile = search.selectedProfile;
  const isSelling = search.record.goal === 'sell';

  function describeGap(): string {
    const distance = t`${plural(gap, { one: '# point', other: '# points' })}`;
    if (profile === search.ownProfile) {
      return isSelling
        ? t`Comparable homes are ${distance} from your ideal`
        : t`The market is ${distance} from your ideal`;
    }
    if (profile === search.everyoneProfile) {
      return isSelling
        ? t`Comparable homes are ${distance} from everyone’s ideal`
        : t`The market is ${distance} from everyone’s ideal`;
    }
    const memberName = getMemberName(profile.id);
    return isSelling
      ? t`Comparable homes are ${distance} from ${memberName}’s ideal`
      : t`The market is ${distance} from ${memberName}’s ideal`;
  }

  const memberCount = profile.memberProfiles.filter(hasScores).length;
  const totalCount = profile.memberProfiles.length;
  const details = compact([
    isSelling
      ? t`${plural(scoredVisitCount, { one: 'From # scored home so far.', other: 'Average of # scored homes.' })}`
      : t`${plural(scoredVisitCount, { one: 'From # scored visit so far.', other: 'Average of # scored visits.' })}`,
    scoredVisitCount > 1 && topScore !== null && t`Top ranked: ${topScore}.`,
    profile === search.everyoneProfile && t`Covers ${memberCount} of ${totalCount} members.`,
  ]);

  return (
    <Card>
      <Row gap="lg">
        <ScoreRing size="extraLarge" score={meanScore} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {describeGap()}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details.join('\n')}
          </Text>
        </View>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ texts: { flex: 1, gap: SPACING.xs } });
